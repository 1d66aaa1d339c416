import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** The state after the user has refused a device permission. */
export function PermissionDenied(props: Omit<EmptyStateProps, 'action'>) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const action = { label: t('common.openSettings'), onPress: () => void openSystemSettings() };
  return <EmptyState tone="warning" {...props} action={action} />;
}
