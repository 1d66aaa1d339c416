import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import { Notice } from '../common/Notice';

/** Says when the user's account or their organization is about to be deleted. */
export function DeletionNotices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, organization, role } = useWorkspace();
  const action = {
    label: t('settings.deletion.review'),
    onPress: () => navigation.navigate('Deletion'),
  };
  return (
    <>
      {user.deletionDueAt && (
        <Notice
          tone="warning"
          message={t('settings.deletion.account.scheduled', {
            date: moment(user.deletionDueAt).format('LL'),
          })}
          action={action}
        />
      )}
      {organization.deletionDueAt && (
        <Notice
          tone="warning"
          message={t('settings.deletion.organization.scheduled', {
            name: organization.name,
            date: moment(organization.deletionDueAt).format('LL'),
          })}
          action={role === 'owner' ? action : undefined}
        />
      )}
    </>
  );
}
