import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { Columns } from '../../components/common/Columns';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { ClientField } from '../../components/finance/ClientField';
import {
  createInvoiceValues,
  draftInvoiceSchema,
  invoiceSchema,
  type InvoiceValues,
} from '../../components/finance/invoiceValues';
import { createDealLines } from '../../components/finance/lines';
import { LinesField } from '../../components/finance/LinesField';
import { ScheduleFields } from '../../components/finance/ScheduleFields';
import { useDocumentExit } from '../../components/finance/useDocumentExit';
import { CurrencyField } from '../../components/form/CurrencyField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { TextField } from '../../components/form/TextField';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { dealsResource } from '../../resources/deals';
import { invoicesResource } from '../../resources/invoices';
import { createApiError } from '../../services/apiError';
import { api, type FinanceSettings, type Invoice } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { createResolver } from '../../utils/validation';

interface InvoiceFormProps {
  invoice?: Invoice;
  settings?: FinanceSettings;
  title: string;
}

function InvoiceForm({ invoice, settings, title }: InvoiceFormProps) {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const params = useRouteParams<'InvoiceForm'>();
  const deal = useRecord(dealsResource, params?.dealId).data;
  const saveInvoice = useSaveRecord(invoicesResource, invoice);
  const getExit = useDocumentExit('Invoice', !invoice);
  const isDraft = !invoice || invoice.status === 'draft';
  const defaultValues: InvoiceValues = invoice ?? {
    ...createInvoiceValues(deal?.currency ?? organization.currency, settings),
    lines: createDealLines(deal),
    contactId: params?.contactId ?? null,
    dealId: params?.dealId ?? null,
  };
  const form = useForm({
    resolver: createResolver(isDraft ? draftInvoiceSchema : invoiceSchema),
    defaultValues,
  });
  const { control } = form;
  const [contactId, currency] = useWatch({ control, name: ['contactId', 'currency'] });
  const contact = useRecord(contactsResource, isDraft ? contactId : null).data;
  const bindField = (name: keyof InvoiceValues) => ({
    control,
    name,
    label: t(`finance.fields.${name}`),
  });

  async function submitInvoice(values: InvoiceValues, isSending = false) {
    if (isSending && values.lines.length === 0) {
      const message = t('finance.lines.required');
      throw { ...createApiError('validation_error', message), fields: { lines: [message] } };
    }
    // The server fills these in on a new invoice: the client's last tax id, and the default terms.
    const omissions = !invoice && {
      clientTaxId: values.clientTaxId || undefined,
      terms: settings ? values.terms : values.terms || undefined,
    };
    const preview = contact && {
      contactName: contact.displayName,
      contactCompany: contact.company,
    };
    return getExit(await saveInvoice({ ...values, ...omissions }, preview), isSending);
  }

  if (!isDraft) {
    return (
      <FormScreen title={title} subtitle={invoice.number} form={form} onSubmit={submitInvoice}>
        <Notice icon="lock-outline" message={t('finance.invoice.frozen')} />
        <Card variant="padded">
          <DateField {...bindField('dueDate')} />
        </Card>
        <ScheduleFields control={control} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={title}
      subtitle={invoice?.number}
      form={form}
      submitLabel={t('finance.send.review')}
      secondarySubmit={{ label: t('finance.saveDraft'), onSubmit: submitInvoice }}
      onSubmit={(values) => submitInvoice(values, true)}
    >
      <ClientField
        {...bindField('contactId')}
        fallbackName={invoice?.contactName}
        onChange={() => form.setValue('dealId', null)}
      />
      <Columns>
        <DateField {...bindField('issueDate')} style={layout.fill} />
        <DateField {...bindField('dueDate')} style={layout.fill} />
      </Columns>
      <LinesField control={control} name="lines" currency={currency} />
      <Card variant="padded">
        <TextField {...bindField('notes')} multiline />
        <TextField {...bindField('terms')} multiline />
        <TextField {...bindField('clientTaxId')} autoCapitalize="characters" autoCorrect={false} />
        <CurrencyField {...bindField('currency')} />
      </Card>
      <ScheduleFields control={control} />
    </FormScreen>
  );
}

export default function InvoiceFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'InvoiceForm'>()?.id;
  const title = t(id ? 'finance.invoice.edit' : 'finance.invoice.new');
  const query = useCachedQuery(api.endpoints.financeSettingsRetrieve, undefined);
  // The settings only supply defaults, so the form opens without them when they cannot load.
  const isReady = Boolean(id || query.data || query.error) || undefined;
  return (
    <QueryScreen isForm query={{ ...query, data: isReady }} title={title}>
      {() => (
        <RecordFormLoader resource={invoicesResource} id={id} title={title}>
          {(invoice) => <InvoiceForm invoice={invoice} settings={query.data} title={title} />}
        </RecordFormLoader>
      )}
    </QueryScreen>
  );
}
