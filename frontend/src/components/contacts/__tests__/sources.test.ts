import { formatSource } from '../sources';

it('translates a built-in source', () => {
  expect(formatSource('booking')).toBe('Booking page');
});

it.each(['trade_show', 'constructor'])('shows the custom source %s unchanged', (source) => {
  expect(formatSource(source)).toBe(source);
});
