import { useTranslation } from 'react-i18next';

import { RecordListScreen } from '../../components/common/RecordListScreen';
import { SiteRow } from '../../components/sites/SiteRow';
import { useAppNavigation } from '../../navigation/routes';
import { sitesResource } from '../../resources/sites';
import type { Site } from '../../services/generated/api';

const renderRow = (site: Site) => <SiteRow site={site} />;

export default function SitesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RecordListScreen
      resource={sitesResource}
      title={t('sites.title')}
      fab={{
        label: t('sites.site'),
        accessibilityLabel: t('sites.add'),
        onPress: () => navigation.navigate('NewSite'),
      }}
      empty={{ icon: 'web', title: t('sites.emptyTitle'), message: t('sites.emptyMessage') }}
      renderRow={renderRow}
    />
  );
}
