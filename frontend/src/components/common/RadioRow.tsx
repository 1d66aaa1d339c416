import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isChecked: boolean;
  onPress(): void;
}

export function RadioIcon({ isChecked }: { isChecked: boolean }) {
  return isChecked ? (
    <Icon name="radiobox-marked" color="primary" />
  ) : (
    <Icon name="radiobox-blank" />
  );
}

/** One of several mutually exclusive rows. */
export function RadioRow(props: RadioRowProps) {
  return <ListRow {...props} trailing={<RadioIcon isChecked={props.isChecked} />} />;
}
