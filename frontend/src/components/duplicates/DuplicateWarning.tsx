import { useFormState, useWatch, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { ContactDraft } from '../../utils/contactMatches';
import { Notice } from '../common/Notice';
import { useContactMatches } from './useContactMatches';

interface DuplicateWarningProps<Values extends FieldValues> {
  control: Control<Values>;
}

/** Names the existing contact that a new contact's form describes. Saving stays possible. */
export function DuplicateWarning<Values extends ContactDraft>({
  control,
}: DuplicateWarningProps<Values>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const {
    firstName = '',
    lastName = '',
    company = '',
    email = '',
    phone = '',
  } = useWatch({
    control,
  }) as Partial<ContactDraft>;
  const [match] = useContactMatches({ firstName, lastName, company, email, phone });
  // Once the form is saving, the contact that it creates would match itself.
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  if (!match || isSubmitting || isSubmitSuccessful) return null;
  const { contact, reason } = match;
  return (
    <Notice
      isBanner
      tone="warning"
      icon="account-alert-outline"
      message={t(`duplicates.warnings.${reason}`, { name: contact.displayName })}
      action={{
        label: t('duplicates.open'),
        onPress: () => navigation.navigate('Contact', { id: contact.id }),
      }}
    />
  );
}
