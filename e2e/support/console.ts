import type { Page } from '@playwright/test';

const IGNORED_MESSAGE_PREFIXES = [
  // Chromium's own reports of a request that the test cut off, or that the server refused.
  'Failed to load resource',
  'WebSocket connection to',
  // The browser build of expo-camera, on Chromium's fake camera.
  'Failed to apply constraints',
];

/** Appends the page's uncaught errors, console errors and warnings to `messages`. */
export function collectConsoleProblems(page: Page, messages: string[]): void {
  page.on('pageerror', (error) => messages.push(error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    const isIgnored = IGNORED_MESSAGE_PREFIXES.some((prefix) => message.text().startsWith(prefix));
    if (isProblem && !isIgnored) messages.push(message.text());
  });
}
