import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { STAFF_ROLE_NAMES } from '../../components/settings/options';
import { RoleField } from '../../components/settings/RoleField';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useMembersCreateMutation } from '../../services/generated/api';
import { createResolver, requiredEmail } from '../../utils/validation';

const schema = v.object({ email: requiredEmail, role: v.picklist(STAFF_ROLE_NAMES) });

type Values = v.InferOutput<typeof schema>;

export default function InviteMemberScreen() {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const [createMember] = useMembersCreateMutation();
  const form = useForm<Values>({
    resolver: createResolver(schema),
    defaultValues: { email: '', role: 'member' },
  });

  async function inviteMember(values: Values): Promise<void> {
    await createMember({ memberInvitationRequest: values }).unwrap();
    showMessage(t('settings.members.invitationSent'));
  }

  return (
    <FormScreen
      title={t('settings.members.inviteTitle')}
      submitLabel={t('settings.members.sendInvitation')}
      form={form}
      onSubmit={inviteMember}
    >
      <Card variant="padded">
        <TextField
          control={form.control}
          name="email"
          kind="email"
          autoFocus
          label={t('settings.members.email')}
          help={t('settings.members.emailHelp')}
        />
      </Card>
      <RoleField control={form.control} name="role" label={t('settings.members.role')} />
    </FormScreen>
  );
}
