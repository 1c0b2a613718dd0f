import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Metafile } from 'esbuild';
import { beforeAll, describe, expect, test } from 'vitest';
import { createMetadataEnvironment } from '../../dev/emulators/metadataEnvironment';
import { FUNCTIONS_REGION, VERIFY_PURCHASE_FUNCTION } from '../../domain/install';
import { bundleFunctions } from '../../functions/bundleFunctions';
import { startTestServer } from '../support/testServer';

const OUTPUT_DIRECTORY = `.cache/bundle-test-${process.pid}`;

interface Endpoint {
  region: string[];
  timeoutSeconds: number;
  scheduleTrigger: { schedule: string; timeZone: string };
  taskQueueTrigger: {
    retryConfig: { maxAttempts: number; maxBackoffSeconds: number };
    rateLimits: { maxDispatchesPerSecond: number };
  };
}

let metafile: Metafile;

beforeAll(async () => {
  metafile = await bundleFunctions('functions/src/index.ts', OUTPUT_DIRECTORY);
  return () => rm(OUTPUT_DIRECTORY, { recursive: true });
});

/** Lists the source files and external packages that `outputFile` loads through static imports. */
function listStaticModules(outputFile: string): string[] {
  const output = metafile.outputs[outputFile];
  if (!output) return [outputFile];
  const staticImports = output.imports.filter(({ kind }) => kind !== 'dynamic-import');
  return [...Object.keys(output.inputs), ...staticImports.flatMap((entry) => listStaticModules(entry.path))];
}

/** Runs the function discovery that `firebase deploy` runs. */
async function discoverEndpoints(): Promise<Record<string, Endpoint>> {
  const manifestFile = path.resolve(OUTPUT_DIRECTORY, 'manifest.json');
  const server = await startTestServer((_request, response) => response.writeHead(404).end());
  await promisify(execFile)(path.resolve('node_modules/.bin/firebase-functions'), {
    cwd: OUTPUT_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      GCLOUD_PROJECT: 'demo-bundle',
      ...createMetadataEnvironment(Number(new URL(server.url).port)),
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestFile,
    },
  }).finally(server.close);
  return JSON.parse(await readFile(manifestFile, 'utf8')).endpoints;
}

test('the production bundle contains no development or test file', () => {
  expect(Object.keys(metafile.inputs).filter((file) => /^(dev|tests)\//.test(file))).toEqual([]);
});

test.each(['cheerio', 'undici', 'unpdf', 'xlsx', 'mammoth', 'puppeteer', 'expo-server-sdk'])(
  'a cold start does not load %s',
  (library) => {
    expect(
      listStaticModules(`${OUTPUT_DIRECTORY}/index.js`).filter((file) => file.includes(library)),
    ).toEqual([]);
  },
);

describe('the deployed functions', () => {
  let endpoints: Record<string, Endpoint>;

  beforeAll(async () => {
    endpoints = await discoverEndpoints();
  });

  test('include the callable under the name and region that the app uses', () => {
    expect(endpoints[VERIFY_PURCHASE_FUNCTION]).toMatchObject({
      region: [FUNCTIONS_REGION],
      callableTrigger: {},
    });
  });

  test('crawl announcements every hour', () => {
    expect(endpoints['backend-scheduleAnnouncements']?.scheduleTrigger).toMatchObject({
      schedule: '0 * * * *',
      timeZone: 'Europe/Istanbul',
    });
  });

  test.each(['backend-crawlAnnouncements', 'backend-crawlRenderedAnnouncements'])(
    'end all attempts of %s within an hour',
    (name) => {
      const endpoint = endpoints[name];
      expect.assert(endpoint);
      const { maxAttempts, maxBackoffSeconds } = endpoint.taskQueueTrigger.retryConfig;

      expect(maxAttempts * (endpoint.timeoutSeconds + maxBackoffSeconds)).toBeLessThan(3600);
    },
  );

  test("dispatch fewer than 6 pages a second, Expo's limit for pages of 100", () => {
    expect(endpoints['backend-deliverPush']?.taskQueueTrigger.rateLimits.maxDispatchesPerSecond).toBeLessThan(
      6,
    );
  });
});
