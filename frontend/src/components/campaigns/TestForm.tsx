import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { api, type Campaign } from '../../services/generated/api';
import { createResolver, requiredEmail, requiredText } from '../../utils/validation';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { TextField } from '../form/TextField';

export function TestForm({ campaign, onDone }: { campaign: Campaign; onDone(): void }) {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const { showMessage } = useFeedback();
  const [sendTest] = api.endpoints.campaignsTestCreate.useMutation();
  const isEmail = campaign.channel === 'email';
  const form = useForm({
    resolver: createResolver(v.object({ to: isEmail ? requiredEmail : requiredText(60) })),
    defaultValues: { to: isEmail ? user.email : '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);

  async function sendRequest(campaignTestRequest: { to: string }): Promise<void> {
    const { to } = await sendTest({ id: campaign.id, campaignTestRequest }).unwrap();
    showMessage(t('campaigns.test.done', { to }));
    onDone();
  }

  return (
    <>
      <TextField
        control={form.control}
        name="to"
        kind={isEmail ? 'email' : 'phone'}
        autoFocus={!isEmail}
        label={t(`campaigns.test.to.${campaign.channel}`)}
        help={t('campaigns.test.help')}
      />
      {errorMessage && !form.getFieldState('to').invalid && (
        <Notice tone="error" message={errorMessage} />
      )}
      <Button
        label={t('campaigns.test.submit')}
        isLoading={isSubmitting}
        onPress={() => submitForm(sendRequest)}
      />
    </>
  );
}
