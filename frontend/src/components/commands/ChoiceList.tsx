import { RadioRow } from '../common/RadioRow';
import { useTranslation } from 'react-i18next';

import type { CommandChoice } from '../../services/generated/api';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

interface ChoiceListProps {
  choice: CommandChoice;
  isPerson: boolean;
  /** The chosen id, '' for none of the options, or undefined before the user has chosen. */
  value: string | undefined;
  onSelect(id: string): void;
}

/** Asks which record a name means. */
export function ChoiceList({ choice, isPerson, value, onSelect }: ChoiceListProps) {
  const { t } = useTranslation();

  return (
    <Section title={t('commands.which', { name: choice.query })}>
      <Card isOutlined>
        {choice.options.map(({ id, label, detail }) => (
          <RadioRow
            key={id}
            title={label}
            subtitle={detail}
            leading={isPerson && <Avatar name={label} />}

            isChecked={id === value}
            onPress={() => onSelect(id)}
          />
        ))}
        <RadioRow
          title={t('commands.noneOfThese')}
          titleColor="secondary"

          isChecked={value === ''}
          onPress={() => onSelect('')}
        />
      </Card>
    </Section>
  );
}
