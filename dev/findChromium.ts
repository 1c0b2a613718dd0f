import { existsSync } from 'node:fs';
import path from 'node:path';

/** The headless shell has no browser UI to start, so it opens pages faster. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of Chromium or Chrome: `CHROMIUM_PATH` if set, otherwise the first one installed. */
export function findChromium({ CHROMIUM_PATH, PATH = '' }: Partial<NodeJS.ProcessEnv> = process.env): string {
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) throw new Error(`CHROMIUM_PATH=${CHROMIUM_PATH} does not exist.`);
    return CHROMIUM_PATH;
  }
  const candidates = PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = [...candidates, ...MACOS_EXECUTABLES].find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
    );
  return executablePath;
}
