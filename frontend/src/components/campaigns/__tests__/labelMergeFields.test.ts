import { labelMergeFields } from '../labelMergeFields';

const FIELDS = [{ label: 'First name', text: '{{firstName|there}}' }];

test.each(['{{firstName}}', '{{ firstName | friend }}'])('%s shows its label', (field) => {
  expect(labelMergeFields(`Hi ${field}!`, FIELDS)).toBe('Hi [First name]!');
});

test('an unknown merge field is unchanged', () => {
  expect(labelMergeFields('{{nickname}}', FIELDS)).toBe('{{nickname}}');
});
