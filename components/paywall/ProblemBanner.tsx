import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

const PROBLEM_STYLES = {
  offline: { icon: 'cloud-offline', tone: 'accentText' },
  plansFailed: { icon: 'alert-circle', tone: 'danger' },
  noPlans: { icon: 'storefront', tone: 'general' },
  cancelled: { icon: 'information-circle', tone: 'general' },
  purchaseFailed: { icon: 'alert-circle', tone: 'danger' },
  restoreFailed: { icon: 'alert-circle', tone: 'danger' },
  nothingToRestore: { icon: 'information-circle', tone: 'general' },
} as const;

export function ProblemBanner({
  problem,
  onRetry,
}: {
  problem: keyof typeof PROBLEM_STYLES;
  onRetry?: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Banner
      {...PROBLEM_STYLES[problem]}
      title={t(`paywall.problem.${problem}.title`)}
      message={t(`paywall.problem.${problem}.message`)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
