import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { openRoute, useAppNavigation } from '../../navigation/routes';
import type { QueuedEdit } from '../../store/queue';
import type { AnyResource } from '../../store/resource';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { ConflictValues } from './ConflictValues';

interface SyncIssueCardProps {
  edit: QueuedEdit;
  resource: AnyResource;
  label: string;
}

export function SyncIssueCard({ edit, resource, label }: SyncIssueCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { editor } = useWorkspace();
  const { confirm } = useFeedback();
  const isConflict = edit.error?.code === 'edit_conflict';
  const formRoute = ['create', 'update'].includes(edit.action) && resource.formRoute;

  async function discardEdit(): Promise<void> {
    const question = { title: t('sync.discardTitle'), message: t('sync.discardMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.discard'), isDestructive: true })) {
      editor.discardEdit(edit);
    }
  }

  return (
    <Card variant="padded">
      <View style={layout.columns}>
        <IconTile
          icon={isConflict ? 'call-split' : 'sync-alert'}
          tone={isConflict ? 'warning' : 'error'}
        />
        <View style={layout.fill}>
          <Text variant="heading">{label}</Text>
          <Text variant="secondary">
            {edit.error?.status === 404 ? t('sync.deletedRecord') : edit.error?.message}
          </Text>
        </View>
      </View>
      {isConflict ? (
        <>
          <ConflictValues edit={edit} fieldLabelsKey={resource.fieldLabelsKey} />
          <Columns>
            <Button
              variant="outlined"
              label={t('sync.keepTheirs')}
              style={layout.fill}
              onPress={() => editor.resolveConflict(edit, 'theirs')}
            />
            <Button
              label={t('sync.keepMine')}
              style={layout.fill}
              onPress={() => editor.resolveConflict(edit, 'mine')}
            />
          </Columns>
        </>
      ) : (
        <View style={[layout.wrap, styles.actions]}>
          <Button variant="text" tone="error" label={t('common.discard')} onPress={discardEdit} />
          <Button
            variant="text"
            label={t('common.retry')}
            onPress={() => editor.resendEdit(edit)}
          />
          {formRoute && (
            <Button
              variant="tonal"
              label={t('common.edit')}
              onPress={() => openRoute(navigation, formRoute, { id: edit.record.id })}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
});
