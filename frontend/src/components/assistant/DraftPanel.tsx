import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { FieldMessage } from '../form/FieldMessage';
import { OutlinedInput } from '../form/OutlinedInput';
import { MissingProvider } from './MissingProvider';
import type { AiDraftState } from './useAiDraft';
import { useAiSettings } from './useAiSettings';

const MAX_REQUEST_LENGTH = 2000;

export interface DraftOptions<Draft> {
  /** The field in which the user says what to write. */
  requestField?: { label: string; help: string; isRequired?: boolean };
  acceptLabel?: string;
  renderDraft(draft: Draft): ReactNode;
  /** Shown below the draft, such as its suggested tasks. */
  renderFollowUp?(draft: Draft): ReactNode;
}

interface DraftPanelProps<Draft> extends DraftOptions<Draft> {
  state: AiDraftState<Draft>;
  onAccept(draft: Draft): void;
  onLeave(): void;
}

export function DraftPanel<Draft>(props: DraftPanelProps<Draft>) {
  const { state, requestField, acceptLabel, renderDraft, renderFollowUp, onAccept } = props;
  const { request, draft, error, isLoading } = state;
  const { t } = useTranslation();
  const borderColor = usePalette().chipOutline;
  const hasProvider = useAiSettings().data?.hasProvider !== false;
  if (!hasProvider || error?.code === 'provider_not_configured') {
    return <MissingProvider onLeave={props.onLeave} />;
  }
  const idleLabel = t(draft ? 'assistant.rewrite' : error ? 'common.retry' : 'assistant.write');
  return (
    <>
      {draft && (
        <View style={[styles.draft, { borderColor }]}>
          <View style={layout.row}>
            <Icon name="creation" color="primary" size={16} />
            <Text variant="secondary" style={layout.fill}>
              {t('assistant.reviewHint')}
            </Text>
          </View>
          {renderDraft(draft)}
        </View>
      )}
      {draft && renderFollowUp?.(draft)}
      {requestField && (
        <View>
          <OutlinedInput
            multiline={requestField.isRequired && !draft}
            label={requestField.label}
            // Props cross the sheet's portal one render late, so `value` would move the cursor.
            defaultValue={request}
            maxLength={MAX_REQUEST_LENGTH}
            onChangeText={state.setRequest}
          />
          <FieldMessage help={requestField.help} />
        </View>
      )}
      {error && <Notice tone="error" message={error.message} />}
      <View style={layout.row}>
        <Button
          variant={draft ? 'outlined' : 'filled'}
          label={isLoading ? t('assistant.writing') : idleLabel}
          isLoading={isLoading}
          disabled={requestField?.isRequired && request.trim() === ''}
          style={layout.fill}
          onPress={() => {
            Keyboard.dismiss();
            void state.generateDraft();
          }}
        />
        {draft && (
          <Button
            label={acceptLabel ?? t('assistant.accept')}
            disabled={isLoading}
            style={layout.fill}
            onPress={() => onAccept(draft)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  draft: { gap: spacing.sm, padding: spacing.md, borderWidth: 1, borderRadius: radius.field },
});
