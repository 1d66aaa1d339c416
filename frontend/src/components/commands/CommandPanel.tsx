import { useLinkTo } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { listContributions, screens } from '../../features/registry';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { toApiError } from '../../services/apiError';
import { api, useCommandsPreviewMutation } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { SkeletonList } from '../common/SkeletonList';
import { CommandAnswerView } from './CommandAnswerView';
import { CommandInput } from './CommandInput';
import { CommandList } from './CommandList';
import { CommandReview } from './CommandReview';

interface CommandPanelProps {
  initialText: string;
  onChangeText(text: string): void;
  /** Closes the sheet and clears the text. */
  onFinish(): void;
}

export function CommandPanel({ initialText, onChangeText, onFinish }: CommandPanelProps) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { role } = useWorkspace();
  const { showMessage } = useFeedback();
  const hints = useCachedQuery(api.endpoints.commandsHints, undefined).data;
  const catalog = useCachedQuery(api.endpoints.actionsList, undefined);
  const [requestPreview, { data: preview, error, isLoading, reset }] = useCommandsPreviewMutation();
  // Props cross the sheet's portal one render late, which would move the input's cursor.
  const [text, setText] = useState(initialText);
  const currentText = useRef(text);

  function changeText(newText: string): void {
    currentText.current = newText;
    setText(newText);
    reset();
    onChangeText(newText);
  }

  function openScreen(path: string): void {
    const destinations = [...screens, ...listContributions('tabs', role)];
    const isAllowed = destinations.some((each) => each.path === path && each.roles.includes(role));
    if (isAllowed) linkTo(`/${path}`);
    else showMessage(t('commands.screenUnavailable'));
  }

  async function submitText(newText: string): Promise<void> {
    if (newText.trim() === '') return;
    changeText(newText);
    Keyboard.dismiss();
    if (catalog.error) void catalog.refresh();
    const { data } = await requestPreview({ commandInputRequest: { text: newText } });
    const action = data?.actions[0];
    if (action?.type === 'open_screen' && currentText.current === newText) {
      onFinish();
      openScreen(String(action.params.screen));
    }
  }

  const needsReview =
    preview && !preview.answer && preview.actions.some(({ type }) => type !== 'open_screen');
  const failure = error ? toApiError(error) : needsReview ? catalog.error : undefined;
  const input = (
    <CommandInput
      value={text}
      hasPreview={preview !== undefined}
      onChange={changeText}
      onSubmit={() => void submitText(text)}
    />
  );

  function renderContent() {
    if (failure) {
      const retry = { label: t('common.retry'), onPress: () => void submitText(text) };
      return <Notice tone="error" message={failure.message} action={retry} />;
    }
    if (isLoading || needsReview) return <SkeletonList rowCount={3} />;
    if (preview?.answer) return <CommandAnswerView answer={preview.answer} onOpen={onFinish} />;
    if (preview?.actions.length === 0) {
      return (
        <>
          <EmptyState
            isCompact
            icon="help-circle-outline"
            tone="neutral"
            title={t('commands.unknownTitle')}
            message={t('commands.unknownMessage')}
          />
          <CommandList
            title={t('commands.suggestions')}
            icon="lightbulb-outline"
            texts={preview.suggestions}
            onSelect={submitText}
          />
        </>
      );
    }
    return (
      <>
        <CommandList
          title={t('commands.recent')}
          icon="history"
          texts={hints?.recent ?? []}
          onSelect={submitText}
        />
        <CommandList
          title={t('commands.examples')}
          icon="lightbulb-outline"
          texts={hints?.examples ?? []}
          onSelect={submitText}
        />
      </>
    );
  }

  return (
    <>
      {input}
      {needsReview && catalog.data ? (
        <CommandReview
          key={preview.id}
          preview={preview}
          definitions={catalog.data.results}
          onFinish={onFinish}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.content}>
          {preview?.notice ? <Notice tone="warning" message={preview.notice} /> : null}
          {renderContent()}
        </ScrollView>
      )}
    </>
  );
}
