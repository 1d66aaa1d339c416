import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecordList } from '../../hooks/useRecordList';
import type { BaseRecord, Resource } from '../../store/resource';
import { spacing } from '../../styles/tokens';
import { ListRow } from './ListRow';
import { PagedList } from './PagedList';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';

export interface RecordSheetProps<Item extends BaseRecord, Params, Body> extends Pick<
  SheetProps,
  'isVisible' | 'title' | 'onClose'
> {
  resource: Resource<Item, Params, Body>;
  params: NoInfer<Params>;
  describeRecord?(record: Item): { subtitle?: string; leading?: ReactNode };
  onSelect(record: Item): void;
}

function RecordChoices<Item extends BaseRecord, Params extends object, Body>(
  props: RecordSheetProps<Item, Params, Body>,
) {
  const { resource, params, describeRecord, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const list = useRecordList(resource, { ...params, search: search.trim() });
  return (
    <>
      <View style={styles.search}>
        <SearchField
          isOnSurface
          value={search}
          placeholder={t('common.search')}
          onChange={setSearch}
        />
      </View>
      <PagedList
        list={list}
        renderRow={(record) => (
          <ListRow
            title={resource.getLabel(record)}
            {...describeRecord?.(record)}
            onPress={() => {
              onClose();
              onSelect(record);
            }}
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
  search: { paddingHorizontal: spacing.lg },
});
