import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { toApiError } from '../../services/apiError';
import {
  type ActionDefinition,
  type CommandPreview,
  useCommandsConfirmMutation,
} from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ActionReview } from './ActionReview';
import { type ActionDraft, applyErrors, createDraft, hasOpenChoice } from './drafts';

interface CommandReviewProps {
  preview: CommandPreview;
  definitions: ActionDefinition[];
  onFinish(): void;
}

function getTargetLabel({ options, params }: ActionDraft): string | undefined {
  return options.find(({ id }) => Object.values(params).includes(id))?.label;
}

export function CommandReview({ preview, definitions, onFinish }: CommandReviewProps) {
  const { t } = useTranslation();
  const { confirm, showMessage } = useFeedback();
  const getOpenHandler = useOpenRecord();
  const [confirmCommand, { isLoading }] = useCommandsConfirmMutation();
  const [drafts, setDrafts] = useState(() => preview.actions.map(createDraft));
  const [errorMessage, setErrorMessage] = useState<string>();
  const findDefinition = (type: string) => definitions.find((each) => each.type === type);
  const isDestructive = ({ type }: { type: string }) => findDefinition(type)?.isDestructive;

  async function confirmDeletions(): Promise<boolean> {
    for (const draft of drafts.filter(isDestructive)) {
      const name = getTargetLabel(draft);
      const isConfirmed = await confirm({
        title: name ? t('common.deleteTitle', { name }) : t('commands.deleteTitle'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
    }
    return true;
  }

  async function runActions(): Promise<void> {
    if (!(await confirmDeletions())) return;
    try {
      const actions = drafts.map(({ type, params }) => ({ type, params }));
      const { results } = await confirmCommand({
        id: preview.id,
        commandConfirmationRequest: { actions, confirmDelete: drafts.some(isDestructive) },
      }).unwrap();
      const result = results.filter((each) => each.id && !isDestructive(each)).pop();
      onFinish();
      showMessage(t(results.every(isDestructive) ? 'commands.deleted' : 'common.done'));
      if (result?.resource && result.id) getOpenHandler(result.resource, result.id)?.();
    } catch (cause) {
      const error = toApiError(cause);
      setErrorMessage(error.message);
      setDrafts((current) => applyErrors(current, error.fields));
    }
  }

  function changeDraft(index: number, draft: ActionDraft): void {
    setErrorMessage(undefined);
    setDrafts(drafts.map((each, eachIndex) => (eachIndex === index ? draft : each)));
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.content}>
        {preview.notice !== '' && <Notice tone="warning" message={preview.notice} />}
        {drafts.map((draft, index) => {
          const definition = findDefinition(draft.type);
          return (
            definition && (
              <ActionReview
                key={index}
                {...{ definition, draft }}
                onChange={(newDraft) => changeDraft(index, newDraft)}
              />
            )
          );
        })}
      </ScrollView>
      <Divider bold />
      <View style={styles.footer}>
        {errorMessage && <Notice tone="error" message={errorMessage} />}
        <View style={layout.columns}>
          <Button
            variant="outlined"
            label={t('common.cancel')}
            style={layout.fill}
            onPress={onFinish}
          />
          <Button
            label={t('commands.confirm', { count: drafts.length })}
            isLoading={isLoading}
            disabled={
              drafts.some(hasOpenChoice) || !drafts.every(({ type }) => findDefinition(type))
            }
            style={layout.fill}
            onPress={() => void runActions()}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
