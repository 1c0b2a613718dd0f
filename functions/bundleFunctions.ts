import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type Metafile } from 'esbuild';
import { z } from 'zod';
import { BROWSER_CACHE_DIRECTORY } from './src/jobs/deployedBrowser';

const DEPLOYED_NODE_VERSION = '24';
const LOCK_FILE = path.join(import.meta.dirname, '../package-lock.json');

/** The runtime loads the Firebase SDKs itself, and the other packages read their own files at run time. */
const EXTERNAL_PACKAGES = [
  '@puppeteer/browsers',
  'expo-server-sdk',
  'firebase-admin',
  'firebase-functions',
  'puppeteer-core',
];

/** Bundled CommonJS libraries call `require` for Node's built-in modules. */
const REQUIRE_BANNER = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

const PUPPETEER_CONFIG = `module.exports = {
  cacheDirectory: require('node:path').join(__dirname, '${BROWSER_CACHE_DIRECTORY}'),
  'chrome-headless-shell': { skipDownload: true },
};
`;

const lockFileSchema = z.object({
  packages: z.record(z.string(), z.object({ version: z.string().optional() })),
});

async function createPackageManifest() {
  const { packages } = lockFileSchema.parse(JSON.parse(await readFile(LOCK_FILE, 'utf8')));
  function getLockedVersion(name: string): string {
    const version = packages[`node_modules/${name}`]?.version;
    if (!version) throw new Error(`${LOCK_FILE} has no version for package=${name}`);
    return version;
  }

  return {
    name: 'saha-bulteni-backend',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: DEPLOYED_NODE_VERSION },
    // Cloud Build skips Puppeteer's install script when it restores node_modules from its cache.
    scripts: { 'gcp-build': 'puppeteer browsers install chrome' },
    dependencies: {
      ...Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, getLockedVersion(name)])),
      // Downloads the Chrome build that matches puppeteer-core.
      puppeteer: getLockedVersion('puppeteer-core'),
    },
  };
}

/** Writes a deployable source directory. Each dynamic import becomes a chunk that loads on first use. */
export async function bundleFunctions(entryFile: string, outputDirectory: string): Promise<Metafile> {
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: { index: entryFile },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    banner: { js: REQUIRE_BANNER },
    metafile: true,
  });
  const manifest = await createPackageManifest();
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, undefined, 2));
  await writeFile(path.join(outputDirectory, '.puppeteerrc.cjs'), PUPPETEER_CONFIG);
  return metafile;
}
