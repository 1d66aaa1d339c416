import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useWorkflowDraftsCreateMutation, type WorkflowDraft } from '../../services/generated/api';
import { createResolver, requiredText } from '../../utils/validation';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { TextField } from '../form/TextField';

const schema = v.object({ text: requiredText(2000) });

/** Drafts a workflow through the AI provider. */
export function DescribeForm({ onDraft }: { onDraft(draft: WorkflowDraft): void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: createResolver(schema), defaultValues: { text: '' } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);
  const [createDraft] = useWorkflowDraftsCreateMutation();
  const requestDraft = async (workflowDescriptionRequest: { text: string }) =>
    onDraft(await createDraft({ workflowDescriptionRequest }).unwrap());
  return (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <TextField
        control={form.control}
        name="text"
        label={t('workflows.describe.label')}
        help={t('workflows.describe.help')}
        multiline
        autoFocus
      />
      <Button
        icon="creation"
        label={t('workflows.describe.submit')}
        isLoading={isSubmitting}
        onPress={() => submitForm(requestDraft)}
      />
    </>
  );
}
