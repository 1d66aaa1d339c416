import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { DocumentLines } from '../../components/finance/DocumentLines';
import { DocumentLinks } from '../../components/finance/DocumentLinks';
import { DocumentSummary } from '../../components/finance/DocumentSummary';
import { ProposalMenu } from '../../components/finance/ProposalMenu';
import { useDocumentRequests } from '../../components/finance/useDocumentRequests';
import { RichText } from '../../components/richText/RichText';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { proposalsResource } from '../../resources/proposals';
import { type Proposal, useProposalsConvertCreateMutation } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

function ResponseNotice({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { status, respondedAt, signedName, declineReason } = proposal;
  if (!respondedAt) return null;
  const time = formatDateTime(respondedAt);
  if (status === 'declined') {
    return (
      <Notice
        tone="warning"
        message={joinDetails(t('finance.statuses.declined'), time, declineReason)}
      />
    );
  }
  const response = signedName
    ? t('finance.proposal.acceptedBy', { name: signedName })
    : t('finance.statuses.accepted');
  return (
    <Notice tone="success" icon="check-decagram-outline" message={joinDetails(response, time)} />
  );
}

function ProposalDetail({
  proposal,
  onRefresh,
}: {
  proposal: Proposal;
  onRefresh(): Promise<unknown>;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const { isRunning, runAction } = useOnlineAction();
  const { storeDocument } = useDocumentRequests(proposal);
  const [convertProposal] = useProposalsConvertCreateMutation();
  const { id, status } = proposal;
  const winsDeal = proposal.dealStatus !== null && proposal.dealStatus !== 'won';

  async function openInvoice(): Promise<void> {
    const invoice = await convertProposal({
      id,
      convertProposalRequest: { winDeal: winsDeal },
    }).unwrap();
    storeDocument(invoice);
    navigation.navigate('Invoice', { id: invoice.id });
  }

  function renderFooter() {
    if (status !== 'accepted') {
      return (
        <Button
          variant={status === 'draft' ? 'filled' : 'outlined'}
          label={t(status === 'draft' ? 'finance.send.review' : 'finance.send.again')}
          style={layout.fill}
          onPress={() => navigation.navigate('SendProposal', { id })}
        />
      );
    }
    return (
      !proposal.invoiceId && (
        <Button
          icon={winsDeal ? 'trophy-outline' : 'receipt-text-outline'}
          label={t(winsDeal ? 'finance.proposal.winAndInvoice' : 'finance.proposal.createInvoice')}
          isLoading={isRunning}
          style={layout.fill}
          onPress={() => void runAction(openInvoice)}
        />
      )
    );
  }

  return (
    <Screen
      title={t('finance.proposal.name')}
      actions={[
        status === 'draft' && {
          icon: 'pencil-outline',
          label: t('finance.proposal.edit'),
          onPress: () => navigation.navigate('ProposalForm', { id }),
        },
        { icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open },
      ]}
      footer={renderFooter()}
    >
      <ScrollContent onRefresh={onRefresh}>
        <DocumentSummary document={proposal} />
        <ResponseNotice proposal={proposal} />
        <DocumentLinks document={proposal} />
        {proposal.body !== '' && (
          <Card variant="padded">
            <RichText html={proposal.body} />
          </Card>
        )}
        <DocumentLines document={proposal} />
      </ScrollContent>
      <ProposalMenu proposal={proposal} menu={menu} />
    </Screen>
  );
}

export default function ProposalScreen() {
  const { t } = useTranslation();
  const query = useRecord(proposalsResource, useRouteParams<'Proposal'>().id);
  return (
    <QueryScreen query={query} title={t('finance.proposal.name')}>
      {(proposal) => <ProposalDetail proposal={proposal} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
