import { RadioIcon } from '../../components/common/RadioRow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { ContactSummaryRow } from '../../components/duplicates/ContactSummaryRow';
import { MergeEffects } from '../../components/duplicates/MergeEffects';

import { ValueChoice } from '../../components/duplicates/ValueChoice';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { toApiError } from '../../services/apiError';
import {
  type MergePreview,
  useContactsMergeCreateMutation,
  useContactsMergePreviewRetrieveQuery,
} from '../../services/generated/api';
import { recordsReceived } from '../../store/records';
import { useAppDispatch } from '../../store/workspaceStore';
import { layout } from '../../styles/layout';

interface MergeReviewProps {
  preview: MergePreview;
  isRefreshing: boolean;
  onChooseTarget(contactId: string): void;
}

function MergeReview({ preview, isRefreshing, onChooseTarget }: MergeReviewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [createMerge] = useContactsMergeCreateMutation();
  const { runConfirmed, isRunning } = useConfirmedAction();
  const [chosenIds, setChosenIds] = useState<Record<string, string>>({});
  const { targetContact: target, sourceContact: source, conflictingFields } = preview;
  // The rows keep their order when the user chooses the other target.
  const contacts = useRouteParams<'Merge'>().id === target.id ? [target, source] : [source, target];
  const guestNotices = preview.guests.map(({ email, role, keepsAccess }) => {
    const outcome = keepsAccess ? 'keeps' : 'loses';
    const area = role === 'learner' ? 'courses' : 'portal';
    const message = t(`duplicates.guests.${area}.${outcome}`, { email });
    return { message, keepsAccess };
  });

  async function sendMerge(): Promise<void> {
    const sourceFields = conflictingFields.filter((field) => chosenIds[field] === source.id);
    const mergeRequest = { sourceId: source.id, sourceFields };
    const survivor = await createMerge({ id: target.id, mergeRequest }).unwrap();
    const change = { records: [survivor], removedIds: [source.id], requestedAt: Date.now() };
    dispatch(recordsReceived({ name: 'contacts', ...change }));
  }

  async function confirmMerge(): Promise<void> {
    const warnings = guestNotices.filter((each) => !each.keepsAccess).map((each) => each.message);
    const question = {
      title: t('duplicates.question'),
      message: [...warnings, t('duplicates.questionMessage')].join('\n\n'),
      confirmLabel: t('duplicates.merge'),
      isDestructive: warnings.length > 0,
    };
    if (await runConfirmed(question, sendMerge, t('duplicates.merged'))) navigation.goBack();
  }

  return (
    <Screen
      title={t('duplicates.mergeTitle')}
      footer={
        <Button
          icon="call-merge"
          label={t('duplicates.mergeTitle')}
          isLoading={isRunning}
          disabled={isRefreshing}
          style={layout.fill}
          onPress={confirmMerge}
        />
      }
    >
      <ScrollContent>
        <Section title={t('duplicates.keepSection')}>
          <Card>
            {contacts.map((contact) => (
              <ContactSummaryRow
                key={contact.id}
                contact={contact}
                trailing={<RadioIcon isChecked={contact === target} />}
                isChecked={contact === target}
                onPress={() => onChooseTarget(contact.id)}
              />
            ))}
          </Card>
        </Section>
        {guestNotices.map(({ message, keepsAccess }) => (
          <Notice
            key={message}
            tone={keepsAccess ? 'info' : 'warning'}
            icon={keepsAccess ? 'account-check-outline' : 'lock-outline'}
            message={message}
          />
        ))}
        {conflictingFields.length > 0 && (
          <Section title={t('duplicates.valuesSection')}>
            <Card>
              {conflictingFields.map((field) => (
                <ValueChoice
                  key={field}
                  field={field}
                  contacts={contacts}
                  chosenId={chosenIds[field] ?? target.id}
                  onChoose={(id) => setChosenIds({ ...chosenIds, [field]: id })}
                />
              ))}
            </Card>
          </Section>
        )}
        <MergeEffects preview={preview} />
      </ScrollContent>
    </Screen>
  );
}

export default function MergeScreen() {
  const { t } = useTranslation();
  const { id, sourceId } = useRouteParams<'Merge'>();
  const [targetId, setTargetId] = useState(id);
  // A stored preview could omit a portal client who was invited since.
  const { data, error, isFetching, refetch } = useContactsMergePreviewRetrieveQuery(
    { id: targetId, sourceId: targetId === id ? sourceId : id },
    { refetchOnMountOrArgChange: true },
  );
  const query = {
    data: error ? undefined : data,
    error: error && toApiError(error),
    refresh: async () => refetch(),
  };
  return (
    <QueryScreen
      skeleton={<SkeletonSections rowCounts={[2, 4]} />}
      query={query}
      title={t('duplicates.mergeTitle')}
    >
      {(preview) => (
        <MergeReview preview={preview} isRefreshing={isFetching} onChooseTarget={setTargetId} />
      )}
    </QueryScreen>
  );
}
