import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { LEVEL_COUNT } from './useRecorder';

const HEIGHT = 96;
const BAR_WIDTH = 4;

interface LevelMeterProps {
  /** The latest levels, oldest first, from 0 to 1. */
  levels: number[];
  isActive: boolean;
}

export function LevelMeter({ levels, isActive }: LevelMeterProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const backgroundColor = isActive ? palette.primary : palette.outline;
  const bars = [...Array<number>(LEVEL_COUNT - levels.length).fill(0), ...levels];
  return (
    <View accessible role="img" aria-label={t('scheduling.recorder.level')} style={styles.meter}>
      {bars.map((level, index) => (
        <View key={index} style={[styles.bar, { backgroundColor, height: level * HEIGHT }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: HEIGHT, flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, maxHeight: HEIGHT, borderRadius: radius.full },
});
