import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useTagNames } from '../../hooks/useTagNames';
import { HOT_SCORE } from '../../resources/contacts';
import type { SavedFilter } from '../../services/generated/api';
import { ChipRow } from '../common/ChipRow';
import type { ContactFilterValues } from './filterValues';

const UNSAVED = 'unsaved';

interface FilterChipsProps {
  values: ContactFilterValues;
  savedFilters: SavedFilter[];
  onChange(values: ContactFilterValues): void;
  onEdit(): void;
}

/** The built-in filters, the saved ones and the tags. Other values show as one chip to edit. */
export function FilterChips({ values, savedFilters, onChange, onEdit }: FilterChipsProps) {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const savedOptions = savedFilters.map(({ id, name, filters }) => ({
    value: id,
    label: name,
    filters,
  }));
  const options = [
    { value: 'all', label: t('common.all'), filters: {} },
    { value: 'hot', label: t('contacts.hot'), filters: { scoreMin: HOT_SCORE } },
    { value: 'mine', label: t('common.mine'), filters: { ownerId: user.id } },
    ...savedOptions,
    ...useTagNames().map((tag) => ({ value: `tag:${tag}`, label: tag, filters: { tags: [tag] } })),
  ];
  const selected = [...savedOptions, ...options].find(({ filters }) => isEqual(filters, values));
  const shownOptions = [...options];
  if (!selected)
    shownOptions.splice(1, 0, {
      value: UNSAVED,
      label: t('contacts.filters.unsaved'),
      filters: {},
    });

  function selectOption(value: string): void {
    const option = options.find((each) => each.value === value);
    if (option) onChange(option.filters);
    else onEdit();
  }

  return (
    <ChipRow options={shownOptions} value={selected?.value ?? UNSAVED} onChange={selectOption} />
  );
}
