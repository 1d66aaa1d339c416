import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ApiKeyRow } from '../../components/settings/ApiKeyRow';
import { useSessionState } from '../../contexts/SessionContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { hasRowsOrError, usePagedList } from '../../hooks/usePagedList';
import { useAppNavigation } from '../../navigation/routes';
import type { ApiKey } from '../../services/generated/api';

const renderKey = (apiKey: ApiKey) => <ApiKeyRow key={apiKey.id} apiKey={apiKey} />;

export default function ApiKeysScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const { serverUrl } = useSessionState();
  const list = usePagedList<ApiKey>('/api-keys', {});
  const createLabel = t('settings.apiKeys.create');
  const openForm = () => navigation.navigate('NewApiKey');
  return (
    <Screen
      title={t('settings.apiKeys.title')}
      actions={[
        {
          icon: 'book-open-variant-outline',
          label: t('settings.apiKeys.docs'),
          onPress: () => openUrl(`${serverUrl}/docs`),
        },
      ]}
      fab={
        hasRowsOrError(list) && {
          label: t('settings.apiKeys.key'),
          accessibilityLabel: createLabel,
          onPress: openForm,
        }
      }
    >
      <PagedList
        list={list}
        renderRow={renderKey}
        empty={{
          icon: 'key-outline',
          title: t('settings.apiKeys.empty'),
          message: t('settings.apiKeys.emptyMessage'),
          action: { icon: 'plus', label: createLabel, onPress: openForm },
        }}
      />
    </Screen>
  );
}
