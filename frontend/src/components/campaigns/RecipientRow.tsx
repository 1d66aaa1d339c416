import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { StatName } from '../../resources/campaigns';
import type { CampaignRecipient } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import { formatPhone, joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

const TONES: Record<StatName, Tone> = {
  pending: 'neutral',
  sent: 'info',
  delivered: 'info',
  opened: 'teal',
  clicked: 'success',
  bounced: 'error',
  unsubscribed: 'warning',
  failed: 'error',
  unknown: 'warning',
  skipped: 'neutral',
};

/** The furthest step that the recipient has reached. */
function getOutcome({ status, openedAt, clickedAt, unsubscribedAt }: CampaignRecipient): StatName {
  if (unsubscribedAt) return 'unsubscribed';
  if (clickedAt) return 'clicked';
  if (openedAt) return 'opened';
  return status === 'claimed' ? 'pending' : status;
}

function RecipientRow({ recipient }: { recipient: CampaignRecipient }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { contactId, contactName, address, reasonMessage, providerDetail } = recipient;
  const outcome = getOutcome(recipient);
  return (
    <ListRow
      title={contactName}
      subtitle={joinDetails(formatPhone(address), reasonMessage, providerDetail)}
      subtitleLines={reasonMessage ? 4 : 1}
      leading={<Avatar name={contactName} />}
      trailing={<Pill tone={TONES[outcome]} label={t(`campaigns.outcomes.${outcome}`)} />}
      onPress={() => navigation.navigate('Contact', { id: contactId })}
    />
  );
}

export const renderRecipientRow = (recipient: CampaignRecipient) => (
  <RecipientRow recipient={recipient} />
);
