import { useTranslation } from 'react-i18next';

import { FeedSection } from '../../components/calendar/FeedSection';
import { LinkedCalendarsSection } from '../../components/calendar/LinkedCalendarsSection';
import { VideoServerSection } from '../../components/calendar/VideoServerSection';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../services/generated/api';

export default function CalendarSettingsScreen() {
  const { t } = useTranslation();
  const videoServer = useCachedQuery(api.endpoints.videoServerRetrieve, undefined);
  const title = t('scheduling.settings.title');
  return (
    <QueryScreen
      skeleton={<SkeletonSections rowCounts={[2, 2, 1]} />}
      query={videoServer}
      title={title}
    >
      {({ url }) => (
        <Screen title={title}>
          <ScrollContent>
            <LinkedCalendarsSection />
            <FeedSection />
            <VideoServerSection url={url} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
