import moment from 'moment';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { ProposalTextDraft } from '../../components/assistant/ProposalTextDraft';
import { Card } from '../../components/common/Card';
import { ClientField } from '../../components/finance/ClientField';
import { createDealLines, linesSchema } from '../../components/finance/lines';
import { LinesField } from '../../components/finance/LinesField';
import { useDocumentExit } from '../../components/finance/useDocumentExit';
import { CurrencyField } from '../../components/form/CurrencyField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordField } from '../../components/form/RecordField';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { RichTextField } from '../../components/form/RichTextField';
import { TextField } from '../../components/form/TextField';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { dealsResource } from '../../resources/deals';
import { proposalsResource } from '../../resources/proposals';
import { createApiError } from '../../services/apiError';
import type { Proposal } from '../../services/generated/api';
import { DATE_FORMAT } from '../../utils/dates';
import { createResolver, optionalId, requiredId, requiredText } from '../../utils/validation';

const DEFAULT_VALID_DAY_COUNT = 30;

const schema = v.object({
  contactId: requiredId,
  dealId: optionalId,
  title: requiredText(200),
  body: v.string(),
  lines: linesSchema,
  currency: v.string(),
  validUntil: v.nullable(v.string()),
});

type ProposalValues = v.InferOutput<typeof schema>;

function useNewValues(): ProposalValues {
  const { organization } = useWorkspace();
  const params = useRouteParams<'ProposalForm'>();
  const deal = useRecord(dealsResource, params?.dealId).data;
  return {
    contactId: params?.contactId ?? null,
    dealId: params?.dealId ?? null,
    title: deal?.title ?? '',
    body: '',
    lines: createDealLines(deal),
    currency: deal?.currency ?? organization.currency,
    validUntil: moment().add(DEFAULT_VALID_DAY_COUNT, 'days').format(DATE_FORMAT),
  };
}

function ProposalForm({ proposal, title }: { proposal?: Proposal; title: string }) {
  const { t } = useTranslation();
  const saveProposal = useSaveRecord(proposalsResource, proposal);
  const getExit = useDocumentExit('Proposal', !proposal);
  const newValues = useNewValues();
  const form = useForm<ProposalValues>({
    resolver: createResolver(schema),
    defaultValues: proposal ?? newValues,
  });
  const { control } = form;
  const [contactId, dealId, currency, body] = useWatch({
    control,
    name: ['contactId', 'dealId', 'currency', 'body'],
  });
  const contact = useRecord(contactsResource, contactId).data;
  const deal = useRecord(dealsResource, dealId).data;
  const bindField = (name: keyof ProposalValues) => ({
    control,
    name,
    label: t(`finance.fields.${name}`),
  });

  async function submitProposal(values: ProposalValues, isSending = false) {
    if (isSending && !values.body && values.lines.length === 0) {
      const message = t('finance.proposal.contentRequired');
      throw { ...createApiError('validation_error', message), fields: { body: [message] } };
    }
    const preview = {
      ...(contact && { contactName: contact.displayName, contactCompany: contact.company }),
      dealTitle: dealId && (deal?.title ?? proposal?.dealTitle ?? null),
    };
    return getExit(
      await saveProposal({ ...values, contactId: values.contactId ?? '' }, preview),
      isSending,
    );
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('finance.send.review')}
      secondarySubmit={{ label: t('finance.saveDraft'), onSubmit: submitProposal }}
      onSubmit={(values) => submitProposal(values, true)}
    >
      <ClientField
        {...bindField('contactId')}
        fallbackName={proposal?.contactName}
        onChange={() => form.setValue('dealId', null)}
      />
      <Card variant="padded">
        <TextField {...bindField('title')} />
        <RichTextField {...bindField('body')} />
        <ProposalTextDraft
          hasText={body !== ''}
          getDetails={() => ({
            contactId,
            title: form.getValues('title'),
            items: form.getValues('lines').map((line) => line.desc),
          })}
          onAccept={(html) => form.setValue('body', html, { shouldDirty: true })}
        />
      </Card>
      <LinesField control={control} name="lines" currency={currency} />
      <Card variant="padded">
        <RecordField
          {...bindField('dealId')}
          resource={dealsResource}
          params={{ contactId: contactId ?? undefined }}
          fallbackText={proposal?.dealTitle}
          isClearable
        />
        <DateField {...bindField('validUntil')} isClearable />
        <CurrencyField {...bindField('currency')} />
      </Card>
    </FormScreen>
  );
}

export default function ProposalFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'ProposalForm'>()?.id;
  const title = t(id ? 'finance.proposal.edit' : 'finance.proposal.new');
  return (
    <RecordFormLoader resource={proposalsResource} id={id} title={title}>
      {(proposal) => <ProposalForm proposal={proposal} title={title} />}
    </RecordFormLoader>
  );
}
