import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ClientProposal } from '../../services/generated/api';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

const TONES = {
  draft: 'neutral',
  sent: 'violet',
  accepted: 'success',
  declined: 'neutral',
  expired: 'neutral',
} as const;

export function isAwaitingAnswer({ status, isExpired }: ClientProposal): boolean {
  return status === 'sent' && !isExpired;
}

export function ClientProposalRow({ proposal }: { proposal: ClientProposal }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const status = proposal.status === 'sent' && proposal.isExpired ? 'expired' : proposal.status;
  const label = status === 'sent' ? t('portal.home.toReview') : t(`finance.statuses.${status}`);
  return (
    <ListRow
      title={proposal.title}
      subtitle={joinDetails(
        t('portal.home.proposal'),
        formatMoney(proposal.total, proposal.currency),
      )}
      leading={<IconTile icon="handshake" tone={TONES[status]} />}
      trailing={<Pill label={label} tone={TONES[status]} />}
      onPress={() => openUrl(proposal.publicUrl)}
    />
  );
}
