import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { OptionSheet } from '../../components/common/OptionSheet';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { SkeletonList } from '../../components/common/SkeletonList';
import { OauthResult } from '../../components/inbox/OauthResult';
import { OauthSignIn } from '../../components/inbox/OauthSignIn';
import { useMailbox } from '../../components/inbox/useMailbox';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppNavigation } from '../../navigation/routes';
import { api, type Mailbox } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { FAB_CLEARANCE } from '../../styles/tokens';
import { formatDateTime } from '../../utils/dates';
import { ADMIN_ROLES } from '../../utils/roles';
import { formatPhone } from '../../utils/text';

const BACKFILL_DAY_COUNTS = [7, 30, 90, 365];

function MailboxDetail({ mailbox }: { mailbox: Mailbox }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runAction } = useOnlineAction();
  const [startBackfill] = api.useMailboxBackfillCreateMutation();
  const backfillSheet = useDisclosure();
  const isAdmin = ADMIN_ROLES.includes(useWorkspace().role);
  const { emailAddress, smsNumber, isPolled, syncedAt } = mailbox;
  const getProviderLink = (kind: 'email' | 'sms', address: string) =>
    isAdmin && {
      hasChevron: true,
      onPress: () =>
        address ? navigation.navigate('Providers') : navigation.navigate('ProviderForm', { kind }),
    };

  function describeEmail(): string {
    if (!emailAddress) return t('inbox.mailbox.notConnected');
    if (!isPolled) return t('inbox.mailbox.sendOnly');
    return syncedAt
      ? t('inbox.mailbox.syncedAt', { time: formatDateTime(syncedAt) })
      : t('inbox.mailbox.waiting');
  }

  return (
    <Screen title={t('inbox.mailbox.title')}>
      <KeyboardAwareScrollView
        bottomOffset={FAB_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.content}
      >
        <OauthResult />
        {mailbox.error !== '' && <Notice tone="error" message={mailbox.error} />}
        <Card>
          <ListRow
            leading={<IconTile icon="email" />}
            title={emailAddress || t('inbox.modes.email')}
            subtitle={describeEmail()}
            subtitleLines={2}
            {...getProviderLink('email', emailAddress)}
          />
          <ListRow
            leading={<IconTile icon="message-text" tone="teal" />}
            title={formatPhone(smsNumber) || t('inbox.modes.sms')}
            subtitle={t(smsNumber ? 'inbox.modes.sms' : 'inbox.mailbox.notConnected')}
            {...getProviderLink('sms', smsNumber)}
          />
          {isAdmin && isPolled && (
            <ListRow
              leading={<IconTile icon="history" tone="violet" />}
              title={t('inbox.mailbox.backfill')}
              subtitle={t(
                mailbox.isBackfilling ? 'inbox.mailbox.backfilling' : 'inbox.mailbox.backfillHelp',
              )}
              subtitleLines={2}
              hasChevron
              onPress={backfillSheet.open}
            />
          )}
        </Card>
        {!isAdmin && <Notice message={t('inbox.mailbox.askAdmin')} />}
        {isAdmin && mailbox.oauthServerNames.length > 0 && <OauthSignIn mailbox={mailbox} />}
      </KeyboardAwareScrollView>
      <OptionSheet
        {...backfillSheet.props}
        title={t('inbox.mailbox.backfill')}
        options={BACKFILL_DAY_COUNTS.map((value) => ({
          value,
          label: t('inbox.mailbox.lastDays', { count: value }),
        }))}
        onSelect={(dayCount) =>
          void runAction(
            () => startBackfill({ mailboxBackfillRequest: { dayCount } }).unwrap(),
            t('inbox.mailbox.backfilling'),
          )
        }
      />
    </Screen>
  );
}

export default function MailboxScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      skeleton={<SkeletonList rowCount={3} />}
      query={useMailbox()}
      title={t('inbox.mailbox.title')}
    >
      {(mailbox) => <MailboxDetail mailbox={mailbox} />}
    </QueryScreen>
  );
}
