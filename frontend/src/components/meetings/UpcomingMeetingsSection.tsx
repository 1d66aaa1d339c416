import { useTranslation } from 'react-i18next';

import type { HomeSlotProps } from '../../features/types';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { HomeMeetingRow } from './HomeMeetingRow';
import { useHomeMeetings } from './useHomeMeetings';

/** The meetings that follow those in TodaySection. */
export default function UpcomingMeetingsSection(props: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { todayMeetings, laterMeetings } = useHomeMeetings(props);
  const openCalendar = () => navigation.navigate('Calendar');
  return (
    <Section
      title={t('scheduling.home.title')}
      action={{ label: t('scheduling.calendar.title'), onPress: openCalendar }}
    >
      <Card>
        {laterMeetings.map((meeting) => (
          <HomeMeetingRow key={meeting.id} meeting={meeting} />
        ))}
        {laterMeetings.length === 0 && (
          <ListRow
            title={t(
              todayMeetings.length > 0 ? 'scheduling.home.noneLater' : 'scheduling.home.empty',
            )}
            subtitle={t('scheduling.meeting.add')}
            leading={<IconTile icon="calendar-blank" />}
            trailing={<Icon name="plus" color="primary" />}
            onPress={() => navigation.navigate('MeetingForm')}
          />
        )}
      </Card>
    </Section>
  );
}
