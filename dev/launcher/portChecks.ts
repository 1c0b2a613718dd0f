import { BUNDLED_FEDERATIONS } from '../../domain/bundledFederations';
import { LOOPBACK_HOST } from '../emulators/settings';
import { isPortFree, listPorts } from '../sites/server/ports';
import { EMULATOR_PORTS, METRO_PORTS, SITES_PORT } from './settings';

const PORTS_BY_SERVICE: Record<string, number[]> = {
  'the control page': [SITES_PORT],
  'the simulated sites': listPorts(SITES_PORT + 1, BUNDLED_FEDERATIONS.length),
  'the Firebase emulators': Object.values(EMULATOR_PORTS),
  Metro: Object.values(METRO_PORTS),
};

/** Rejects with an error that names the first busy port and the service that needs it. */
export async function checkPorts(host: string, portsByService = PORTS_BY_SERVICE): Promise<void> {
  for (const [service, ports] of Object.entries(portsByService)) {
    for (const port of ports) {
      const isFree = (await isPortFree(port, LOOPBACK_HOST)) && (await isPortFree(port, host));
      if (!isFree)
        throw new Error(
          `Port ${port} is in use, and is needed for ${service}. Stop the process that listens on it (lsof -i :${port}).`,
        );
    }
  }
}
