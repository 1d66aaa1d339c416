import { useTranslation } from 'react-i18next';

import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { Contract } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { CONTRACT_TONES, ContractStatusPill } from './ContractStatusPill';

interface ContractRowProps {
  contract: Contract;
  showsContact?: boolean;
}

export function ContractRow({ contract, showsContact }: ContractRowProps) {
  const { t } = useTranslation();
  const openContract = useOpenRecord()('contracts', contract.id);
  const { status, signedAt, createdAt } = contract;
  const dateText = signedAt
    ? t('portal.signedOn', { date: formatDate(signedAt) })
    : t('portal.sentOn', { date: formatDate(createdAt) });
  return (
    <ListRow
      title={contract.title}
      subtitle={
        showsContact
          ? joinDetails(contract.contactName, formatDate(signedAt ?? createdAt))
          : dateText
      }
      subtitleLines={2}
      leading={<IconTile icon="file-sign" tone={CONTRACT_TONES[status]} />}
      trailing={<ContractStatusPill status={status} />}
      onPress={openContract}
    />
  );
}
