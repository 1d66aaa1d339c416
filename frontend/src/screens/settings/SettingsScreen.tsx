import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { DeletionNotices } from '../../components/settings/DeletionNotices';
import { OrganizationSection } from '../../components/settings/OrganizationSection';
import { PreferencesSection } from '../../components/settings/PreferencesSection';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import { ADMIN_ROLES, STAFF_ROLES, TEAM_ROLES } from '../../utils/roles';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, role } = useWorkspace();
  const isAdmin = ADMIN_ROLES.includes(role);
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <DeletionNotices />
        <Card>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            leading={<Avatar name={user.displayName} size={48} />}
            hasChevron
            onPress={() => navigation.navigate('Profile')}
          />
        </Card>
        <PreferencesSection />
        {STAFF_ROLES.includes(role) && <OrganizationSection />}
        <Section title={t('settings.dataSection')}>
          <Card>
            {TEAM_ROLES.includes(role) && (
              <SettingsRow
                icon="account-arrow-down"
                tone="teal"
                title={t('imports.title')}
                onPress={() => navigation.navigate('ImportSource')}
              />
            )}
            {TEAM_ROLES.includes(role) && (
              <SettingsRow
                icon="tray-arrow-down"
                tone="teal"
                title={t('imports.deals.title')}
                onPress={() => navigation.navigate('DealImportSource')}
              />
            )}
            {isAdmin && (
              <SettingsRow
                icon="tray-arrow-up"
                tone="teal"
                title={t('settings.export.title')}
                onPress={() => navigation.navigate('Export')}
              />
            )}
            {isAdmin && (
              <SettingsRow
                icon="key"
                tone="teal"
                title={t('settings.apiKeys.title')}
                onPress={() => navigation.navigate('ApiKeys')}
              />
            )}
            {isAdmin && (
              <SettingsRow
                icon="webhook"
                tone="teal"
                title={t('webhooks.title')}
                onPress={() => navigation.navigate('Webhooks')}
              />
            )}
            {isAdmin && (
              <SettingsRow
                icon="history"
                tone="teal"
                title={t('settings.audit.title')}
                onPress={() => navigation.navigate('AuditLog')}
              />
            )}
            <SettingsRow
              icon="delete"
              tone="error"
              title={t('settings.deletion.title')}
              onPress={() => navigation.navigate('Deletion')}
            />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
