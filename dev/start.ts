import { parseLaunchOptions, USAGE } from './launcher/launchOptions';
import { checkPorts } from './launcher/portChecks';
import { checkPrerequisites } from './launcher/prerequisites';
import { runEnvironment } from './launcher/runEnvironment';
import { createServiceGroup } from './launcher/serviceGroup';
import { printStatus } from './launcher/terminalOutput';

const interruptController = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signalName, () => interruptController.abort());
interruptController.signal.addEventListener('abort', () => printStatus('Stopping'));

const services = createServiceGroup();
try {
  const options = parseLaunchOptions(process.argv.slice(2));
  if (options.isHelpRequested) {
    console.log(USAGE);
  } else {
    checkPrerequisites();
    await checkPorts(options.host);
    await runEnvironment(options, services, AbortSignal.any([interruptController.signal, services.signal]));
  }
} catch (error) {
  if (!interruptController.signal.aborted) {
    const cause: unknown = services.signal.aborted ? services.signal.reason : error;
    console.error(cause instanceof Error ? cause.message : cause);
    process.exitCode = 1;
  }
} finally {
  await services.stopServices();
}
