import { useTranslation } from 'react-i18next';
import { CardGroup } from '../components/Card';
import { StackHeader } from '../components/Header';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { Screen, ScreenScrollView } from '../components/Screen';
import { SectionLabel } from '../components/SectionLabel';
import { TrackHeading } from '../components/TrackHeading';
import type { Tone } from '../constants/theme';

const DATA_ICONS = {
  licence: 'ribbon',
  reading: 'bookmark',
  install: 'finger-print',
  follows: 'star',
  purchase: 'receipt',
  sites: 'globe',
} as const;

function DataRow({ kind, tone }: { kind: keyof typeof DATA_ICONS; tone: Tone }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`settings.privacy.${kind}.title`)}
      subtitle={t(`settings.privacy.${kind}.subtitle`)}
      leading={<IconTile icon={DATA_ICONS[kind]} tone={tone} />}
    />
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.privacy.title')} />
      <ScreenScrollView>
        <TrackHeading
          icon="shield-checkmark"
          color="success"
          title={t('settings.privacy.headline')}
          message={t('settings.privacy.message')}
        />
        <SectionLabel label={t('settings.privacy.onDevice')} color="success" />
        <CardGroup>
          <DataRow kind="licence" tone="success" />
          <DataRow kind="reading" tone="success" />
        </CardGroup>
        <SectionLabel label={t('settings.privacy.sent')} color="course" />
        <CardGroup>
          <DataRow kind="install" tone="course" />
          <DataRow kind="follows" tone="course" />
          <DataRow kind="purchase" tone="course" />
          <DataRow kind="sites" tone="course" />
        </CardGroup>
      </ScreenScrollView>
    </Screen>
  );
}
