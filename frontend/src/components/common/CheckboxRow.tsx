import { useIsLargeText } from '../../contexts/LargeTextContext';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface CheckboxRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isChecked: boolean;
  onToggle(): void;
}

export function CheckboxRow({ isChecked, leading, onToggle, ...rowProps }: CheckboxRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={rowProps.title}
      style={styles.row}
      onPress={() => onToggle()}
    >
      <View style={layout.fill}>
        <ListRow {...rowProps} leading={!isLargeText && leading} />
      </View>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'primary' : 'secondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.lg },
});
