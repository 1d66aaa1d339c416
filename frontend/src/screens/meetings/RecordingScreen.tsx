import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import type { EmptyStateProps } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { SkeletonText } from '../../components/common/SkeletonText';
import { PlayerBar } from '../../components/recordings/PlayerBar';
import { TranscriptParagraph } from '../../components/recordings/TranscriptParagraph';
import { usePlayer } from '../../components/recordings/usePlayer';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { meetingsResource } from '../../resources/meetings';
import { api, type Recording } from '../../services/generated/api';
import { ADMIN_ROLES } from '../../utils/roles';
import { includesText } from '../../utils/text';
import { splitParagraphs } from '../../utils/transcripts';

interface RecordingDetailProps {
  recording: Recording;
  onRefresh(): Promise<unknown>;
}

function RecordingDetail({ recording, onRefresh }: RecordingDetailProps) {
  const { id, segments, transcriptStatus, error } = recording;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useWorkspace();
  const { runAction, runConfirmed, isRunning } = useConfirmedAction();
  const [retryTranscript] = api.useRecordingsRetryCreateMutation();
  const [deleteRecording] = api.useRecordingsDestroyMutation();
  const meeting = useRecord(meetingsResource, recording.meetingId).data;
  const playback = usePlayer(recording.url);
  const [search, setSearch] = useState('');
  const paragraphs = useMemo(() => splitParagraphs(segments), [segments]);
  const items = useMemo(
    () => paragraphs.filter(({ text }) => includesText(text, search)),
    [paragraphs, search],
  );

  async function confirmDelete(): Promise<void> {
    const question = {
      title: t('scheduling.recording.deleteTitle'),
      message: t('common.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    if (await runConfirmed(question, () => deleteRecording({ id }).unwrap())) navigation.goBack();
  }

  const retry = {
    label: t('common.retry'),
    onPress: () => runAction(() => retryTranscript({ id }).unwrap()),
  };
  const title = t(`scheduling.statuses.${transcriptStatus}`);
  const emptyStates: Partial<Record<Recording['transcriptStatus'], EmptyStateProps>> = {
    processing: { icon: 'timer-sand', title, message: t('scheduling.recording.processing') },
    failed: {
      icon: 'alert-circle-outline',
      tone: 'error',
      title,
      message: error,
      action: { ...retry, isLoading: isRunning },
      children: ADMIN_ROLES.includes(role) && (
        <Button
          variant="text"
          label={t('scheduling.recording.setUpProvider')}
          onPress={() => navigation.navigate('ProviderForm', { kind: 'ai' })}
        />
      ),
    },
  };
  const hasText = paragraphs.length > 0;
  return (
    <Screen
      title={t('scheduling.recording.title')}
      subtitle={meeting?.title}
      actions={[
        { icon: 'delete-outline', label: t('scheduling.recording.delete'), onPress: confirmDelete },
      ]}
      headerContent={
        hasText && (
          <SearchField
            value={search}
            placeholder={t('scheduling.recording.search')}
            onChange={setSearch}
          />
        )
      }
      footer={<PlayerBar playback={playback} durationSeconds={recording.durationSeconds} />}
    >
      {hasText && transcriptStatus !== 'ready' && (
        <Notice
          isBanner
          tone={error ? 'error' : 'info'}
          message={error || title}
          action={error ? retry : undefined}
        />
      )}
      <PagedList
        list={{
          items,
          isLoading: false,
          error: undefined,
          isLoadingMore: false,
          loadMore: () => undefined,
          refresh: onRefresh,
        }}
        renderRow={(paragraph) => (
          <TranscriptParagraph paragraph={paragraph} search={search} onPlay={playback.playFrom} />
        )}
        empty={
          emptyStates[transcriptStatus] ?? {
            icon: 'volume-off',
            title: t('scheduling.recording.noSpeech'),
          }
        }
        onClearFilters={search !== '' && (() => setSearch(''))}
      />
    </Screen>
  );
}

export default function RecordingScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'Recording'>();
  const query = useCachedQuery(api.endpoints.recordingsRetrieve, { id });
  return (
    <QueryScreen
      skeleton={<SkeletonText paragraphCount={3} />}
      query={query}
      title={t('scheduling.recording.title')}
    >
      {(recording) => <RecordingDetail recording={recording} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
