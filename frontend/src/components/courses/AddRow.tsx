import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

/** The last row of an editable list. */
export function AddRow(props: { title: string; onPress(): void }) {
  return <ListRow {...props} titleColor="primary" leading={<Icon name="plus" color="primary" />} />;
}
