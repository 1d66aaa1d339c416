import { useAppNavigation } from '../../navigation/routes';
import type { Deal } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { formatShortMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common/ListRow';
import { SyncStatus } from '../common/SyncStatus';
import { DealStatusPill } from './DealStatusPill';

function DealRow({ deal }: { deal: Deal }) {
  const navigation = useAppNavigation();
  const { value, currency, closeDate } = deal;
  const details = joinDetails(
    formatShortMoney(value, currency),
    deal.lostReason || (closeDate && formatDate(closeDate)),
  );
  return (
    <ListRow
      title={deal.title}
      subtitle={<SyncStatus recordId={deal.id}>{details}</SyncStatus>}
      trailing={<DealStatusPill deal={deal} />}
      onPress={() => navigation.navigate('Deal', { id: deal.id })}
    />
  );
}

export const renderDealRow = (deal: Deal) => <DealRow deal={deal} />;
