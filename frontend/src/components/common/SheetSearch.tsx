import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { SearchField } from './SearchField';

interface SheetSearchProps {
  value: string;
  onChange(value: string): void;
}

/** The search field above the choices of a `list` sheet. */
export function SheetSearch(props: SheetSearchProps) {
  return (
    <View style={styles.container}>
      <SearchField isOnSurface {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
