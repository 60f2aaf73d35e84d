// Exports the iOS and Android bundles to dist/ and fails if either contains development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|scripts|server)\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(directory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

function verifyBundle(platform: string): void {
  const sources = listBundledSources(platform);
  if (!sources.some((source) => /^\/?src\/AppRoot\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/AppRoot.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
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
