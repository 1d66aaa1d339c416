import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { Chip } from '../common/Chip';
import { Section } from '../common/Section';

const COLLAPSED_COUNT = 10;

export interface ChipOption {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

interface ChipGroupProps {
  title: string;
  options: ChipOption[];
}

/** A heading over chips. A long group shows its first and its selected chips until expanded. */
export function ChipGroup({ title, options }: ChipGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownOptions = options.filter(
    (option, index) => isExpanded || index < COLLAPSED_COUNT || option.isSelected,
  );
  const expandAction = { label: t('contacts.filters.showAll'), onPress: () => setIsExpanded(true) };
  if (options.length === 0) return null;
  return (
    <Section title={title} action={shownOptions.length < options.length ? expandAction : undefined}>
      <View role="group" aria-label={title} style={layout.wrap}>
        {shownOptions.map((option, index) => (
          <Chip key={`${option.label} ${index}`} {...option} />
        ))}
      </View>
    </Section>
  );
}
