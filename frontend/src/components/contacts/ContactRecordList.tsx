import { Fab, type FabProps } from '../common/Fab';
import { PagedList } from '../common/PagedList';

type ContactRecordListProps<Item extends { id: string }> = Parameters<typeof PagedList<Item>>[0] & {
  /** The create button, which floats over the rows or sits in the empty state. */
  fab: FabProps;
};

/** The body of a contact's tab that lists one kind of record. */
export function ContactRecordList<Item extends { id: string }>(
  props: ContactRecordListProps<Item>,
) {
  const { fab, empty, ...listProps } = props;
  const action = { label: fab.accessibilityLabel, icon: 'plus', onPress: fab.onPress } as const;
  return (
    <>
      <PagedList {...listProps} empty={{ ...empty, action }} />
      {props.list.items.length > 0 && <Fab {...fab} />}
    </>
  );
}
