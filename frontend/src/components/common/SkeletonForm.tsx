import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, TOUCH_TARGET } from '../../styles/tokens';
import { Card } from './Card';

const FIELD_COUNTS = [3, 2];

export function SkeletonForm() {
  const { t } = useTranslation();
  const backgroundColor = usePalette().tones.neutral.fill;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layout.stack}>
      {FIELD_COUNTS.map((length) => (
        <Card key={length} variant="padded">
          {Array.from({ length }, (_, index) => (
            <View key={index} style={[styles.field, { backgroundColor }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { height: TOUCH_TARGET, borderRadius: radius.field },
});
