import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { AuditEntry } from '../../services/generated/api';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { translateTerm } from './translateTerm';

const FINAL_VERBS = ['deleted', 'erased'];

interface AuditRowProps {
  entry: AuditEntry;
}

export function AuditRow({ entry }: AuditRowProps) {
  const getOpenHandler = useOpenRecord();
  const [subject = '', verb = ''] = entry.type.split('.');
  const hasRecord = entry.recordName !== '' && !FINAL_VERBS.includes(verb);
  const openRecord = hasRecord ? getOpenHandler(entry.resource, entry.recordId) : undefined;
  const subjectName = translateTerm('settings.audit.subjects', subject);
  const isSourceNamed = entry.actorName === null || entry.source !== 'api';
  const action = joinDetails(
    entry.recordName && subjectName,
    translateTerm('settings.audit.verbs', verb),
    entry.role && translateTerm('common.roles', entry.role),
  );
  const origin = joinDetails(
    entry.actorName,
    isSourceNamed && translateTerm('settings.audit.sources', entry.source),
    formatDateTime(entry.createdAt),
  );
  return (
    <ListRow
      title={entry.recordName || subjectName}
      subtitle={`${action}\n${origin}`}
      subtitleLines={0}
      leading={
        entry.actorName ? <Avatar name={entry.actorName} /> : <IconTile icon="cog" tone="neutral" />
      }
      hasChevron={openRecord !== undefined}
      onPress={openRecord}
    />
  );
}
