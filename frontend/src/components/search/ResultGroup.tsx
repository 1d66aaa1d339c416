import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { RemoteFile } from '../../services/deviceFiles';
import type { SearchGroup, SearchResult } from '../../services/generated/api';
import { formatTimestamp } from '../../utils/dates';
import { includesText, joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { useFileActions } from '../files/useFileActions';
import { ResultRow } from './ResultRow';
import { RESULT_TYPES } from './resultTypes';

interface ResultGroupProps {
  group: SearchGroup;
  query: string;
  onOpen(): void;
  /** Without it, a group that has more results asks for a narrower query. */
  onShowMore?(): void;
}

export function ResultGroup({ group, query, onOpen, onShowMore }: ResultGroupProps) {
  const { type, results, hasMore } = group;
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const getOpenHandler = useOpenRecord();
  const { openFile } = useFileActions();
  const { runAction } = useOnlineAction();
  const { icon, tone } = RESULT_TYPES[type];
  const isContact = type === 'contacts';
  const action = onShowMore && { label: t('home.search.showMore'), onPress: onShowMore };

  function openResult({ resource, recordId }: SearchResult): void {
    onOpen();
    if (type !== 'files') return getOpenHandler(resource, recordId)?.();
    void runAction(async () => {
      await openFile((await client.get<RemoteFile>(`/${resource}/${recordId}`)).data);
    });
  }

  function getDetail({ title, subtitle, snippet }: SearchResult): string {
    // A message's subject would push the matching words out of view.
    if (type === 'messages' && includesText(snippet, query)) return snippet;
    return joinDetails(subtitle, snippet !== title && snippet);
  }

  return (
    <Section title={t(`home.search.types.${type}`)} action={hasMore ? action : undefined}>
      <Card>
        {results.map((result) => (
          <ResultRow
            key={result.id}
            query={query}
            leading={isContact ? <Avatar name={result.title} /> : <IconTile {...{ icon, tone }} />}
            title={result.title || t(`home.search.types.${type}`)}
            detail={getDetail(result)}
            time={isContact ? undefined : formatTimestamp(result.time)}
            onPress={() => openResult(result)}
          />
        ))}
      </Card>
      {hasMore && !action && (
        <Text variant="secondary" isCentered>
          {t('home.search.narrow')}
        </Text>
      )}
    </Section>
  );
}
