import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import type { Site } from '../../services/generated/api';
import { ON_SITE_COLOR } from '../../styles/siteThemes';
import { radius } from '../../styles/tokens';
import { ListRow } from '../common/ListRow';
import { SyncStatus } from '../common/SyncStatus';
import { Text } from '../common/Text';
import { describeCounts } from './counts';
import { getSiteStatus, StatusPill } from './StatusPill';

export function SiteRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={site.name}
      subtitle={
        <SyncStatus recordId={site.id} lineCount={2}>
          {site.viewCount > 0
            ? describeCounts(site, t)
            : t('sites.pageCount', { count: site.pageCount })}
        </SyncStatus>
      }
      leading={
        <View aria-hidden style={[styles.monogram, { backgroundColor: site.color }]}>
          <Text variant="heading" allowFontScaling={false} style={styles.letter}>
            {Array.from(site.name)[0]?.toUpperCase()}
          </Text>
        </View>
      }
      trailing={<StatusPill status={getSiteStatus(site)} />}
      onPress={() => navigation.navigate('Site', { id: site.id })}
    />
  );
}

const styles = StyleSheet.create({
  monogram: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  letter: { color: ON_SITE_COLOR },
});
