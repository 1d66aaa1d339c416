import vectors from '../../../../backend/onefold/core/tests/sms_vectors.json';
import { measureSms } from '../smsLength';

it.each(vectors)('measures $name as the server does', ({ runs, expected }) => {
  const text = runs.map((run) => run.text.repeat(run.count)).join('');

  expect(measureSms(text)).toEqual(expected);
});
