import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ClientMeeting } from '../../services/generated/api';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function ClientMeetingRow({ meeting }: { meeting: ClientMeeting }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { joinUrl } = meeting;
  return (
    <ListRow
      title={meeting.title}
      subtitle={joinDetails(formatDateTime(meeting.startAt), meeting.location)}
      subtitleLines={2}
      leading={<IconTile icon="calendar" tone="teal" />}
      trailingControl={
        joinUrl !== '' && (
          <IconButton
            icon="video-outline"
            label={t('portal.home.join')}
            onPress={() => openUrl(joinUrl)}
          />
        )
      }
    />
  );
}
