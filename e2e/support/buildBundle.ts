import { APP_PORT } from './environment';

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
export default async function buildBundle(): Promise<void> {
  const appUrl = `http://localhost:${APP_PORT}`;
  const html = await (await fetch(appUrl, { headers: { Accept: 'text/html' } })).text();
  const [, bundlePath] = /<script src="([^"]+\.bundle[^"]*)"/.exec(html) ?? [];
  const response = await fetch(new URL(bundlePath, appUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`The bundle failed to build: ${body}`);
}
