import { editsConfirmed, type QueuedEdit } from '../queue';
import { recordsSlice } from '../records';
import type { BaseRecord } from '../resource';

it('replaces a merged record with the survivor that its edit returns', () => {
  const [source, survivor] = [{ id: 'source' }, { id: 'survivor' }] as [BaseRecord, BaseRecord];
  const edit = { resourceName: 'contacts', record: source } as QueuedEdit;
  const state = recordsSlice.reducer(
    { contacts: { byId: { source }, writtenAt: {} } },
    editsConfirmed([{ edit, record: survivor, confirmedAt: 1 }]),
  );
  expect(state.contacts?.byId).toEqual({ survivor });
});
