import { listBuiltInSources, formatSource } from '../contacts/sources';
import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useMembers } from '../../hooks/useMembers';
import { useTagNames } from '../../hooks/useTagNames';
import { HOT_SCORE, WARM_SCORE } from '../../resources/contacts';
import { api } from '../../services/generated/api';
import { CustomConditionsEditor } from '../customFields/CustomConditionsEditor';
import { ChipGroup, type ChipOption } from './ChipGroup';
import { type ContactFilterValues, mergeFilterValues, pickFilterValues } from './filterValues';

const ACTIVE_DAY_COUNTS = [7, 30];
const INACTIVE_DAY_COUNTS = [30, 90];

type Choice = [label: string, values: ContactFilterValues];

interface FilterFieldsProps {
  values: ContactFilterValues;
  onChange(values: ContactFilterValues): void;
}

export function FilterFields({ values, onChange }: FilterFieldsProps) {
  const { t } = useTranslation();
  const { members } = useMembers();
  const selectedTags = values.tags ?? [];
  const tags = [...new Set([...useTagNames(), ...selectedTags])];
  const sources = useCachedQuery(api.endpoints.contactsSourcesRetrieve, undefined).data?.sources;

  const applyChanges = (changes: ContactFilterValues) =>
    onChange(mergeFilterValues(values, changes));

  /** At most one of `choices` is selected. Each sets some of `names` and clears the others. */
  function listExclusiveOptions(
    names: (keyof ContactFilterValues)[],
    choices: Choice[],
  ): ChipOption[] {
    const cleared = Object.fromEntries(names.map((name) => [name, undefined]));
    return choices.map(([label, choice]) => {
      const isSelected = isEqual(pickFilterValues(values, names), choice);
      const onPress = () => applyChanges(isSelected ? cleared : { ...cleared, ...choice });
      return { label, isSelected, onPress };
    });
  }

  const tagOptions = tags.map((tag) => {
    const isSelected = selectedTags.includes(tag);
    const nextTags = isSelected
      ? selectedTags.filter((each) => each !== tag)
      : [...selectedTags, tag];
    return { label: tag, isSelected, onPress: () => applyChanges({ tags: nextTags.sort() }) };
  });
  const ownerOptions = listExclusiveOptions(
    ['ownerId', 'unowned'],
    [
      ...members.map((member): Choice => [member.displayName, { ownerId: member.userId }]),
      [t('contacts.filters.noOwner'), { unowned: true }],
    ],
  );
  const scoreOptions = listExclusiveOptions(
    ['scoreMin', 'scoreMax'],
    [
      [t('contacts.filters.scores.hot'), { scoreMin: HOT_SCORE }],
      [t('contacts.filters.scores.warmOrHot'), { scoreMin: WARM_SCORE }],
      [t('contacts.filters.scores.warm'), { scoreMin: WARM_SCORE, scoreMax: HOT_SCORE - 1 }],
      [t('contacts.filters.scores.cold'), { scoreMax: WARM_SCORE - 1 }],
    ],
  );
  const sourceOptions = listExclusiveOptions(
    ['source'],
    (sources ?? listBuiltInSources()).map((source) => [formatSource(source), { source }]),
  );
  const activityOptions = listExclusiveOptions(
    ['activeWithinDays', 'inactiveForDays'],
    [
      ...ACTIVE_DAY_COUNTS.map((count): Choice => [
        t('contacts.filters.activeWithin', { count }),
        { activeWithinDays: count },
      ]),
      ...INACTIVE_DAY_COUNTS.map((count): Choice => [
        t('contacts.filters.inactiveFor', { count }),
        { inactiveForDays: count },
      ]),
    ],
  );

  return (
    <>
      <ChipGroup title={t('contacts.filters.anyTag')} options={tagOptions} />
      <ChipGroup title={t('contacts.fields.ownerId')} options={ownerOptions} />
      <ChipGroup title={t('contacts.sort.score')} options={scoreOptions} />
      <ChipGroup title={t('contacts.fields.source')} options={sourceOptions} />
      <ChipGroup title={t('contacts.filters.lastActivity')} options={activityOptions} />
      <CustomConditionsEditor
        recordType="contact"
        value={values.custom}
        onChange={(custom) => applyChanges({ custom })}
      />
    </>
  );
}
