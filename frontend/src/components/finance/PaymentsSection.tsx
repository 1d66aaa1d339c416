import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { usePagedList } from '../../hooks/usePagedList';
import { type Payment, usePaymentsDestroyMutation } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SectionError } from '../common/SectionError';

export function PaymentsSection({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();

  const { runConfirmed } = useConfirmedAction();
  const [destroyPayment] = usePaymentsDestroyMutation();
  const list = usePagedList<Payment>('/payments', { invoiceId, limit: 200 });

  async function removePayment({ id, kind }: Payment, amount: string): Promise<void> {
    const confirmation = {
      title: t(`finance.payment.removeTitles.${kind}`, { amount }),
      message: t('finance.payment.removeMessage'),
      confirmLabel: t('common.remove'),
    };
    await runConfirmed(
      confirmation,
      () => destroyPayment({ id }).unwrap(),
      t('finance.payment.removed'),
    );
  }

  function renderPayment(payment: Payment) {
    const isRefund = payment.kind === 'refund';
    const amount = formatMoney(payment.amount, payment.currency);
    const label = isRefund ? t('finance.payment.refundOf', { amount }) : amount;
    return (
      <ListRow
        key={payment.id}
        title={label}
        subtitle={joinDetails(
          formatDate(payment.date),
          t(`finance.methods.${payment.method}`),
          payment.note,
        )}
        subtitleLines={3}
        leading={
          <IconTile
            icon={isRefund ? 'cash-refund' : 'cash'}
            tone={isRefund ? 'warning' : 'success'}
          />
        }
        trailingControl={
          !payment.checkoutId && (
            <IconButton
              icon="delete-outline"
              label={t('common.removeItem', { label })}
              onPress={() => void removePayment(payment, amount)}
            />
          )
        }
      />
    );
  }

  if (list.items.length === 0) return <SectionError lists={[list]} />;
  return (
    <Section title={t('finance.payment.list')}>
      <Card>{list.items.map(renderPayment)}</Card>
    </Section>
  );
}
