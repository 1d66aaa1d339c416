import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import type { Certificate } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

export function CertificateRow({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLearner = useWorkspace().role === 'learner';
  const { id, learnerName, courseTitle, createdAt, revokedAt } = certificate;
  return (
    <ListRow
      title={isLearner ? courseTitle : learnerName}
      titleLines={2}
      subtitle={joinDetails(formatDate(createdAt), isLearner ? undefined : courseTitle)}
      leading={<IconTile icon="certificate" tone={revokedAt ? 'neutral' : 'success'} />}
      trailing={revokedAt && <Pill tone="error" label={t('courses.revoked')} />}
      hasChevron={!revokedAt}
      onPress={() => navigation.navigate('Certificate', { id })}
    />
  );
}
