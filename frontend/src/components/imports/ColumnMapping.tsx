import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { ImportColumn } from '../../services/generated/api';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { Pill } from '../common/Pill';
import { type ContactFieldName, describeCount, type Mapping } from './importData';

const FIELD_ICONS: Record<ContactFieldName, IconName> = {
  fullName: 'account-outline',
  firstName: 'account-outline',
  middleName: 'account-outline',
  lastName: 'account-outline',
  email: 'email-outline',
  phone: 'phone-outline',
  company: 'domain',
  jobTitle: 'briefcase-outline',
  tags: 'tag-outline',
  note: 'note-text-outline',
  website: 'web',
  source: 'source-branch',
  address: 'map-marker-outline',
  street: 'map-marker-outline',
  city: 'map-marker-outline',
  region: 'map-marker-outline',
  postalCode: 'map-marker-outline',
  country: 'map-marker-outline',
  emailSubscribed: 'email-check-outline',
  emailUnsubscribed: 'email-off-outline',
  smsSubscribed: 'message-check-outline',
  smsUnsubscribed: 'message-off-outline',
  emailDisplayName: 'email-outline',
};
const FIELD_NAMES = Object.keys(FIELD_ICONS) as ContactFieldName[];

interface ColumnMappingProps {
  columns: ImportColumn[];
  mapping: Mapping;
  onChange(mapping: Mapping): void;
}

export function ColumnMapping({ columns, mapping, onChange }: ColumnMappingProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [columnName, setColumnName] = useState('');
  const [showsEmptyColumns, setShowsEmptyColumns] = useState(false);
  const shownColumns = columns.filter((column) => showsEmptyColumns || column.samples.length > 0);
  const hiddenCount = columns.length - shownColumns.length;
  const getLabel = (field: Mapping[string] | undefined) => t(`imports.fields.${field ?? 'none'}`);
  const options = [null, ...FIELD_NAMES].map((field) => ({
    value: field,
    label: getLabel(field),
    icon: field ? FIELD_ICONS[field] : ('cancel' as const),
  }));
  return (
    <>
      <Card>
        {shownColumns.map(({ name, samples }) => (
          <ListRow
            key={name}
            title={name}
            titleLines={2}
            subtitle={samples.join(', ').replace(/\s+/g, ' ')}
            trailing={
              <View style={styles.field}>
                <Pill tone={mapping[name] ? 'info' : 'neutral'} label={getLabel(mapping[name])} />
              </View>
            }
            hasChevron
            onPress={() => {
              setColumnName(name);
              sheet.open();
            }}
          />
        ))}
      </Card>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('imports.showEmptyColumns', describeCount(hiddenCount))}
          onPress={() => setShowsEmptyColumns(true)}
        />
      )}
      <OptionSheet
        {...sheet.props}
        title={t('imports.importAs', { column: columnName })}
        options={options}
        value={mapping[columnName] ?? null}
        onSelect={(field) => onChange({ ...mapping, [columnName]: field })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: '45%' },
});
