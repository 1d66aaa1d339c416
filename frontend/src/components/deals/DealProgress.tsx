import { getCountOptions } from '../../utils/plurals';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLacksNextTask } from '../../hooks/useLacksNextTask';
import type { Deal } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { getDayOffset } from '../../utils/dates';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** An open deal's days in its stage, and a mark if it has no next task. */
export function DealProgress({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const lacksNextTask = useLacksNextTask(deal);
  // A deal that was created offline has no `stageEnteredAt` until the server answers.
  const count = Math.max(0, -getDayOffset(deal.stageEnteredAt || deal.createdAt));
  return (
    <View style={[layout.wrap, styles.progress]}>
      <Text variant="secondary">
        {count === 0 ? t('deals.enteredToday') : t('deals.daysInStage', getCountOptions(count))}
      </Text>
      {lacksNextTask && (
        <View style={styles.mark}>
          <Icon name="calendar-alert" color="warning" size={16} />
          <Text variant="secondary" color="warning">
            {t('deals.noNextTask')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'space-between', rowGap: 0 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
