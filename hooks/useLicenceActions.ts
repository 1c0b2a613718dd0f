import { useTranslation } from 'react-i18next';
import { useAppModel } from '../contexts/AppModelContext';
import { runInBackground } from '../lib/async';
import { createLicence, type LicenceInput } from '../lib/licence/licence';

export function useLicenceActions() {
  const { t } = useTranslation();
  const { planner, toasts, notificationPermission } = useAppModel();

  /** Resolves to false when the write failed. It must not follow the branch: follows are sent to the server. */
  async function saveLicence(input: LicenceInput): Promise<boolean> {
    if (!(await planner.licence.updateState(() => createLicence(input)))) return false;
    toasts.showToast({ message: t('licence.saved') });
    runInBackground('Requesting the notification permission', notificationPermission.requestPermission());
    return true;
  }

  async function deleteLicence(): Promise<void> {
    const previousLicence = planner.licence.getState();
    if (!(await planner.licence.updateState(() => null))) return;
    toasts.showToast({
      message: t('licence.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => void planner.licence.updateState(() => previousLicence),
      },
    });
  }

  return { saveLicence, deleteLicence };
}
