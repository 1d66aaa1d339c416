import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation } from '../../navigation/routes';
import { api } from '../../services/generated/api';
import { formatList } from '../../utils/lists';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** Leads to the inbox's screen for the mail sync and for signing in by OAuth 2. */
export function MailboxLink({ isConnected }: { isConnected: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const names = useCachedQuery(api.endpoints.mailboxRetrieve, undefined).data?.oauthServerNames;
  if (!isConnected && !names?.length) return null;
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={isConnected ? 'sync' : 'login'} />}
        title={t(isConnected ? 'providers.mailbox' : 'providers.signInInstead')}
        subtitle={isConnected ? t('providers.mailboxHelp') : names && formatList(names)}
        hasChevron
        onPress={() =>
          isConnected ? navigation.navigate('Mailbox') : navigation.replace('Mailbox')
        }
      />
    </Card>
  );
}
