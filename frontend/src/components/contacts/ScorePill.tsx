import { useTranslation } from 'react-i18next';

import { HOT_SCORE, WARM_SCORE } from '../../resources/contacts';
import { Pill } from '../common/Pill';

export function getScoreTone(score: number): 'success' | 'warning' | 'neutral' {
  return score >= HOT_SCORE ? 'success' : score >= WARM_SCORE ? 'warning' : 'neutral';
}

export function ScorePill({ score }: { score: number }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={String(score)}
      tone={getScoreTone(score)}
      icon={score >= HOT_SCORE ? 'fire' : undefined}
      accessibilityLabel={t('contacts.scoreLabel', { score })}
    />
  );
}
