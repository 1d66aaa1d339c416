import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppNavigation } from '../../navigation/routes';
import { api } from '../../services/generated/api';
import { useAppSelector } from '../../store/workspaceStore';
import { ADMIN_ROLES } from '../../utils/roles';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';
import { SettingsRow } from './SettingsRow';
import { StorageRow } from './StorageRow';

export function OrganizationSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { organization, role, subscription } = useWorkspace();
  const status = useAppSelector((state) => state.connection.subscriptionStatus);
  const { runAction } = useOnlineAction();
  const isAdmin = ADMIN_ROLES.includes(role);
  const providers = useCachedQuery(api.endpoints.providersList, isAdmin ? {} : skipToken);
  const hasRefusedKey = providers.data?.results.some((each) => each.status === 'refused');
  return (
    <Section title={organization.name}>
      <Card>
        {isAdmin && (
          <SettingsRow
            icon="domain"
            tone="violet"
            title={t('settings.organization.title')}
            onPress={() => navigation.navigate('Organization')}
          />
        )}
        <SettingsRow
          icon="account-group"
          tone="violet"
          title={t('settings.members.title')}
          onPress={() => navigation.navigate('Members')}
        />
        {isAdmin && (
          <SettingsRow
            icon="form-textbox"
            tone="violet"
            title={t('customFields.title')}
            subtitle={t('customFields.subtitle')}
            onPress={() => navigation.navigate('CustomFields')}
          />
        )}
        {isAdmin && (
          <SettingsRow
            icon="power-plug"
            tone="violet"
            title={t('settings.providers')}
            subtitle={t('settings.providersHelp')}
            trailing={
              hasRefusedKey && <Pill tone="error" label={t('providers.statuses.refused')} />
            }
            onPress={() => navigation.navigate('Providers')}
          />
        )}
        {isAdmin && (
          <SettingsRow
            icon="creation"
            tone="violet"
            title={t('assistant.settings.title')}
            subtitle={t('assistant.settings.subtitle')}
            onPress={() => navigation.navigate('AiSettings')}
          />
        )}
        {isAdmin && <StorageRow />}
        <SettingsRow
          icon="credit-card"
          tone="violet"
          title={t('settings.subscription')}
          subtitle={t(`settings.hosting.${organization.hosting}`)}
          trailing={
            <Pill
              label={t(`settings.subscriptionStatuses.${status}`)}
              tone={status === 'active' ? 'success' : 'warning'}
            />
          }
          onPress={() => void runAction(() => subscription.openManage())}
        />
      </Card>
    </Section>
  );
}
