import path from 'node:path';

/** Relative to the deployed source. Cloud Functions keeps `node_modules` between builds. */
export const BROWSER_CACHE_DIRECTORY = 'node_modules/.puppeteer_cache';

/** Returns the path of the newest Chrome that Puppeteer downloaded during the cloud build. */
export async function findDeployedBrowser(sourceDirectory = process.cwd()): Promise<string> {
  const { Browser, getInstalledBrowsers } = await import('@puppeteer/browsers');
  const cacheDirectory = path.join(sourceDirectory, BROWSER_CACHE_DIRECTORY);
  const [chrome] = (await getInstalledBrowsers({ cacheDir: cacheDirectory }))
    .filter(({ browser }) => browser === Browser.CHROME)
    .sort((left, right) => right.buildId.localeCompare(left.buildId, 'en', { numeric: true }));
  if (!chrome) throw new Error(`No Chrome is installed in cacheDirectory=${cacheDirectory}`);
  return chrome.executablePath;
}
