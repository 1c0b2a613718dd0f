import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadableProgrammes } from '../../hooks/useUnreadableProgrammes';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { CardGroup } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { FederationTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ScreenScrollView, ScreenSection } from '../Screen';
import { Sheet } from '../Sheet';

interface ProgrammeSheetProps {
  programmes: ReturnType<typeof useUnreadableProgrammes>;
  onClose: () => void;
}

function ProgrammeSheet({ programmes, onClose }: ProgrammeSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('calendar.unreadable.title')} onClose={onClose}>
      <ScreenScrollView>
        <AppText color="textSecondary">{t('calendar.unreadable.message')}</AppText>
        <CardGroup>
          {programmes.map(({ federation, action }) => (
            <ListRow
              key={federation.id}
              title={federation.branchName}
              subtitle={action?.label ?? t('calendar.unreadable.noLink')}
              leading={<FederationTile federationId={federation.id} />}
              trailing={action && <Icon name="open-outline" size={20} color="textMuted" />}
              onPress={action?.onPress}
            />
          ))}
        </CardGroup>
      </ScreenScrollView>
    </Sheet>
  );
}

/** Offers the originals of the selected federations. It sits above the list, which opens away from its top. */
export function UnreadableProgrammeBanner({ federationIds }: { federationIds: readonly string[] }) {
  const { t } = useTranslation();
  const programmes = useUnreadableProgrammes(federationIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstProgramme] = programmes;
  if (!firstProgramme) return null;

  const content =
    programmes.length === 1
      ? {
          title: t('calendar.unreadable.single', { branchName: firstProgramme.federation.branchName }),
          action: firstProgramme.action,
        }
      : {
          title: t('calendar.unreadable.multiple', { count: programmes.length }),
          action: { label: t('calendar.unreadable.show'), onPress: () => setIsSheetOpen(true) },
        };
  return (
    <ScreenSection>
      <Banner icon="warning" tone="orange" {...content} />
      {isSheetOpen && <ProgrammeSheet programmes={programmes} onClose={() => setIsSheetOpen(false)} />}
    </ScreenSection>
  );
}

/** Replaces the banner while all federations are shown: among so many, some programme is nearly always unreadable. */
export function UnreadableProgrammeButton() {
  const { t } = useTranslation();
  const programmes = useUnreadableProgrammes([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (programmes.length === 0) return null;
  return (
    <>
      <IconButton
        icon="warning-outline"
        color="orange"
        label={t('calendar.unreadable.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ProgrammeSheet programmes={programmes} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
