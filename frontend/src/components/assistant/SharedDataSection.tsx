import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const TOPICS = [
  ['contacts', 'account-outline'],
  ['replies', 'message-text-outline'],
  ['meetings', 'microphone-outline'],
  ['writing', 'text-box-outline'],
  ['commands', 'creation'],
] as const;

export function SharedDataSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('assistant.sent.title')} description={t('assistant.sent.introduction')}>
      <Card>
        {TOPICS.map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`assistant.sent.${topic}.title`)}
            titleLines={0}
            subtitle={t(`assistant.sent.${topic}.text`)}
            subtitleLines={0}
          />
        ))}
      </Card>
    </Section>
  );
}
