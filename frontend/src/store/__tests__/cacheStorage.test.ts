import { decodeCache, encodeCache, MAX_CHUNK_BYTES, MAX_TOTAL_BYTES } from '../cacheStorage';

function createState(recordCount, text) {
  const records = Array.from({ length: recordCount }, (_, index) => ({
    id: `id-${index}`,
    updatedAt: new Date(index * 1000).toISOString(),
    text,
  }));
  const byId = Object.fromEntries(records.map((record) => [record.id, record]));
  return {
    records: { contacts: { byId, writtenAt: { 'id-0': 5 } } },
    responses: { 'homeRetrieve()': { data: { dueTaskCount: 1 }, requestedAt: 1 } },
  };
}

const OVERSIZED_STATE = createState(3000, '森'.repeat(600));

it('reads back what it stored', () => {
  const state = createState(3, 'Ana');
  expect(decodeCache(encodeCache(state, MAX_TOTAL_BYTES))).toEqual(state);
});

it("stays within Android's limits in bytes", () => {
  const sizes = encodeCache(OVERSIZED_STATE, MAX_TOTAL_BYTES).map((chunk) =>
    Buffer.byteLength(chunk),
  );
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_CHUNK_BYTES);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});

it('evicts the least recently changed records', () => {
  const { byId } = decodeCache(encodeCache(OVERSIZED_STATE, MAX_TOTAL_BYTES)).records.contacts;
  expect(['id-0' in byId, 'id-2999' in byId]).toEqual([false, true]);
});
