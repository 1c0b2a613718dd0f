import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { createSandboxReceipt } from '../../dev/sandboxReceipt';
import { createFirebaseInstallApi } from '../../services/install/firebaseInstallApi';
import { readAsServer } from '../support/emulatorBackend';
import { createClient } from '../support/emulatorClient';
import { buildRegistration } from '../support/pushRecords';

test('a concurrent first write and purchase reach one install document', async () => {
  const client = createClient();
  const api = createFirebaseInstallApi(client);
  const registration = buildRegistration();
  const receipt = createSandboxReceipt({
    transactionId: randomUUID(),
    expiresAt: addDays(new Date(), 30).toISOString(),
  });

  await Promise.all([api.writeInstall(registration), api.submitReceipt(receipt)]);

  expect(await readAsServer(`installs/${client.auth.currentUser.uid}`)).toMatchObject({
    ...registration,
    isPremium: true,
  });
});

test('a receipt that the server refuses is not reported as retryable', async () => {
  await expect(createFirebaseInstallApi(createClient()).submitReceipt('forged')).resolves.toBeUndefined();
});
