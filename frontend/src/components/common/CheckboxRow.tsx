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

export function CheckboxRow({ isChecked, onToggle, ...rowProps }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={rowProps.title}
      style={styles.row}
      onPress={() => onToggle()}
    >
      <View style={layout.fill}>
        <ListRow {...rowProps} />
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
