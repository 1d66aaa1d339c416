import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { ActivityRecord } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

function ActivityRow({ record }: { record: ActivityRecord }) {
  const getOpenHandler = useOpenRecord();
  const { text, contactName } = record;
  return (
    <ListRow
      title={text.replace(/\s+/g, ' ').trim() || (contactName ?? '')}
      subtitle={text && contactName}
      trailing={<Text variant="secondary">{formatDate(record.occurredAt)}</Text>}
      onPress={getOpenHandler(record.resource, record.recordId)}
    />
  );
}

export const renderActivityRow = (record: ActivityRecord) => <ActivityRow record={record} />;
