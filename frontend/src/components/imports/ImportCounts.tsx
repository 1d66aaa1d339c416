import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../utils/money';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import type { ImportStepProps } from './importData';

export function ImportCounts({ contactImport }: ImportStepProps) {
  const { t } = useTranslation();
  const { createdCount, updatedCount, unchangedCount, skippedCount } = contactImport;
  const rows = [
    { name: 'created', count: createdCount, icon: 'account-plus', tone: 'success' },
    { name: 'updated', count: updatedCount - unchangedCount, icon: 'account-edit', tone: 'info' },
    { name: 'unchanged', count: unchangedCount, icon: 'account-check', tone: 'neutral' },
    { name: 'skipped', count: skippedCount, icon: 'account-alert', tone: 'warning' },
  ] as const;
  return (
    <Card>
      {rows.map(({ name, count, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`imports.counts.${name}`)}
          titleLines={2}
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
