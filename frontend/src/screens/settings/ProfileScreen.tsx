import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSession } from '../../contexts/SessionContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { createResolver, requiredText } from '../../utils/validation';

const schema = v.object({ displayName: requiredText(120) });

export default function ProfileScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { user } = useWorkspace();
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: { displayName: user.displayName },
  });
  return (
    <FormScreen title={t('settings.profile.title')} form={form} onSubmit={session.updateUser}>
      <Card variant="padded">
        <TextField
          control={form.control}
          name="displayName"
          kind="name"
          autoComplete="name"
          label={t('settings.profile.name')}
          help={t('settings.profile.nameHelp')}
        />
      </Card>
      <Card>
        <DetailRow icon="email-outline" label={t('settings.profile.email')} value={user.email} />
      </Card>
    </FormScreen>
  );
}
