import { addYears } from 'date-fns';
import { SANDBOX_RECEIPT_KEY } from '../../../dev/fakes/fakeBillingService';
import { createSandboxReceipt } from '../../../dev/sandboxReceipt';
import { waitForSync } from '../catalogStates';
import { createFollowsEntry, SAMPLE_FOLLOWS, type Scenario } from '../scenario';

const FIVE_FEDERATION_IDS = ['yuzme', 'voleybol', 'gures', 'boks', 'atletizm'];

const PREMIUM_ACCOUNT = {
  [SANDBOX_RECEIPT_KEY]: createSandboxReceipt({
    transactionId: 'screenshots',
    expiresAt: addYears(new Date(), 1).toISOString(),
  }),
};

/** Stars a sixth federation and starts the purchase. */
function createPurchaseScenario(name: string, answerStore: Scenario['reachState']): Scenario {
  return {
    name,
    path: 'federations',
    storage: createFollowsEntry(FIVE_FEDERATION_IDS),
    async reachState(session) {
      await session.pressButton(session.t('federations.follow', { branchName: 'Atıcılık' }));
      await session.pressButton(session.t('paywall.purchase'));
      await answerStore(session);
    },
  };
}

export function createAccountScenarios(): Scenario[] {
  const firstLaunch = { settings: { hasFinishedOnboarding: false } };
  return [
    {
      name: 'onboarding',
      ...firstLaunch,
      reachState: ({ pressButton, t }) => pressButton(t('federations.follow', { branchName: 'Atletizm' })),
    },
    {
      name: 'onboarding-notifications',
      ...firstLaunch,
      reachState: ({ pressButton, t }) => pressButton(t('common.continue')),
    },
    { name: 'more', path: 'more', storage: SAMPLE_FOLLOWS, reachState: waitForSync },
    { name: 'more-premium', path: 'more', storage: PREMIUM_ACCOUNT, reachState: waitForSync },
    {
      name: 'federations',
      path: 'federations',
      storage: createFollowsEntry(['yuzme', 'voleybol', 'hokey']),
      reachState: waitForSync,
    },
    {
      name: 'federations-lapsed',
      path: 'federations',
      storage: createFollowsEntry([...FIVE_FEDERATION_IDS, 'badminton']),
      reachState: waitForSync,
    },
    {
      name: 'federations-no-match',
      path: 'federations',
      reachState: ({ page }) => page.getByRole('searchbox').fill('zeplin'),
    },
    { name: 'paywall', path: 'premium', reachState: waitForSync },
    {
      name: 'paywall-loading',
      path: 'premium',
      storage: { 'preview.store': 'loading' },
      reachState: waitForSync,
    },
    {
      name: 'paywall-no-plans',
      path: 'premium',
      storage: { 'preview.store': 'unavailable' },
      reachState: waitForSync,
    },
    {
      name: 'paywall-plans-failed',
      path: 'premium',
      storage: { 'preview.store': 'failing' },
      reachState: waitForSync,
    },
    {
      name: 'paywall-offline',
      path: 'premium',
      network: 'offline',
      reachState: ({ waitForText, t }) => waitForText(t('paywall.problem.offline.message')),
    },
    { name: 'paywall-already-premium', path: 'premium', storage: PREMIUM_ACCOUNT, reachState: waitForSync },
    {
      name: 'paywall-nothing-to-restore',
      path: 'premium',
      reachState: ({ pressButton, t }) => pressButton(t('paywall.restore')),
    },
    createPurchaseScenario('paywall-purchasing', ({ page }) =>
      page.addStyleTag({ content: '[role=dialog] { display: none !important }' }),
    ),
    createPurchaseScenario('paywall-success', ({ pressButton }) => pressButton('Tamamla')),
    createPurchaseScenario('paywall-cancelled', ({ pressButton }) => pressButton('İptal et')),
    createPurchaseScenario('paywall-failed', ({ pressButton }) => pressButton('Hata ver')),
    { name: 'settings', path: 'settings', settings: { mutedTopics: ['general'] }, reachState: waitForSync },
    {
      name: 'settings-permission-denied',
      path: 'settings',
      storage: { 'preview.notifications': 'denied' },
      reachState: waitForSync,
    },
    {
      name: 'settings-data',
      path: 'more',
      async reachState({ page, waitForFirstSync, pressButton, t }) {
        await waitForFirstSync();
        await pressButton(t('settings.title'));
        await page.getByText(t('common.independenceNotice')).last().scrollIntoViewIfNeeded();
      },
    },
    { name: 'settings-source-status', path: 'sources', reachState: waitForSync },
    { name: 'settings-privacy', path: 'privacy', reachState: waitForSync },
  ];
}
