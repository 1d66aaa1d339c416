import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** A lesson's number, or a check mark once it is complete. */
export function LessonMarker({ index, isComplete }: { index: number; isComplete?: boolean }) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().tones[isComplete ? 'success' : 'info'].fill;
  return (
    <View
      accessible={isComplete}
      role={isComplete ? 'img' : undefined}
      aria-label={isComplete ? t('courses.completed') : undefined}
      style={[styles.marker, { backgroundColor }]}
    >
      {isComplete ? (
        <Icon name="check" color="success" size={20} />
      ) : (
        <Text variant="action" color="info">
          {index + 1}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
