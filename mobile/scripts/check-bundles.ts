/** Exports both production bundles; fails if one holds dev/ code, lacks styles or is too large. */
import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 11_000_000;

/** A class that the app uses, as NativeWind compiles it for a phone. */
const COMPILED_CLASS = '"rounded-card":';

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function checkInsecureApiUrlIsRefused(): void {
  const { stderr } = spawnSync('npx', ['expo', 'export', '--platform', 'ios'], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'http://api.example.com' },
  });
  if (!stderr.includes('needs an https:// address')) {
    throw new Error(`The export did not refuse an http:// EXPO_PUBLIC_API_URL.\n${stderr}`);
  }
}

function exportBundles(): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', '--clear', '--source-maps', ...platformFlags], {
    cwd: MOBILE_DIRECTORY,
    stdio: 'inherit',
    // The dev entry is requested on purpose: even then it must stay out of a production bundle.
    env: {
      ...process.env,
      EXPO_PUBLIC_ENTRY: 'dev',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  const [mapName] = readdirSync(directory).filter((name) => name.endsWith('.map'));
  const { sources, sourcesContent }: SourceMap = JSON.parse(
    readFileSync(path.join(directory, mapName), 'utf8'),
  );
  if (!sources.some((source) => source.endsWith('mobile/src/shell/App.tsx'))) {
    throw new Error(`The ${platform} source map does not list mobile/src/shell/App.tsx.`);
  }
  const devSources = sources.filter((source) => source.includes('mobile/dev/'));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);
  if (!sourcesContent.some((content) => content?.includes(COMPILED_CLASS))) {
    throw new Error(`The ${platform} bundle has no compiled NativeWind styles.`);
  }

  const byteCount = statSync(path.join(directory, path.basename(mapName, '.map'))).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, nothing from dev/`);
}

checkInsecureApiUrlIsRefused();
exportBundles();
PLATFORMS.forEach(checkBundle);
