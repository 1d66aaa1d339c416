import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePagedList } from '../../hooks/usePagedList';
import { api, type LinkedCalendar } from '../../services/generated/api';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { ErrorState } from '../common/ErrorState';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { AddressSheet } from './AddressSheet';

function LinkedCalendarRow({ calendar }: { calendar: LinkedCalendar }) {
  const { id, name, hostName, syncedAt, error } = calendar;
  const { t } = useTranslation();
  const { runAction, runConfirmed } = useConfirmedAction();
  const [syncCalendar] = api.useLinkedCalendarsSyncCreateMutation();
  const [deleteCalendar] = api.useLinkedCalendarsDestroyMutation();
  const menu = useDisclosure();
  const time = syncedAt && formatDateTime(syncedAt);
  const status = time
    ? t('scheduling.settings.syncedAt', { time })
    : t('scheduling.settings.syncing');
  const failure = [error, time && t('scheduling.settings.keptBusyTimes', { time })];

  async function unlinkCalendar(): Promise<void> {
    const question = {
      title: t('scheduling.settings.unlinkTitle', { name }),
      message: t('scheduling.settings.unlinkMessage'),
      confirmLabel: t('scheduling.settings.unlink'),
    };
    await runConfirmed(question, () => deleteCalendar({ id }).unwrap());
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={
          <Text variant="secondary" color={error ? 'error' : 'secondary'}>
            {error ? failure.filter(Boolean).join(' ') : joinDetails(hostName, status)}
          </Text>
        }
        subtitleLines={0}
        leading={
          <IconTile
            icon={error ? 'calendar-alert' : 'calendar-sync'}
            tone={error ? 'error' : 'teal'}
          />
        }
        trailingControl={
          <IconButton
            icon="dots-vertical"
            label={t('common.actionsFor', { name })}
            onPress={menu.open}
          />
        }
      />
      <MenuSheet {...menu.props} title={name}>
        <MenuRow
          icon="refresh"
          title={t('scheduling.settings.syncNow')}
          onPress={() =>
            runAction(() => syncCalendar({ id }).unwrap(), t('scheduling.settings.syncing'))
          }
        />
        <MenuRow
          icon="link-variant-off"
          title={t('scheduling.settings.unlink')}
          isDestructive
          onPress={unlinkCalendar}
        />
      </MenuSheet>
    </>
  );
}

export function LinkedCalendarsSection() {
  const { t } = useTranslation();
  const { items, error, refresh } = usePagedList<LinkedCalendar>('/linked-calendars', {});
  const [createCalendar] = api.useLinkedCalendarsCreateMutation();
  const sheet = useDisclosure();
  return (
    <Section title={t('scheduling.settings.linked')}>
      <Card>
        {error && <ErrorState isCompact error={error} onRetry={refresh} />}
        {items.map((calendar) => (
          <LinkedCalendarRow key={calendar.id} calendar={calendar} />
        ))}
        <ListRow
          icon="plus"
          title={t('scheduling.settings.link')}
          titleColor="primary"
          subtitle={t('scheduling.settings.linkedHelp')}
          subtitleLines={0}
          onPress={sheet.open}
        />
      </Card>
      <AddressSheet
        {...sheet.props}
        title={t('scheduling.settings.link')}
        message={t('scheduling.settings.linkHelp')}
        label={t('scheduling.settings.address')}
        submitLabel={t('scheduling.settings.submitLink')}
        initialName={t('scheduling.settings.defaultName')}
        onSubmit={(linkedCalendarRequest) => createCalendar({ linkedCalendarRequest }).unwrap()}
      />
    </Section>
  );
}
