import { useTranslation } from 'react-i18next';

import type { MergePreview } from '../../services/generated/api';
import { formatNumber } from '../../utils/money';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

interface MergeEffectsProps {
  preview: MergePreview;
}

/** The records that move, and the consent that results. */
export function MergeEffects({ preview }: MergeEffectsProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('duplicates.movesSection', { name: preview.sourceContact.displayName })}>
      <Card>
        {preview.movedRecords.map(({ kind, count }) => (
          <ListRow
            key={kind}
            title={t(`duplicates.kinds.${kind}`)}
            trailing={<Text color="secondary">{formatNumber(count)}</Text>}
          />
        ))}
        <ListRow title={t('duplicates.listsKept')} titleLines={0} titleColor="secondary" />
      </Card>
      {!preview.emailSubscribed && (
        <Notice icon="email-off-outline" message={t('duplicates.emailOptOut')} />
      )}
      {!preview.smsSubscribed && (
        <Notice icon="message-off-outline" message={t('duplicates.smsOptOut')} />
      )}
    </Section>
  );
}
