import { useTranslation } from 'react-i18next';
import { useAppModel } from '../contexts/AppModelContext';
import { logFailure } from '../lib/async';

/** Actions that leave the app. A failure shows a toast. */
export function useExternalActions() {
  const { t } = useTranslation();
  const { services, toasts } = useAppModel();

  function reportFailure(error: unknown): void {
    logFailure('An external action', error);
    toasts.showToast({ message: t('common.openFailed'), isError: true });
  }

  return {
    openWebPage: (url: string) => void services.device.openWebPage(url).catch(reportFailure),
    openSystemSettings: () => void services.device.openSystemSettings().catch(reportFailure),
    shareText: (message: string) => void services.device.shareText(message).catch(reportFailure),
  };
}
