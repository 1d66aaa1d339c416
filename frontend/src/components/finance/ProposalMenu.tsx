import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import type { Disclosure } from '../../hooks/useDisclosure';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { proposalsResource } from '../../resources/proposals';
import { type Proposal, useProposalsPartialUpdateMutation } from '../../services/generated/api';
import type { Confirmation } from '../common/ConfirmDialog';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { PdfMenuRows } from './PdfMenuRows';
import { useDocumentRequests } from './useDocumentRequests';

export function ProposalMenu({ proposal, menu }: { proposal: Proposal; menu: Disclosure }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();
  const { runAction } = useOnlineAction();
  const { deleteRecord } = useRecordActions(proposalsResource);
  const { assertSynced, storeDocument } = useDocumentRequests(proposal);
  const [updateProposal] = useProposalsPartialUpdateMutation();
  const { id } = proposal;

  async function changeStatus(status: Proposal['status'], question?: Confirmation): Promise<void> {
    if (question && !(await confirm(question))) return;
    await runAction(async () => {
      assertSynced();
      storeDocument(await updateProposal({ id, patchedProposalRequest: { status } }).unwrap());
      if (status === 'draft') navigation.navigate('ProposalForm', { id });
    });
  }

  async function deleteProposal(): Promise<void> {
    if (await deleteRecord(proposal, t('finance.proposal.deleted'))) navigation.goBack();
  }

  const createQuestion = (name: 'revise' | 'markAccepted') => ({
    title: t(`finance.proposal.${name}Title`),
    message: t(`finance.proposal.${name}Message`),
    confirmLabel: t(`finance.proposal.${name}`),
  });
  const isOpen = proposal.status !== 'accepted';
  return (
    <MenuSheet {...menu.props} title={proposal.title}>
      <PdfMenuRows document={proposal} />
      {isOpen && proposal.status !== 'draft' && (
        <MenuRow
          icon="file-edit-outline"
          title={t('finance.proposal.revise')}
          onPress={() => void changeStatus('draft', createQuestion('revise'))}
        />
      )}
      {isOpen && (
        <MenuRow
          icon="check"
          title={t('finance.proposal.markAccepted')}
          onPress={() => void changeStatus('accepted', createQuestion('markAccepted'))}
        />
      )}
      {proposal.status === 'sent' && (
        <MenuRow
          icon="close"
          title={t('finance.proposal.markDeclined')}
          onPress={() => void changeStatus('declined')}
        />
      )}
      {isOpen && (
        <MenuRow
          icon="delete-outline"
          title={t('common.delete')}
          isDestructive
          onPress={deleteProposal}
        />
      )}
    </MenuSheet>
  );
}
