import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useRecord } from '../../hooks/useRecord';
import { useRecordList } from '../../hooks/useRecordList';
import type { TranslationKey } from '../../i18n';
import type { BaseRecord, Resource } from '../../store/resource';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import type { Role } from '../../utils/roles';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { PagedList } from './PagedList';
import { Sheet, type SheetProps } from './Sheet';
import { SheetSearch } from './SheetSearch';

export interface CreationFormProps {
  /** The sheet's search text, to prefill the form. */
  search: string;
  onSelectId(id: string): void;
  onCancel(): void;
}

export interface RecordSheetProps<Item extends BaseRecord, Params, Body> extends Pick<
  SheetProps,
  'isVisible' | 'title' | 'onClose'
> {
  resource: Resource<Item, Params, Body>;
  params: NoInfer<Params>;
  describeRecord?(record: Item): { subtitle?: string; leading?: ReactNode };
  /** Lets members in `roles` add a record without leaving the sheet. */
  creation?: {
    labelKey: TranslationKey;
    roles: readonly Role[];
    Form: ComponentType<CreationFormProps>;
  };
  onSelect(record: Item): void;
}

function RecordChoices<Item extends BaseRecord, Params extends object, Body>(
  props: RecordSheetProps<Item, Params, Body>,
) {
  const { resource, params, describeRecord, creation, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const list = useRecordList(resource, { ...params, search: search.trim() });
  const { role } = useWorkspace();
  const [isCreating, setIsCreating] = useState(false);
  const [formRecordId, setFormRecordId] = useState<string>();
  const formRecord = useRecord(resource, formRecordId).data;
  const isFormRecordLoaded = formRecord !== undefined;

  function selectRecord(record: Item): void {
    onClose();
    onSelect(record);
  }

  const selectFormRecord = useEffectEvent(() => formRecord && selectRecord(formRecord));
  useEffect(() => {
    if (isFormRecordLoaded) selectFormRecord();
  }, [isFormRecordLoaded]);

  if (creation && isCreating) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.content}>
        <creation.Form
          search={search.trim()}
          onSelectId={setFormRecordId}
          onCancel={() => setIsCreating(false)}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <SheetSearch value={search} onChange={setSearch} />
      {creation?.roles.includes(role) && (
        <View style={styles.creation}>
          <ListRow
            title={t(creation.labelKey)}
            titleColor="primary"
            leading={<IconTile icon="plus" />}
            onPress={() => setIsCreating(true)}
          />
        </View>
      )}
      <PagedList
        list={list}
        renderRow={(record) => (
          <ListRow
            title={resource.getLabel(record)}
            {...describeRecord?.(record)}
            onPress={() => selectRecord(record)}
          />
        )}
        empty={{ icon: 'magnify', title: t('common.nothingToChoose'), isCompact: true }}
        onClearFilters={search !== '' && (() => setSearch(''))}
      />
    </>
  );
}

/** A sheet for searching a resource and choosing one record. It works offline. */
export function RecordSheet<Item extends BaseRecord, Params extends object, Body>(
  props: RecordSheetProps<Item, Params, Body>,
) {
  return (
    <Sheet isVisible={props.isVisible} title={props.title} variant="list" onClose={props.onClose}>
      <RecordChoices {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  creation: { paddingHorizontal: spacing.lg },
});
