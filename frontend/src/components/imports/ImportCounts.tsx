import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../contexts/LargeTextContext';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../utils/money';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { type ImportStepProps, isDealImport } from './importData';

export function ImportCounts({ job }: ImportStepProps) {
  const { t } = useTranslation();
  const { createdCount, updatedCount, unchangedCount, skippedCount } = job;
  const isLargeText = useIsLargeText();
  const iconPrefix = isDealImport(job) ? 'briefcase' : 'account';
  const contactCount = isDealImport(job) ? job.createdContactCount : 0;
  const rows = [
    { name: 'created', count: createdCount, icon: `${iconPrefix}-plus`, tone: 'success' },
    {
      name: 'updated',
      count: updatedCount - unchangedCount,
      icon: `${iconPrefix}-edit`,
      tone: 'info',
    },
    { name: 'unchanged', count: unchangedCount, icon: `${iconPrefix}-check`, tone: 'neutral' },
    { name: 'skipped', count: skippedCount, icon: `${iconPrefix}-remove`, tone: 'warning' },
    { name: 'contacts', count: contactCount, icon: 'account-plus', tone: 'teal' },
  ] as const;
  return (
    <Card>
      {rows
        .filter(({ name, count }) => name !== 'contacts' || count > 0)
        .map(({ name, count, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`imports.counts.${name}`)}
            trailing={
              <Text
                variant="heading"
                testID={`${name}-count`}
                style={isLargeText && styles.wideCount}
              >
                {formatNumber(count)}
              </Text>
            }
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Every count goes under its label, not only those that are too wide.
  wideCount: { width: '100%' },
});
