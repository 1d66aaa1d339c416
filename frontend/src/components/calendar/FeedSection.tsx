import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLinkActions } from '../../hooks/useLinkActions';
import { toApiError } from '../../services/apiError';
import { api } from '../../services/generated/api';
import { Card } from '../common/Card';
import { ErrorState } from '../common/ErrorState';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function FeedSection() {
  const { t } = useTranslation();
  const { runAction, runConfirmed } = useConfirmedAction();
  const openUrl = useOpenUrl();
  const { copyLink } = useLinkActions();
  const { data, error, refetch } = api.useCalendarFeedRetrieveQuery();
  const [createFeed] = api.useCalendarFeedCreateMutation();
  const [deleteFeed] = api.useCalendarFeedDestroyMutation();
  const url = data?.url;

  async function revokeFeed(): Promise<void> {
    const question = {
      title: t('scheduling.feed.revokeTitle'),
      message: t('scheduling.feed.revokeMessage'),
      confirmLabel: t('scheduling.feed.revoke'),
    };
    await runConfirmed(question, () => deleteFeed().unwrap());
  }

  return (
    <Section title={t('scheduling.feed.title')}>
      <Card>
        <ListRow
          title={t(url ? 'scheduling.feed.isOn' : 'scheduling.feed.isOff')}
          titleLines={0}
          subtitle={t(url ? 'scheduling.feed.onHelp' : 'scheduling.feed.offHelp')}
          subtitleLines={0}
          leading={<IconTile icon="calendar-export" tone={url ? 'success' : 'info'} />}
        />
        {error && !data && <ErrorState isCompact error={toApiError(error)} onRetry={refetch} />}
        {url === null && (
          <ListRow
            icon="plus"
            title={t('scheduling.feed.create')}
            titleColor="primary"
            onPress={() => runAction(() => createFeed().unwrap())}
          />
        )}
        {url && (
          <ListRow
            icon="content-copy"
            title={t('scheduling.feed.copy')}
            onPress={() => copyLink(url)}
          />
        )}
        {url && (
          <ListRow
            icon="cellphone-link"
            title={t('scheduling.feed.subscribe')}
            onPress={() => openUrl(url.replace(/^https?/, 'webcal'))}
          />
        )}
        {url && (
          <ListRow
            icon="link-variant-off"
            title={t('scheduling.feed.revoke')}
            titleColor="error"
            onPress={revokeFeed}
          />
        )}
      </Card>
    </Section>
  );
}
