import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Returns a distinct unused port for each name. */
export async function findFreePorts<Name extends string>(
  names: readonly Name[],
  host: string,
): Promise<Record<Name, number>> {
  const listeners = names.map((name) => ({ name, server: createServer().listen(0, host) }));
  await Promise.all(listeners.map(({ server }) => once(server, 'listening')));
  const entries = listeners.map(({ name, server }) => [name, (server.address() as AddressInfo).port]);
  await Promise.all(listeners.map(({ server }) => once(server.close(), 'close')));
  return Object.fromEntries(entries) as Record<Name, number>;
}
