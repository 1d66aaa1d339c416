import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api, type Campaign } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { SmsCounter } from '../common/SmsCounter';
import { Text } from '../common/Text';
import { labelMergeFields } from '../mergeFields/template';
import { useMergeFields } from '../mergeFields/useMergeFields';
import { RichText } from '../richText/RichText';

interface MessagePreviewProps {
  campaign: Campaign;
  /** False while an edit is queued, when the server would render the previous content. */
  isSynced: boolean;
}

/** The message as one contact in the audience gets it. */
export function MessagePreview({ campaign, isSynced }: MessagePreviewProps) {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const backgroundColor = usePalette().tones.neutral.fill;
  const { data: preview } = useCachedQuery(
    api.endpoints.campaignsPreviewRetrieve,
    isSynced ? { id: campaign.id } : skipToken,
  );
  const mergeFields = useMergeFields();
  const subject = preview?.subject ?? labelMergeFields(campaign.subject, mergeFields);
  const body =
    preview?.body ?? labelMergeFields(campaign.body, mergeFields, campaign.channel === 'email');
  const caption = preview?.contactName && (
    <Text variant="secondary">{t('campaigns.previewFor', { name: preview.contactName })}</Text>
  );

  if (!body && !subject) {
    return (
      <Card variant="padded">
        <Text color="secondary">{t('campaigns.noMessage')}</Text>
      </Card>
    );
  }
  if (campaign.channel === 'sms') {
    return (
      <Card variant="padded">
        {caption}
        <View style={[styles.bubble, { backgroundColor }]}>
          <Text>{body}</Text>
        </View>
        <SmsCounter text={body} />
      </Card>
    );
  }
  return (
    <Card>
      <View style={layout.padded}>
        <Text variant="heading">{subject || t('campaigns.noSubject')}</Text>
        {caption}
      </View>
      <View style={styles.body}>
        <RichText html={body} />
        <View>
          <Text variant="secondary">{organization.name}</Text>
          {organization.address !== '' && <Text variant="secondary">{organization.address}</Text>}
          <Text variant="secondary" style={styles.link}>
            {t('campaigns.unsubscribeLink')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    padding: spacing.md,
    borderRadius: radius.card,
    borderBottomStartRadius: spacing.xs,
  },
  link: { textDecorationLine: 'underline' },
  body: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
});
