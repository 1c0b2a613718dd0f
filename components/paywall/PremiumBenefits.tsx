import { useTranslation } from 'react-i18next';
import { CardGroup } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

export function PremiumBenefits() {
  const { t } = useTranslation();
  return (
    <CardGroup>
      <ListRow
        title={t('paywall.unlimited.title')}
        subtitle={t('paywall.unlimited.subtitle')}
        leading={<IconTile icon="infinite" tone="accentText" />}
      />
      <ListRow
        title={t('paywall.noAds.title')}
        subtitle={t('paywall.noAds.subtitle')}
        leading={<IconTile icon="flash" tone="course" />}
      />
    </CardGroup>
  );
}
