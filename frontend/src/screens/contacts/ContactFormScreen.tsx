import { Columns } from '../../components/common/Columns';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { Section } from '../../components/common/Section';
import {
  getIdentityError,
  hasIdentity,
  identityEntries,
} from '../../components/contacts/contactSchema';
import { TagsField } from '../../components/contacts/TagsField';
import { CustomValuesSection } from '../../components/customFields/CustomValuesSection';
import { DuplicateWarning } from '../../components/duplicates/DuplicateWarning';
import { FormScreen } from '../../components/form/FormScreen';
import { MemberField } from '../../components/form/MemberField';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { TextListField } from '../../components/form/TextListField';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCustomFields } from '../../hooks/useCustomFields';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import type { Contact, CustomField } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { createCustomValuesSchema } from '../../utils/customValues';
import {
  createResolver,
  optionalEmail,
  optionalId,
  optionalPhone,
  optionalText,
} from '../../utils/validation';

// Parsing drops the record's other fields, so the whole record can be the default values.
const createSchema = (customFields: CustomField[]) =>
  v.pipe(
    v.object({
      ...identityEntries,
      jobTitle: optionalText(200),
      additionalEmails: v.array(optionalEmail),
      additionalPhones: v.array(optionalPhone),
      address: optionalText(500),
      website: optionalText(500),
      tags: v.array(v.string()),
      ownerId: optionalId,
      emailSubscribed: v.boolean(),
      smsSubscribed: v.boolean(),
      customValues: createCustomValuesSchema(customFields),
    }),
    v.forward(
      v.check((form) => hasIdentity(form), getIdentityError),
      ['firstName'],
    ),
  );

type ContactValues = v.InferOutput<ReturnType<typeof createSchema>>;

function ContactForm({ contact, title }: { contact?: Contact; title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useWorkspace();
  const saveContact = useSaveRecord(contactsResource, contact);
  const customFields = useCustomFields('contact').items;
  const form = useForm<ContactValues>({
    resolver: createResolver(createSchema(customFields)),
    defaultValues: { ...contactsResource.defaults, ownerId: user.id, ...contact },
  });
  const bindField = (name: Exclude<keyof ContactValues, 'customValues'>) => ({
    control: form.control,
    name,
    label: t(`contacts.fields.${name}`),
  });

  async function submitContact(values: ContactValues) {
    const id = await saveContact({
      ...values,
      additionalEmails: values.additionalEmails.filter(Boolean),
      additionalPhones: values.additionalPhones.filter(Boolean),
    });
    return contact ? undefined : () => navigation.replace('Contact', { id });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={submitContact}
      banner={!contact && <DuplicateWarning control={form.control} />}
    >
      <Card variant="padded">
        <Columns>
          <TextField
            {...bindField('firstName')}
            kind="name"
            autoFocus={!contact}
            style={layout.fill}
          />
          <TextField {...bindField('lastName')} kind="name" style={layout.fill} />
        </Columns>
        <TextField {...bindField('company')} kind="name" />
        <TextField {...bindField('jobTitle')} kind="name" />
      </Card>
      <Section title={t('contacts.reachSection')}>
        <Card variant="padded">
          <TextField {...bindField('phone')} kind="phone" />
          <TextListField
            {...bindField('additionalPhones')}
            kind="phone"
            addLabel={t('contacts.addPhone')}
          />
          <TextField {...bindField('email')} kind="email" />
          <TextListField
            {...bindField('additionalEmails')}
            kind="email"
            addLabel={t('contacts.addEmail')}
          />
          <TextField {...bindField('website')} kind="url" />
          <TextField {...bindField('address')} multiline />
        </Card>
      </Section>
      <CustomValuesSection control={form.control} name="customValues" fields={customFields} />
      <Section title={t('contacts.organizeSection')}>
        <Card variant="padded">
          <TagsField {...bindField('tags')} />
          <MemberField {...bindField('ownerId')} isClearable />
          <SwitchField {...bindField('emailSubscribed')} />
          <SwitchField {...bindField('smsSubscribed')} />
        </Card>
      </Section>
    </FormScreen>
  );
}

export default function ContactFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'ContactForm'>()?.id;
  const title = t(id ? 'contacts.edit' : 'contacts.new');
  return (
    <RecordFormLoader resource={contactsResource} id={id} title={title}>
      {(contact) => <ContactForm contact={contact} title={title} />}
    </RecordFormLoader>
  );
}
