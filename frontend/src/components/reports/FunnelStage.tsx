import { getCountOptions } from '../../utils/plurals';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FunnelStep } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { formatNumber } from '../../utils/money';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { formatFigure, formatRate } from './format';

interface FunnelStageProps {
  step: FunnelStep;
  /** The width of the bar, from 0 to 1. */
  fraction: number;
  /** Opens the deals that reached the stage or, with `status`, those that stopped in it. */
  onOpen(title: string, status?: 'open' | 'lost'): void;
}

export function FunnelStage({ step, fraction, onOpen }: FunnelStageProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { name, conversionRate } = step;
  const backgroundColor = step.kind === 'won' ? palette.tones.success.text : palette.primary;

  function renderStoppedChip(status: 'open' | 'lost') {
    const count = step[`${status}Count`];
    const label = t(`reports.funnel.${status}Count`, getCountOptions(count));
    const title = t(`reports.funnel.${status}Title`, { stage: name });
    return (
      count > 0 && (
        <Chip
          label={label}
          accessibilityLabel={`${title}: ${formatNumber(count)}`}
          onPress={() => onOpen(title, status)}
        />
      )
    );
  }

  return (
    <View style={styles.stage}>
      <Touchable
        aria-label={`${name}: ${formatFigure(step)}`}
        style={styles.figure}
        onPress={() => onOpen(t('reports.funnel.reachedTitle', { stage: name }))}
      >
        <View style={[layout.wrap, styles.labels]}>
          <Text variant="heading">{name}</Text>
          <Text variant="secondary">{formatFigure(step)}</Text>
        </View>
        <View style={[styles.track, { backgroundColor: palette.tones.neutral.fill }]}>
          <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor }]} />
        </View>
      </Touchable>
      {conversionRate !== null && (
        <View style={[layout.wrap, styles.conversion]}>
          <View style={[layout.row, styles.rate]}>
            <Icon name="arrow-down" size={16} />
            <Text variant="action" color="secondary">
              {t('reports.funnel.movedOn', { rate: formatRate(conversionRate) })}
            </Text>
          </View>
          <View style={[layout.wrap, styles.chips]}>
            {renderStoppedChip('open')}
            {renderStoppedChip('lost')}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: spacing.sm },
  figure: { gap: spacing.xs },
  labels: { alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0 },
  track: { alignItems: 'center', borderRadius: radius.chip },
  bar: { height: 24, borderRadius: radius.chip },
  conversion: { alignItems: 'center' },
  chips: { maxWidth: '100%' },
  rate: { flexGrow: 1, gap: spacing.xs },
});
