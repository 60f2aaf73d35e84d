// Exports the iOS and Android bundles to dist/ and fails on development code or missing styles.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|scripts|server)\//;

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function readSourceMap(platform: string): SourceMap {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!fileName) throw new Error(`${directory} has no source map`);
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as SourceMap;
}

function verifyBundle(platform: string): void {
  const { sources, sourcesContent } = readSourceMap(platform);
  if (!sources.some((source) => /^\/?src\/AppRoot\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/AppRoot.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  // Starting another Metro in this directory empties the file that NativeWind compiles styles to.
  const stylesheetIndex = sources.findIndex((source) => source.endsWith(`/.cache/${platform}.js`));
  if (!sourcesContent[stylesheetIndex]?.includes('bg-background')) {
    throw new Error(`The ${platform} bundle has no NativeWind styles`);
  }
  console.log(`${platform}: ${sources.length} modules, no development code`);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync(
  'expo',
  [
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeFlags,
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ],
  { stdio: 'inherit' },
);
PLATFORMS.forEach(verifyBundle);
