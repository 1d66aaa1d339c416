import { tasksResource } from '../../resources/tasks';
import { groupEdits, mergeRecords } from '../overlay';

const createTask = (id, values) => ({ ...tasksResource.defaults, id, title: id, ...values });

function listOpenTitles(serverRows, { byId = {}, writtenAt = {}, edits = [] }) {
  const queue = edits.map((edit) => ({ resourceName: 'tasks', body: {}, preview: {}, ...edit }));
  const local = { table: { byId, writtenAt }, editsById: groupEdits(queue) };
  return mergeRecords(tasksResource, { done: false }, serverRows, local).map((task) => task.title);
}

const [first, second] = [createTask('a'), createTask('b')];

it('keeps a pending edit over refetched rows', () => {
  const edits = [{ action: 'update', record: first, body: { title: 'Edited' } }];
  expect(listOpenTitles({ records: [first], requestedAt: 9 }, { edits })).toEqual(['Edited']);
});

it('removes a row that an edit moves out of the filter', () => {
  const edits = [{ action: 'update', record: first, body: { done: true } }];
  expect(listOpenTitles({ records: [first, second], requestedAt: 9 }, { edits })).toEqual(['b']);
});

it('inserts a pending create in order', () => {
  const edits = [{ action: 'create', record: first }];
  expect(listOpenTitles({ records: [second], requestedAt: 9 }, { edits })).toEqual(['a', 'b']);
});

it('shows a deleted row again after Undo', () => {
  const edits = ['delete', 'restore'].map((action) => ({ action, record: first }));
  expect(listOpenTitles({ records: [], requestedAt: 9 }, { edits })).toEqual(['a']);
});

it('hides a confirmed deletion from a response requested before it', () => {
  expect(listOpenTitles({ records: [first], requestedAt: 1 }, { writtenAt: { a: 2 } })).toEqual([]);
});

it('filters the cached records when there is no response', () => {
  const byId = { a: { ...first, done: true }, b: second };
  expect(listOpenTitles(undefined, { byId })).toEqual(['b']);
});
