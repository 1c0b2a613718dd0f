import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Announcement } from '../../domain/announcement';
import { useSavedAnnouncement } from '../../hooks/useSavedAnnouncement';
import { IconButton } from '../IconButton';

interface SaveButtonProps {
  announcement: Announcement;
  isPlain?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SaveButton({ announcement, isPlain, style }: SaveButtonProps) {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useSavedAnnouncement(announcement);
  const unsavedColor = isPlain ? 'textMuted' : 'text';
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'accentText' : unsavedColor}
      label={t(isSaved ? 'announcement.unsave' : 'announcement.save')}
      isPlain={isPlain}
      hasHaptic
      onPress={toggleSaved}
      style={style}
    />
  );
}
