import Big from 'big.js';
import { randomUUID } from 'expo-crypto';
import moment from 'moment';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { DocumentSummary } from '../../components/finance/DocumentSummary';
import { positiveAmountText } from '../../components/finance/lines';
import { useDocumentRequests } from '../../components/finance/useDocumentRequests';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useRouteParams } from '../../navigation/routes';
import { invoicesResource } from '../../resources/invoices';
import { api, type Invoice, usePaymentsCreateMutation } from '../../services/generated/api';
import { useAppDispatch } from '../../store/workspaceStore';
import { DATE_FORMAT } from '../../utils/dates';
import { getCurrencyDigits } from '../../utils/documentTotals';
import { formatDecimalInput, formatMoney, parseDecimalInput } from '../../utils/money';
import { createResolver, optionalText } from '../../utils/validation';

const METHODS = ['bank_transfer', 'card', 'cash', 'check', 'online', 'other'] as const;

const schema = v.object({
  amount: positiveAmountText,
  date: v.string(),
  method: v.picklist(METHODS),
  note: optionalText(500),
  reopensBalance: v.boolean(),
});

type PaymentValues = v.InferOutput<typeof schema>;

interface PaymentFormProps {
  invoice: Invoice;
  kind: 'payment' | 'refund';
  title: string;
}

function PaymentForm({ invoice, kind, title }: PaymentFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const { haptics } = useServices();
  const { assertSynced } = useDocumentRequests(invoice);
  const [createPayment] = usePaymentsCreateMutation();
  // A retry after a lost response reuses the id, so the payment is recorded once.
  const [id] = useState(randomUUID);
  const { currency } = invoice;
  const isRefund = kind === 'refund';
  const limit = isRefund
    ? Big(invoice.amountPaid).minus(invoice.amountRefunded).toFixed(getCurrencyDigits(currency))
    : invoice.balance;
  const defaultValues: PaymentValues = {
    amount: formatDecimalInput(limit),
    date: moment().format(DATE_FORMAT),
    method: 'bank_transfer',
    note: '',
    reopensBalance: false,
  };
  const form = useForm({ resolver: createResolver(schema), defaultValues });
  const bindField = (name: keyof PaymentValues) => ({
    control: form.control,
    name,
    label: t(`finance.fields.${name}`),
  });

  async function submitPayment(values: PaymentValues): Promise<void> {
    assertSynced();
    const amount = parseDecimalInput(values.amount) ?? '';
    await createPayment({
      paymentRequest: { ...values, id, invoiceId: invoice.id, kind, amount },
    }).unwrap();
    dispatch(api.util.invalidateTags(['invoices', 'finance']));
    haptics.playSuccess();
    showMessage(t(`finance.payment.recorded.${kind}`));
  }

  return (
    <FormScreen
      title={title}
      subtitle={invoice.number}
      form={form}
      submitLabel={title}
      onSubmit={submitPayment}
    >
      <DocumentSummary document={invoice} />
      {isRefund && <Notice message={t('finance.payment.refundNotice')} />}
      <Card variant="padded">
        <TextField
          {...bindField('amount')}
          kind="decimal"
          help={t(`finance.payment.amountHelp.${kind}`, { amount: formatMoney(limit, currency) })}
        />
        <DateField {...bindField('date')} />
        <SelectField
          {...bindField('method')}
          options={METHODS.map((value) => ({ value, label: t(`finance.methods.${value}`) }))}
        />
        <TextField {...bindField('note')} />
        {isRefund && (
          <SwitchField {...bindField('reopensBalance')} help={t('finance.payment.reopensHelp')} />
        )}
      </Card>
    </FormScreen>
  );
}

export default function PaymentFormScreen() {
  const { t } = useTranslation();
  const params = useRouteParams<'PaymentForm'>();
  const kind = params.kind === 'refund' ? 'refund' : 'payment';
  const title = t(kind === 'refund' ? 'finance.payment.recordRefund' : 'finance.payment.record');
  return (
    <RecordFormLoader resource={invoicesResource} id={params.id} title={title}>
      {(invoice) => invoice && <PaymentForm {...{ invoice, kind, title }} />}
    </RecordFormLoader>
  );
}
