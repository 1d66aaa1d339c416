import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/common/IconTile';
import { ItemMenuButton } from '../../components/common/ItemMenuButton';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { TabStrip } from '../../components/common/TabStrip';
import { VALUE_TYPES } from '../../components/customFields/valueTypes';
import { useCustomFields } from '../../hooks/useCustomFields';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { hasRowsOrError } from '../../hooks/usePagedList';
import { useAppNavigation } from '../../navigation/routes';
import { api, type CustomField } from '../../services/generated/api';
import type { RecordType } from '../../utils/customValues';
import { formatList } from '../../utils/lists';
import { joinDetails } from '../../utils/text';

const RECORD_TYPES = ['contact', 'deal'] as const;

export default function CustomFieldsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [recordType, setRecordType] = useState<RecordType>('contact');
  const list = useCustomFields(recordType);
  const [reorderFields] = api.useCustomFieldsReorderCreateMutation();
  const { runAction } = useOnlineAction();
  const label = t('customFields.add');
  const onPress = () => navigation.navigate('CustomFieldForm', { recordType });
  const fab = { label: t('customFields.field'), accessibilityLabel: label, onPress };

  function moveField(fromIndex: number, toIndex: number): void {
    const fieldIds = list.items.map(({ id }) => id);
    fieldIds.splice(toIndex, 0, ...fieldIds.splice(fromIndex, 1));
    const customFieldOrderRequest = { recordType, fieldIds };
    void runAction(() => reorderFields({ customFieldOrderRequest }).unwrap());
  }

  function renderRow(field: CustomField) {
    const choices = field.choices.filter(({ isArchived }) => !isArchived);
    return (
      <ListRow
        leading={<IconTile {...VALUE_TYPES[field.valueType]} />}
        title={field.label}
        subtitle={joinDetails(
          t(`customFields.types.${field.valueType}`),
          formatList(choices.map((choice) => choice.label)),
        )}
        trailingControl={
          <ItemMenuButton
            title={field.label}
            index={list.items.findIndex(({ id }) => id === field.id)}
            count={list.items.length}
            onMove={moveField}
          />
        }
        onPress={() => navigation.navigate('CustomFieldForm', { recordType, id: field.id })}
      />
    );
  }

  return (
    <Screen title={t('customFields.title')} fab={hasRowsOrError(list) && fab}>
      <TabStrip
        options={RECORD_TYPES.map((value) => ({
          value,
          label: t(`customFields.recordTypes.${value}`),
        }))}
        value={recordType}
        onChange={setRecordType}
      />
      <PagedList
        key={recordType}
        list={list}
        renderRow={renderRow}
        empty={{
          icon: 'form-textbox',
          title: t('customFields.emptyTitle'),
          message: t(`customFields.emptyMessages.${recordType}`),
          action: { icon: 'plus', label, onPress },
        }}
      />
    </Screen>
  );
}
