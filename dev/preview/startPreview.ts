import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK_HOST } from '../emulators/settings';
import { runExpoCommand } from '../expoCli';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
};

/** Bundles `dev/browser` and serves it on a free loopback port. Only a development bundle has React's warnings. */
export async function startPreview(mode: 'development' | 'production') {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'saha-preview-'));
  const modeArgs = mode === 'development' ? ['--dev'] : [];
  await runExpoCommand(
    ['export', ...modeArgs, '--platform=web', `--output-dir=${outputDirectory}`, 'dev/browser'],
    { NODE_ENV: mode },
  );

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    const filePath = path.join(outputDirectory, path.extname(pathname) ? pathname : 'index.html');
    readFile(filePath).then(
      (content) =>
        response
          .writeHead(200, {
            'content-type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
          })
          .end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: async (): Promise<void> => {
      server.close().closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
