import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useMembers } from '../../hooks/useMembers';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useAppNavigation } from '../../navigation/routes';
import type { BookingPage } from '../../services/generated/api';
import { formatMinutes } from '../../utils/meetingTimes';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { Pill } from '../common/Pill';
import { SyncStatus } from '../common/SyncStatus';

export function BookingPageRow({ page }: { page: BookingPage }) {
  const { id, title, enabled, publicUrl } = page;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const { shareLink, copyLink } = useLinkActions();
  const hostName = useMembers().getName(page.ownerId);
  const menu = useDisclosure();
  const shareLabel = t('scheduling.page.shareNamed', { title });
  return (
    <>
      <ListRow
        title={title}
        subtitle={
          <SyncStatus recordId={id}>
            {joinDetails(formatMinutes(page.durationMin), hostName)}
          </SyncStatus>
        }
        leading={<IconTile icon="calendar-cursor" tone={enabled ? 'info' : 'neutral'} />}
        trailing={!enabled && <Pill label={t('scheduling.page.off')} />}
        trailingControl={
          enabled &&
          publicUrl !== '' && (
            <IconButton icon="share-variant-outline" label={shareLabel} onPress={menu.open} />
          )
        }
        onPress={() => navigation.navigate('BookingPageForm', { id })}
      />
      <MenuSheet {...menu.props} title={title}>
        <MenuRow
          icon="share-variant-outline"
          title={t('scheduling.page.share')}
          onPress={() => shareLink(publicUrl)}
        />
        <MenuRow
          icon="content-copy"
          title={t('scheduling.page.copy')}
          onPress={() => copyLink(publicUrl)}
        />
        <MenuRow
          icon="open-in-new"
          title={t('scheduling.page.open')}
          onPress={() => openUrl(publicUrl)}
        />
      </MenuSheet>
    </>
  );
}
