import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import { Notice } from '../common/Notice';

/** Asks for a name while displayName is the server's default, the local part of the email. */
export default function NamePrompt() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { displayName, email } = useWorkspace().user;
  if (!email.startsWith(`${displayName}@`)) return null;
  return (
    <Notice
      icon="account-edit-outline"
      message={t('settings.profile.namePrompt', { name: displayName })}
      action={{
        label: t('settings.profile.addName'),
        onPress: () => navigation.navigate('Profile'),
      }}
    />
  );
}
