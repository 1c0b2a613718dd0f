import { useTranslation } from 'react-i18next';
import type { Federation } from '../../domain/federation';
import { useFollow } from '../../hooks/useFollow';
import { IconButton } from '../IconButton';

export function StarButton({ federation }: { federation: Federation }) {
  const { t } = useTranslation();
  const { isFollowing, toggleFollow } = useFollow(federation);
  return (
    <IconButton
      icon={isFollowing ? 'star' : 'star-outline'}
      color={isFollowing ? 'accentText' : 'textMuted'}
      label={t(isFollowing ? 'federations.unfollow' : 'federations.follow', {
        branchName: federation.branchName,
      })}
      isPlain
      hasHaptic
      onPress={toggleFollow}
    />
  );
}
