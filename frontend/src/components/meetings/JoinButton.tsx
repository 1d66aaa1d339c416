import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useRecordActions } from '../../hooks/useRecordActions';
import { meetingsResource } from '../../resources/meetings';
import type { Meeting } from '../../services/generated/api';
import { getWebUrl } from '../../utils/links';
import { AddressSheet } from '../calendar/AddressSheet';
import { Button, type ButtonProps } from '../common/Button';

interface JoinButtonProps extends Pick<ButtonProps, 'variant' | 'icon' | 'style'> {
  meeting: Meeting;
}

/** Opens the meeting's own link or its room. With neither, it asks for a link. */
export function JoinButton({ meeting, ...buttonProps }: JoinButtonProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { updateRecord } = useRecordActions(meetingsResource);
  const sheet = useDisclosure();
  const joinUrl = meeting.videoUrl || meeting.joinUrl;

  async function saveAndJoin({ url }: { url: string }): Promise<void> {
    const videoUrl = getWebUrl(url);
    if (await updateRecord(meeting, { videoUrl })) openUrl(videoUrl);
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={t('scheduling.meeting.join')}
        onPress={joinUrl ? () => openUrl(getWebUrl(joinUrl)) : sheet.open}
      />
      <AddressSheet
        {...sheet.props}
        title={t('scheduling.meeting.addLink')}
        message={t('scheduling.meeting.addLinkHelp')}
        label={t('scheduling.meeting.fields.videoUrl')}
        submitLabel={t('scheduling.meeting.saveAndJoin')}
        onSubmit={saveAndJoin}
      />
    </>
  );
}
