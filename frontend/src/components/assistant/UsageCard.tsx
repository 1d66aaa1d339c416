import { formatNumber } from '../../utils/money';
import { useTranslation } from 'react-i18next';

import type { AiSettings } from '../../services/generated/api';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

export function UsageCard({ settings }: { settings: AiSettings }) {
  const { t } = useTranslation();
  const { todayCallCount, periodCallCount, dailyCallLimit } = settings;
  const label = t('assistant.settings.usage', {
    used: formatNumber(todayCallCount),
    limit: formatNumber(dailyCallLimit),
  });
  return (
    <Card variant="padded">
      <Text variant="title">{label}</Text>
      <ProgressBar label={label} progress={dailyCallLimit ? todayCallCount / dailyCallLimit : 1} />
      <Text variant="secondary">{t('assistant.settings.period', { count: periodCallCount })}</Text>
      {todayCallCount >= dailyCallLimit && (
        <Notice tone="warning" message={t('assistant.settings.limitReached')} />
      )}
    </Card>
  );
}
