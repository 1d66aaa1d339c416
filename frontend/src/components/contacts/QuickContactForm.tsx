import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { contactsResource } from '../../resources/contacts';
import { layout } from '../../styles/layout';
import type { ContactDraft } from '../../utils/contactMatches';
import { createResolver } from '../../utils/validation';
import { Button } from '../common/Button';
import { Columns } from '../common/Columns';
import { Notice } from '../common/Notice';
import type { CreationFormProps } from '../common/RecordSheet';
import { useContactMatches } from '../duplicates/useContactMatches';
import { TextField } from '../form/TextField';
import { identitySchema, parseSearchText } from './contactSchema';

/** Adds a contact inside a picker, so that the form under it keeps its values. */
export function QuickContactForm({ search, onSelectId, onCancel }: CreationFormProps) {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const saveContact = useSaveRecord(contactsResource);
  const defaultValues = parseSearchText(search);
  const form = useForm<ContactDraft>({ resolver: createResolver(identitySchema), defaultValues });
  const { control } = form;
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);
  const [match] = useContactMatches({ ...defaultValues, ...useWatch({ control }) });
  const bindField = (name: keyof ContactDraft) => ({
    control,
    name,
    label: t(`contacts.fields.${name}`),
  });

  async function submitContact(values: ContactDraft): Promise<void> {
    onSelectId(await saveContact({ ...values, ownerId: user.id }));
  }

  return (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Columns>
        <TextField {...bindField('firstName')} kind="name" autoFocus style={layout.fill} />
        <TextField {...bindField('lastName')} kind="name" style={layout.fill} />
      </Columns>
      <TextField {...bindField('email')} kind="email" />
      <TextField {...bindField('phone')} kind="phone" />
      <TextField {...bindField('company')} kind="name" />
      {match && !isSubmitting && (
        <Notice
          tone="warning"
          icon="account-alert-outline"
          message={t(`duplicates.warnings.${match.reason}`, { name: match.contact.displayName })}
          action={{ label: t('duplicates.choose'), onPress: () => onSelectId(match.contact.id) }}
        />
      )}
      <Columns>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          style={layout.fill}
          onPress={onCancel}
        />
        <Button
          label={t('contacts.add')}
          isLoading={isSubmitting}
          style={layout.fill}
          onPress={() => submitForm(submitContact)}
        />
      </Columns>
    </>
  );
}
