import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import { ADMIN_ROLES } from '../../utils/roles';
import { EmptyState } from '../common/EmptyState';

export function MissingProvider({ onLeave }: { onLeave?(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = ADMIN_ROLES.includes(useWorkspace().role);

  function openProviderForm(): void {
    onLeave?.();
    navigation.navigate('ProviderForm', { kind: 'ai' });
  }

  return (
    <EmptyState
      isCompact
      icon="creation"
      title={t('assistant.noProvider')}
      message={t(isAdmin ? 'assistant.noProviderAdmin' : 'assistant.noProviderMember')}
      action={
        isAdmin ? { label: t('assistant.addProvider'), onPress: openProviderForm } : undefined
      }
    />
  );
}
