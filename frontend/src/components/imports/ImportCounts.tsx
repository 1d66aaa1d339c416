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
  const noun = isDealImport(job) ? 'briefcase' : 'account';
  const contactCount = isDealImport(job) ? job.createdContactCount : 0;
  const rows = [
    { name: 'created', count: createdCount, icon: `${noun}-plus`, tone: 'success' },
    { name: 'updated', count: updatedCount - unchangedCount, icon: `${noun}-edit`, tone: 'info' },
    { name: 'unchanged', count: unchangedCount, icon: `${noun}-check`, tone: 'neutral' },
    { name: 'skipped', count: skippedCount, icon: `${noun}-remove`, tone: 'warning' },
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
              <Text variant="heading" testID={`${name}-count`}>
                {formatNumber(count)}
              </Text>
            }
          />
        ))}
    </Card>
  );
}
