import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../../emulators/settings';

/** Above the ports that browsers refuse, and below the ephemeral ranges of Linux and macOS. */
const SEARCH_RANGE = { min: 11_000, max: 32_000 };
const MAX_SEARCH_ATTEMPTS = 50;

export function isAddressInUseError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'EADDRINUSE';
}

export async function isPortFree(port: number, host = LOOPBACK_HOST): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    if (isAddressInUseError(error)) return false;
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

export function listPorts(firstPort: number, portCount: number): number[] {
  return Array.from({ length: portCount }, (_, index) => firstPort + index);
}

/** Returns the first of `portCount` consecutive loopback ports that are free now. */
export async function findFreePortRange(portCount: number): Promise<number> {
  for (let attempt = 0; attempt < MAX_SEARCH_ATTEMPTS; attempt++) {
    const firstPort = randomInt(SEARCH_RANGE.min, SEARCH_RANGE.max - portCount);
    const results = await Promise.all(listPorts(firstPort, portCount).map((port) => isPortFree(port)));
    if (results.every(Boolean)) return firstPort;
  }
  throw new Error(`No free range of portCount=${portCount} ports found in ${MAX_SEARCH_ATTEMPTS} attempts`);
}
