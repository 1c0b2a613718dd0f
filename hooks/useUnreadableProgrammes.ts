import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import { getUnreadableProgrammes } from '../lib/calendar/unreadableProgrammes';
import { useExternalActions } from './useExternalActions';
import { useFederations } from './useFederations';

const LINK_LABEL_KEYS = { original: 'common.openOriginal', site: 'federations.openSite' } as const;

/** Returns the federations whose programme the server could not read, each with the action that opens its source. */
export function useUnreadableProgrammes(federationIds: readonly string[]) {
  const { t } = useTranslation();
  const { openWebPage } = useExternalActions();
  const syncStatus = useStore(useAppModel().syncStatus);
  return getUnreadableProgrammes(useFederations(), federationIds, syncStatus).map(({ federation, link }) => ({
    federation,
    action: link && { label: t(LINK_LABEL_KEYS[link.type]), onPress: () => openWebPage(link.url) },
  }));
}
