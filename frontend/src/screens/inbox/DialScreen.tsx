import { QueryScreen } from '../../components/common/QueryScreen';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { SkeletonForm } from '../../components/common/SkeletonForm';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { type Contact, api } from '../../services/generated/api';
import { createResolver, requiredText } from '../../utils/validation';

const schema = v.object({ memberPhone: requiredText(60) });

function DialForm({ contact: { id: contactId, displayName: name } }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();

  const [dial] = api.useCallsDialCreateMutation();
  const storageKey = `${useWorkspace().storagePrefix}member-phone`;
  const form = useForm({ resolver: createResolver(schema), defaultValues: { memberPhone: '' } });

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then(
      (memberPhone) => memberPhone && form.reset({ memberPhone }),
    );
  }, [form, storageKey]);

  return (
    <FormScreen
      title={t('inbox.calls.callName', { name })}
      form={form}
      submitLabel={t('inbox.calls.ringMe')}
      onSubmit={async ({ memberPhone }) => {
        await dial({ dialRequest: { contactId, memberPhone } }).unwrap();
        await AsyncStorage.setItem(storageKey, memberPhone);
        showMessage(t('inbox.calls.ringing'));
        return () => navigation.replace('CallForm', { contactId });
      }}
    >
      <Card variant="padded">
        <TextField
          control={form.control}
          name="memberPhone"
          kind="phone"
          autoComplete="tel"
          label={t('inbox.calls.yourNumber')}
          help={t('inbox.calls.yourNumberHelp', { name })}
        />
      </Card>
    </FormScreen>
  );
}

export default function DialScreen() {
  const { t } = useTranslation();
  const query = useRecord(contactsResource, useRouteParams<'Dial'>().contactId);
  return (
    <QueryScreen
      skeleton={<SkeletonForm fieldCounts={[1]} />}
      query={query}
      title={t('contacts.call')}
    >
      {(contact) => <DialForm contact={contact} />}
    </QueryScreen>
  );
}
