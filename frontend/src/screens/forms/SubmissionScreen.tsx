import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonList } from '../../components/common/SkeletonList';
import { SkeletonText } from '../../components/common/SkeletonText';
import { Text } from '../../components/common/Text';
import { formatAnswer } from '../../components/forms/answers';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { api, type Submission, useSubmissionsDestroyMutation } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatDateTime } from '../../utils/dates';

interface SubmissionDetailProps {
  submission: Submission;
  onRefresh(): Promise<unknown>;
}

function SubmissionDetail({ submission, onRefresh }: SubmissionDetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const { runConfirmed } = useConfirmedAction();
  const [destroySubmission] = useSubmissionsDestroyMutation();
  const { id, contactId, contactName, pageTitle } = submission;

  async function deleteSubmission(): Promise<void> {
    const confirmation = {
      title: t('forms.deleteSubmissionTitle'),
      message: t('forms.deleteSubmissionMessage'),
      confirmLabel: t('common.delete'),
    };
    const sendRequest = () => destroySubmission({ id }).unwrap();
    if (await runConfirmed(confirmation, sendRequest, t('forms.submissionDeleted'))) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('forms.submission')}
      subtitle={formatDateTime(submission.createdAt)}
      actions={[{ icon: 'delete-outline', label: t('common.delete'), onPress: deleteSubmission }]}
      footer={
        contactId && contactName ? (
          <Button
            icon="reply"
            label={t('forms.reply')}
            style={layout.fill}
            onPress={() => navigation.navigate('NewMessage', { contactId })}
          />
        ) : undefined
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <Card>
          {contactId && contactName && (
            <ListRow
              title={contactName}
              subtitle={t('contacts.contact')}
              leading={<Avatar name={contactName} />}
              hasChevron
              onPress={() => navigation.navigate('Contact', { id: contactId })}
            />
          )}
          <ListRow
            title={submission.formName}
            subtitle={pageTitle ? t('forms.fromPage', { title: pageTitle }) : t('forms.form')}
            leading={<IconTile icon="form-select" tone="warning" />}
            hasChevron
            onPress={() => navigation.popTo('Form', { id: submission.formId })}
          />
        </Card>
        <Section title={t('forms.answers')}>
          <Card variant="padded">
            {submission.fields.map((field) => {
              const answer = formatAnswer(submission, field, t);
              return (
                <View key={field.key}>
                  <Text variant="secondary">{field.label}</Text>
                  <Text selectable color={answer ? 'text' : 'secondary'}>
                    {answer || t('forms.noAnswer')}
                  </Text>
                </View>
              );
            })}
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

export default function SubmissionScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'Submission'>();
  const query = useCachedQuery(api.endpoints.submissionsRetrieve, { id });
  return (
    <QueryScreen
      skeleton={
        <Skeleton>
          <SkeletonList rowCount={2} />
          <SkeletonText />
        </Skeleton>
      }
      query={query}
      title={t('forms.submission')}
    >
      {(submission) => <SubmissionDetail submission={submission} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
