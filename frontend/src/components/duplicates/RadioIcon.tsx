import { Icon } from '../common/Icon';

interface RadioIconProps {
  isChecked: boolean;
}

export function RadioIcon({ isChecked }: RadioIconProps) {
  return isChecked ? (
    <Icon name="radiobox-marked" color="primary" />
  ) : (
    <Icon name="radiobox-blank" />
  );
}
