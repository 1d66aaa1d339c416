import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import { ADMIN_ROLES } from '../../utils/roles';
import { Notice } from '../common/Notice';

/** An admin gets a link to the AI provider's form. */
export function NoTranscriptNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = ADMIN_ROLES.includes(useWorkspace().role);
  const openProviderForm = () => navigation.navigate('ProviderForm', { kind: 'ai' });
  return (
    <Notice
      isBanner
      tone="warning"
      message={t('scheduling.recorder.noTranscript')}
      action={isAdmin ? { label: t('finance.send.setUp'), onPress: openProviderForm } : undefined}
    />
  );
}
