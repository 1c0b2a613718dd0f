import { screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../support/records';
import {
  openFromMore,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  returnToForeground,
  typeText,
} from '../support/renderApp';
import { createTestServices, storeFollows } from '../support/testServices';

/** Every service that is not named here counts as a way off the phone, including any that is added later. */
const ON_DEVICE_SERVICES = ['keyValueStorage', 'fileStorage', 'localNotifications', 'pickers'];

const SEMINAR = buildAnnouncement({ federationId: 'yuzme', category: 'seminar', deadline: '2027-03-10' });

/** Returns a list that receives each call to an outgoing service or a network global, with its arguments. */
function recordOutgoingCalls(services): string[] {
  const calls: string[] = [];
  const recordCall = (name: string, args: unknown[]) => calls.push(`${name} ${JSON.stringify(args)}`);

  for (const [serviceName, service] of Object.entries(services)) {
    if (ON_DEVICE_SERVICES.includes(serviceName)) continue;
    for (const [methodName, method] of Object.entries(service)) {
      if (typeof method !== 'function') continue;
      service[methodName] = (...args) => {
        recordCall(`${serviceName}.${methodName}`, args);
        return method(...args);
      };
    }
  }
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    globalThis[name] = jest.fn((...args) => void recordCall(name, args));
  }
  return calls;
}

async function enterLicence() {
  await typeText('Branch', 'yuzme');
  await typeText('Level', '2');
  await typeText('Expiry date', '2027-04-15');
  await pressButton('Save');
  expect(screen.getByLabelText('45 days left')).toBeOnTheScreen();
}

/** Uses the app over two launches, and runs `fillForm` on the licence form. */
async function recordUsage(fillForm: () => Promise<void>): Promise<string[]> {
  const services = createTestServices({ announcements: [SEMINAR] });
  services.device.createUuid = () => '00000000-0000-4000-8000-000000000000';
  storeFollows(services, ['boks']);
  const calls = recordOutgoingCalls(services);

  await renderApp(services);
  await openFromMore(/Track your licence/);
  await fillForm();
  await returnToForeground(services);
  await restartApp(services);
  await pressTab('Courses');
  await openFromMore(/Federations/);
  await pressButton('Follow Atletizm');
  screen.unmount();
  return calls;
}

test('the app sends exactly the same with a licence as without one', async () => {
  const expectedCalls = await recordUsage(async () => undefined);

  const calls = await recordUsage(enterLicence);

  expect(calls).toContainEqual(expect.stringContaining('"followedFederationIds":["boks","atletizm"]'));
  expect(calls).toEqual(expectedCalls);
  expect(calls.join()).not.toMatch(/yuzme|2027-04-15/);
});
