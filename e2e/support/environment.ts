import { execSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const DATASET_DIRECTORY = path.resolve(
  REPOSITORY_DIRECTORY,
  process.env.DATASET_DIRECTORY ?? '../shared',
);

// Other ports, database and media than `npm run dev` uses, so that both can run at once.
export const API_PORT = process.env.E2E_API_PORT ?? '8001';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8082';
export const API_URL = `http://localhost:${API_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432');
databaseUrl.pathname = `creel_e2e_${API_PORT}`;

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  MEDIA_DIRECTORY: path.join(REPOSITORY_DIRECTORY, 'server/var/e2e-media'),
  DATASET_DIRECTORY,
};

const [width, height] = (process.env.SCREEN_SIZE ?? '390x844').split('x').map(Number);
export const VIEWPORT = { width, height };
export const COLOR_SCHEME = process.env.COLOR_SCHEME === 'dark' ? 'dark' : 'light';
export const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim()
  );
}
