import { formatNumber } from './money';

/** The options of a plural text that shows `count`, with digit grouping, as `{{number}}`. */
export function getCountOptions(count: number): { count: number; number: string } {
  return { count, number: formatNumber(count) };
}
