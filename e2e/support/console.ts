import type { Page } from '@playwright/test';

/** Chromium's own reports of a request that the test cut off, or that the server refused. */
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

/** Appends the page's uncaught errors, console errors and warnings to `messages`. */
export function collectConsoleProblems(page: Page, messages: string[]): void {
  page.on('pageerror', (error) => messages.push(error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_MESSAGE.test(message.text())) messages.push(message.text());
  });
}
