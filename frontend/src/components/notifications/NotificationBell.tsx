import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation } from '../../navigation/routes';
import { api } from '../../services/generated/api';
import { CountBadge } from '../common/CountBadge';
import { IconButton } from '../common/IconButton';

export default function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useCachedQuery(api.endpoints.notificationsUnreadCountRetrieve, undefined).data
    ?.count;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={t('notifications.title')}
        color="onAppBar"
        onPress={() => navigation.navigate('Notifications')}
      />
      <CountBadge
        count={count}
        accessibilityLabel={t('inbox.unreadCount', { count })}
        style={styles.badge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { top: 6 },
});
