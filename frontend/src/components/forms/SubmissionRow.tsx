import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { Submission } from '../../services/generated/api';
import { formatTimestamp } from '../../utils/dates';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { summarizeAnswers } from './answers';

export function SubmissionRow({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = submission.contactName ?? t('forms.anonymous');
  return (
    <ListRow
      title={name}
      subtitle={summarizeAnswers(submission, t)}
      leading={<Avatar name={name} />}
      trailing={<Text variant="secondary">{formatTimestamp(submission.createdAt)}</Text>}
      onPress={() => navigation.navigate('Submission', { id: submission.id })}
    />
  );
}
