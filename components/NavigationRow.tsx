import type { Tone } from '../constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Chevron, ListRow } from './ListRow';

interface NavigationRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A row that opens another screen. */
export function NavigationRow({ icon, tone, ...rowProps }: NavigationRowProps) {
  return <ListRow {...rowProps} leading={<IconTile icon={icon} tone={tone} />} trailing={<Chevron />} />;
}
