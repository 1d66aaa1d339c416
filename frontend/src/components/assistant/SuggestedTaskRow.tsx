import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { tasksResource } from '../../resources/tasks';
import { layout } from '../../styles/layout';
import { spacing, TOUCH_TARGET } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

interface SuggestedTaskRowProps {
  title: string;
  contact?: { id: string; displayName: string };
  isAdded: boolean;
  onAdded(): void;
}

export function SuggestedTaskRow({ title, contact, isAdded, onAdded }: SuggestedTaskRowProps) {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const isLargeText = useIsLargeText();
  const saveTask = useSaveRecord(tasksResource);
  const { isRunning, runAction } = useOnlineAction();

  async function addTask(): Promise<void> {
    const values = { title, assigneeId: user.id, contactId: contact?.id ?? null };
    await saveTask(values, { contactName: contact?.displayName ?? null });
    onAdded();
  }

  return (
    <View
      role="group"
      aria-label={title}
      style={isLargeText ? styles.stack : [layout.row, styles.row]}
    >
      <Text style={!isLargeText && layout.fill}>{title}</Text>
      {isAdded ? (
        <View>
          <Pill tone="success" icon="check" label={t('assistant.taskAdded')} />
        </View>
      ) : (
        <Button
          variant="tonal"
          icon="plus"
          label={t('assistant.addTask')}
          isLoading={isRunning}
          onPress={() => void runAction(addTask)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
  stack: { alignItems: 'flex-start', gap: spacing.sm },
});
