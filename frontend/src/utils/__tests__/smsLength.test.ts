import { measureSms } from '../smsLength';
import vectors from './smsVectors.json';

it.each(vectors)('measures $name', ({ runs, expected }) => {
  const text = runs.map((run) => run.text.repeat(run.count)).join('');

  expect(measureSms(text)).toEqual(expected);
});
