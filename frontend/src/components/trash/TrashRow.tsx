import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { api, type TrashEntry } from '../../services/generated/api';
import { useAppDispatch } from '../../store/workspaceStore';
import { formatDate } from '../../utils/dates';
import { ADMIN_ROLES } from '../../utils/roles';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { Text } from '../common/Text';
import { useEraseContact } from '../settings/useEraseContact';

const DAY_MS = 86_400_000;
const URGENT_DAY_COUNT = 3;
const RESTORE_ENDPOINTS = {
  contacts: api.endpoints.contactsRestoreCreate,
  deals: api.endpoints.dealsRestoreCreate,
  tasks: api.endpoints.tasksRestoreCreate,
};
const TILES = {
  deals: { icon: 'view-column', tone: 'info' },
  tasks: { icon: 'check-circle', tone: 'teal' },
} as const;

export type TrashKind = keyof typeof RESTORE_ENDPOINTS;

interface TrashRowProps {
  kind: TrashKind;
  entry: TrashEntry;
}

function countDaysLeft(purgeAt: string): number {
  return Math.max(1, Math.ceil((Date.parse(purgeAt) - Date.now()) / DAY_MS));
}

export function TrashRow({ kind, entry }: TrashRowProps) {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const { runAction, isRunning } = useOnlineAction();
  const dispatch = useAppDispatch();
  const eraseContact = useEraseContact();
  const [createRestore] = RESTORE_ENDPOINTS[kind].useMutation();
  const menu = useDisclosure();
  const { id, label, detail, deletedByName, purgeAt } = entry;
  const canErase = kind === 'contacts' && ADMIN_ROLES.includes(role);
  const date = formatDate(entry.deletedAt);
  const dayCount = purgeAt ? countDaysLeft(purgeAt) : Infinity;
  const refreshTrash = () => dispatch(api.util.invalidateTags(['trash']));

  async function restoreRecord(): Promise<void> {
    const message = t('trash.restored', { name: label });
    if (await runAction(() => createRestore({ id }).unwrap(), message)) refreshTrash();
  }

  async function eraseRecord(): Promise<void> {
    if (await eraseContact({ id, displayName: label })) refreshTrash();
  }

  return (
    <>
      <ListRow
        title={label}
        leading={kind === 'contacts' ? <Avatar name={label} /> : <IconTile {...TILES[kind]} />}
        subtitle={
          <>
            {detail && detail !== label ? (
              <Text variant="secondary" numberOfLines={1}>
                {detail}
              </Text>
            ) : null}
            <Text variant="secondary">
              {deletedByName
                ? t('trash.deletedBy', { name: deletedByName, date })
                : t('trash.deletedOn', { date })}
            </Text>
            <Text variant="secondary" color={dayCount <= URGENT_DAY_COUNT ? 'error' : undefined}>
              {purgeAt ? t('trash.daysLeft', { count: dayCount }) : t('trash.kept')}
            </Text>
          </>
        }
        trailingControl={
          <Button
            variant="text"
            label={t('trash.restore')}
            isLoading={isRunning}
            onPress={restoreRecord}
          />
        }
        onPress={canErase ? menu.open : undefined}
      />
      {canErase && (
        <MenuSheet {...menu.props} title={label}>
          <MenuRow icon="delete-restore" title={t('trash.restore')} onPress={restoreRecord} />
          <MenuRow
            isDestructive
            icon="eraser"
            title={t('settings.erasure.menuTitle')}
            onPress={eraseRecord}
          />
        </MenuSheet>
      )}
    </>
  );
}
