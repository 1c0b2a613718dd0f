import { useTranslation } from 'react-i18next';
import { Note } from './Note';

/** States that the federation's own text is binding. Every detail and document screen shows it. */
export function SourceNotice() {
  const { t } = useTranslation();
  return <Note icon="information-circle-outline" text={t('common.sourceNotice')} />;
}
