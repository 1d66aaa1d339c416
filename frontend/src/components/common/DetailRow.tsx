import { ListRow, type ListRowProps } from './ListRow';

interface DetailRowProps extends Omit<ListRowProps, 'title' | 'subtitle'> {
  label: string;
  value: string;
}

/** One field of a record: its whole value, with the label under it. */
export function DetailRow({ label, value, ...props }: DetailRowProps) {
  return <ListRow title={value} titleLines={0} subtitle={label} {...props} />;
}
