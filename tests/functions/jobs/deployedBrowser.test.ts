import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findDeployedBrowser } from '../../../functions/src/jobs/deployedBrowser';

async function createSourceDirectory(chromeVersions: string[]): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'deployed-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const version of chromeVersions) {
    await mkdir(path.join(directory, `node_modules/.puppeteer_cache/chrome/linux-${version}`), {
      recursive: true,
    });
  }
  return directory;
}

test('selects the newest Chrome in the Puppeteer cache', async () => {
  const sourceDirectory = await createSourceDirectory(['99.0.4844.51', '148.0.7778.97', '131.0.6778.204']);

  const executablePath = await findDeployedBrowser(sourceDirectory);

  expect(executablePath).toContain('linux-148.0.7778.97');
});

test('names the cache directory when it holds no Chrome', async () => {
  await expect(findDeployedBrowser(await createSourceDirectory([]))).rejects.toThrow('.puppeteer_cache');
});
