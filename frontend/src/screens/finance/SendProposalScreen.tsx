import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { SendDocumentForm } from '../../components/finance/SendDocumentForm';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../navigation/routes';
import { proposalsResource } from '../../resources/proposals';
import { useProposalsSendCreateMutation } from '../../services/generated/api';

export default function SendProposalScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'SendProposal'>();
  const [sendProposal] = useProposalsSendCreateMutation();
  const title = t('finance.proposal.send');
  return (
    <QueryScreen query={useRecord(proposalsResource, id)} title={title}>
      {(proposal) => (
        <SendDocumentForm
          document={proposal}
          title={title}
          onSend={(sendDocumentRequest) => sendProposal({ id, sendDocumentRequest }).unwrap()}
        />
      )}
    </QueryScreen>
  );
}
