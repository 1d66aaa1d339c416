import { getCountOptions } from '../../utils/plurals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { type Disclosure, useDisclosure } from '../../hooks/useDisclosure';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { FilterFields } from './FilterFields';
import { FilterNameSheet } from './FilterNameSheet';
import { type ContactFilterValues, hasFilterValues } from './filterValues';
import { useContactCount } from './useContactCount';

interface FilterFormProps {
  values: ContactFilterValues;
  onApply(values: ContactFilterValues): void;
}

function FilterForm({ values, onApply }: FilterFormProps) {
  const { t } = useTranslation();
  const borderTopColor = usePalette().divider;
  const [draft, setDraft] = useState(values);
  const count = useContactCount(useDebouncedValue(draft));
  const nameSheet = useDisclosure();
  const isEmpty = !hasFilterValues(draft);
  const applyLabel =
    count === undefined
      ? t('contacts.filters.apply')
      : t('contacts.filters.applyCount', getCountOptions(count));
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.content}>
        <FilterFields values={draft} onChange={setDraft} />
      </ScrollView>
      <View style={[styles.footer, { borderTopColor }]}>
        <Button
          variant="text"
          label={t('contacts.filters.clear')}
          disabled={isEmpty}
          onPress={() => setDraft({})}
        />
        <Button
          variant="text"
          label={t('common.save')}
          disabled={isEmpty}
          onPress={nameSheet.open}
        />
        <Button label={applyLabel} style={styles.apply} onPress={() => onApply(draft)} />
      </View>
      <FilterNameSheet {...nameSheet.props} values={draft} onSaved={() => onApply(draft)} />
    </>
  );
}

export function FilterSheet(props: FilterFormProps & Disclosure['props']) {
  const { values, onApply, ...sheetProps } = props;
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('contacts.filters.title')} variant="list">
      <FilterForm
        values={values}
        onApply={(draft) => {
          sheetProps.onClose();
          onApply(draft);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  apply: { flexGrow: 1 },
});
