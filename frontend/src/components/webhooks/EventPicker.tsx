import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { includesText } from '../../utils/text';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Section } from '../common/Section';
import { SheetSearch } from '../common/SheetSearch';
import { SkeletonList } from '../common/SkeletonList';
import { getEventName, getSubjectName, getVerbName } from './eventNames';

interface EventPickerProps {
  selectedTypes: string[];
  onToggle(eventType: string): void;
}

/** Every event type as a chip under the name of its subject. */
export function EventPicker({ selectedTypes, onToggle }: EventPickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { data, error, refresh } = useCachedQuery(
    api.endpoints.webhooksEventTypesRetrieve,
    undefined,
  );
  const matches = (data?.eventTypes ?? []).filter((type) =>
    includesText(`${getSubjectName(type)} ${getVerbName(type)} ${type}`, search),
  );
  const subjectNames = [...new Set(matches.map(getSubjectName))];

  function renderPlaceholder() {
    if (data) {
      return <EmptyState isCompact icon="magnify" tone="neutral" title={t('common.noMatches')} />;
    }
    if (error) return <ErrorState isCompact error={error} onRetry={() => void refresh()} />;
    return <SkeletonList rowCount={4} />;
  }

  const renderChip = (type: string) => (
    <Chip
      key={type}
      label={getVerbName(type)}
      accessibilityLabel={getEventName(type)}
      isSelected={selectedTypes.includes(type)}
      onPress={() => onToggle(type)}
    />
  );
  return (
    <>
      <SheetSearch value={search} onChange={setSearch} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.content}>
        {matches.length === 0 && renderPlaceholder()}
        {subjectNames.map((name) => (
          <Section key={name} title={name}>
            <View style={layout.wrap}>
              {matches.filter((type) => getSubjectName(type) === name).map(renderChip)}
            </View>
          </Section>
        ))}
      </ScrollView>
    </>
  );
}
