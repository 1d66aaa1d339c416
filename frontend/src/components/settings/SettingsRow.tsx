import type { Tone } from '../../styles/tokens';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface SettingsRowProps extends ListRowProps {
  icon: IconName;
  tone?: Tone;
}

export function SettingsRow({ icon, tone, ...props }: SettingsRowProps) {
  return (
    <ListRow
      hasChevron
      subtitleLines={2}
      leading={<IconTile icon={icon} tone={tone} />}
      {...props}
    />
  );
}
