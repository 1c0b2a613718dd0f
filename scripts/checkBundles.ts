import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { runExpoCommand, SAMPLE_BUILD_ENVIRONMENT } from '../dev/expoCli';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const APP_SOURCE = '/app/App.tsx';
const FORBIDDEN_SOURCE = /^\/(dev|functions|scripts|tests)\//;

/** Returns the bundled files as paths from the project root. */
async function readBundledSources(platform: string): Promise<string[]> {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapFileName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  if (!mapFileName) throw new Error(`No source map in bundleDirectory=${bundleDirectory}`);
  const sourceMap: unknown = JSON.parse(await readFile(path.join(bundleDirectory, mapFileName), 'utf8'));
  return z.object({ sources: z.array(z.string()) }).parse(sourceMap).sources;
}

console.log('Exporting the production bundles, which takes a few minutes');
// The Hermes compiler has no build for Linux on Arm.
const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpoCommand(
  [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...bytecodeArgs,
  ],
  SAMPLE_BUILD_ENVIRONMENT,
);

for (const platform of PLATFORMS) {
  const sources = await readBundledSources(platform);
  if (!sources.includes(APP_SOURCE))
    throw new Error(`The ${platform} source map does not list ${APP_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
