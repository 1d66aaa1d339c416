import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { LinkRow } from '../../components/common/LinkRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonList } from '../../components/common/SkeletonList';
import { SkeletonText } from '../../components/common/SkeletonText';
import { CertificateCard } from '../../components/courses/CertificateCard';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDocumentDownload } from '../../hooks/useDocumentDownload';
import { useRouteParams } from '../../navigation/routes';
import { api, type Certificate } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatDate } from '../../utils/dates';

interface CertificateDetailProps {
  certificate: Certificate;
  canRevoke: boolean;
  onRefresh(): Promise<unknown>;
}

function CertificateDetail({ certificate, canRevoke, onRefresh }: CertificateDetailProps) {
  const { t } = useTranslation();

  const { isRunning, runAction, runConfirmed } = useConfirmedAction();
  const download = useDocumentDownload();
  const [createRevocation] = api.endpoints.certificatesRevokeCreate.useMutation();
  const { id, code, revokedAt } = certificate;
  const pdf = { url: `/certificate/${code}/pdf`, name: `${t('courses.certificate')} ${code}.pdf` };

  async function revokeCertificate(): Promise<void> {
    const confirmation = {
      title: t('courses.revokeTitle'),
      message: t('courses.revokeMessage'),
      confirmLabel: t('courses.revoke'),
    };
    await runConfirmed(
      confirmation,
      () => createRevocation({ id }).unwrap(),
      t('courses.certificateRevoked'),
    );
  }

  const footer = (
    <>
      {canRevoke && (
        <Button
          variant="outlined"
          tone="error"
          label={t('courses.revoke')}
          style={layout.fill}
          onPress={revokeCertificate}
        />
      )}
      <Button
        icon="share-variant-outline"
        label={t('courses.sharePdf')}
        isLoading={isRunning}
        style={layout.fill}
        onPress={() => void runAction(() => download(pdf))}
      />
    </>
  );
  return (
    <Screen title={t('courses.certificate')} footer={revokedAt ? undefined : footer}>
      <ScrollContent onRefresh={onRefresh}>
        {revokedAt && (
          <Notice tone="error" message={t('courses.revokedOn', { date: formatDate(revokedAt) })} />
        )}
        <CertificateCard certificate={certificate} />
        <Card>
          <LinkRow title={t('courses.verificationPage')} url={certificate.publicUrl} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

export default function CertificateScreen() {
  const { t } = useTranslation();
  const isLearner = useWorkspace().role === 'learner';
  const { learningCertificatesRetrieve, certificatesRetrieve } = api.endpoints;
  const query = useCachedQuery(isLearner ? learningCertificatesRetrieve : certificatesRetrieve, {
    id: useRouteParams<'Certificate'>().id,
  });
  return (
    <QueryScreen
      skeleton={
        <Skeleton>
          <SkeletonText />
          <SkeletonList rowCount={1} />
        </Skeleton>
      }
      query={query}
      title={t('courses.certificate')}
    >
      {(certificate) => (
        <CertificateDetail
          certificate={certificate}
          canRevoke={!isLearner}
          onRefresh={query.refresh}
        />
      )}
    </QueryScreen>
  );
}
