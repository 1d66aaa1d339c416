import { toMemberOption } from '../form/MemberField';
import { getCountOptions } from '../../utils/plurals';
import { Sheet } from '../common/Sheet';
import { TagPicker } from '../tags/TagPicker';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDocumentDownload } from '../../hooks/useDocumentDownload';
import { useMembers } from '../../hooks/useMembers';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useTagNames } from '../../hooks/useTagNames';
import { api, type BulkActionInputRequest } from '../../services/generated/api';
import { Avatar } from '../common/Avatar';
import { type Option, OptionSheet } from '../common/OptionSheet';
import { BarButton } from './BarButton';
import type { SelectionBody } from './selection';
import { useBulkResult } from './useBulkResult';

interface BulkActionBarProps {
  body: SelectionBody;
  count: number;
  onDone(): void;
}

/** The footer of selection mode. Its actions need a connection. */
export function BulkActionBar({ body, count, onDone }: BulkActionBarProps) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { runAction, isRunning } = useOnlineAction();
  const { showResult } = useBulkResult();
  const downloadDocument = useDocumentDownload();
  const [createAction] = api.endpoints.bulkActionsCreate.useMutation();
  const tagSheet = useDisclosure();
  const untagSheet = useDisclosure();
  const ownerSheet = useDisclosure();
  const tagOptions = useTagNames().map((tag) => ({ value: tag, label: tag }));
  const ownerOptions: Option<string | null>[] = [
    ...useMembers().members.map(toMemberOption),
    { value: null, label: t('contacts.filters.noOwner'), leading: <Avatar name="" /> },
  ];
  const disabled = count === 0;
  const counts = getCountOptions(count);

  function startAction(values: BulkActionInputRequest): Promise<boolean> {
    return runAction(async () => {
      const bulkActionInputRequest = { ...values, ...body };
      const action = await createAction({ bulkActionInputRequest }).unwrap();
      if (action.type === 'export') {
        await downloadDocument({ url: `/bulk-actions/${action.id}/csv`, name: 'contacts.csv' });
      }
      showResult(action);
      onDone();
    });
  }

  async function deleteContacts(): Promise<void> {
    // A selection by filter includes contacts that the user has not seen.
    const isConfirmed =
      !body.filters ||
      (await confirm({
        title: t('contacts.bulk.deleteTitle', counts),
        message: t('contacts.bulk.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) await startAction({ type: 'delete' });
  }

  const buttons = [
    { icon: 'tag-plus-outline', label: t('contacts.bulk.tag'), onPress: tagSheet.open },
    {
      icon: 'tag-minus-outline',
      label: t('contacts.bulk.untag'),
      disabled: disabled || tagOptions.length === 0,
      onPress: untagSheet.open,
    },
    {
      icon: 'account-arrow-right-outline',
      label: t('contacts.bulk.assign'),
      onPress: ownerSheet.open,
    },
    {
      icon: 'tray-arrow-up',
      label: t('contacts.bulk.export'),
      onPress: () => startAction({ type: 'export' }),
    },
    { icon: 'delete-outline', label: t('common.delete'), color: 'error', onPress: deleteContacts },
  ] as const;

  return (
    <View role="toolbar" style={styles.bar}>
      {isRunning ? (
        <ActivityIndicator accessibilityLabel={t('common.loading')} />
      ) : (
        buttons.map((button) => <BarButton key={button.icon} disabled={disabled} {...button} />)
      )}
      <Sheet {...tagSheet.props} title={t('contacts.bulk.tagTitle', counts)} variant="padded">
        <TagPicker
          onSelect={(tag) => {
            tagSheet.props.onClose();
            void startAction({ type: 'tag', tag });
          }}
        />
      </Sheet>
      <OptionSheet
        {...untagSheet.props}
        title={t('contacts.bulk.untagTitle', counts)}
        options={tagOptions}
        onSelect={(tag) => startAction({ type: 'untag', tag })}
      />
      <OptionSheet
        {...ownerSheet.props}
        title={t('contacts.bulk.assignTitle', counts)}
        options={ownerOptions}
        onSelect={(ownerId) => startAction({ type: 'assign', ownerId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: 48, flexDirection: 'row', justifyContent: 'center' },
});
