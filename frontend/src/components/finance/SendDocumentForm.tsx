import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import type { SendDocumentRequest } from '../../services/generated/api';
import { ADMIN_ROLES } from '../../utils/roles';
import { formatPhone } from '../../utils/text';
import { createResolver, optionalText } from '../../utils/validation';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { MissingProviderNotice } from '../inbox/MissingProviderNotice';
import { DocumentLines } from './DocumentLines';
import { type FinanceDocument, isInvoice } from './documents';
import { DocumentSummary } from './DocumentSummary';
import { PaymentMethodNotice } from './PaymentMethodNotice';
import { useDocumentRequests } from './useDocumentRequests';

const schema = v.object({
  /** Null until the user chooses one. */
  channel: v.nullable(v.picklist(['email', 'sms', 'link'])),
  message: optionalText(1000),
});

interface SendDocumentFormProps {
  document: FinanceDocument;
  title: string;
  onSend(request: SendDocumentRequest): Promise<FinanceDocument>;
}

/** Reviews an invoice or a proposal, then sends it by email or SMS or shares its link. */
export function SendDocumentForm({ document, title, onSend }: SendDocumentFormProps) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const navigation = useAppNavigation();
  const { role } = useWorkspace();
  const { shareLink } = useLinkActions();
  const { assertSynced, storeDocument, markAsSent } = useDocumentRequests(document);
  const { email = '', phone = '' } = useRecord(contactsResource, document.contactId).data ?? {};
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: { channel: null, message: '' },
  });
  const defaultChannel = email ? 'email' : phone ? 'sms' : 'link';
  const channel = useWatch({ control: form.control, name: 'channel' }) ?? defaultChannel;
  const isDraft = document.status === 'draft';
  const options = [
    ['email', 'email-outline', email],
    ['sms', 'message-text-outline', formatPhone(phone)],
    ['link', 'link-variant', t('finance.send.linkHelp')],
  ] as const;

  const { contactId } = document;
  const editContact = contactId
    ? () => navigation.navigate('ContactForm', { id: contactId })
    : undefined;

  async function sendDocument({ message }: v.InferOutput<typeof schema>): Promise<void> {
    if (channel === 'link') return shareLink((isDraft ? await markAsSent() : document).publicUrl);
    assertSynced();
    storeDocument(await onSend({ channel, message }));
    showMessage(
      t('finance.send.sent', { address: channel === 'sms' ? formatPhone(phone) : email }),
    );
  }

  return (
    <FormScreen
      title={title}
      subtitle={isInvoice(document) ? document.number : undefined}
      form={form}
      submitLabel={t(`finance.send.submit.${channel}`)}
      onSubmit={sendDocument}
    >
      <DocumentSummary document={document} />
      {channel !== 'link' && (
        <MissingProviderNotice channel={channel} hint={t('finance.send.noProvider')} />
      )}
      {isInvoice(document) && ADMIN_ROLES.includes(role) && <PaymentMethodNotice />}
      <Section title={t('finance.send.channel')}>
        <Card>
          {options.map(([value, icon, address]) => (
            <ListRow
              key={value}
              icon={icon}
              title={t(`finance.send.channels.${value}`)}
              titleColor={address ? undefined : 'secondary'}
              subtitle={address || t('finance.send.noAddress')}
              isSelected={value === channel}
              onPress={address ? () => form.setValue('channel', value) : editContact}
              hasChevron={!address && editContact !== undefined}
            />
          ))}
        </Card>
      </Section>
      {channel !== 'link' && (
        <TextField
          control={form.control}
          name="message"
          label={t('finance.fields.message')}
          help={t(`finance.send.help.${channel}`)}
          multiline
        />
      )}
      {isDraft && isInvoice(document) && (
        <Notice icon="lock-outline" message={t('finance.send.freezes')} />
      )}
      <DocumentLines document={document} />
    </FormScreen>
  );
}
