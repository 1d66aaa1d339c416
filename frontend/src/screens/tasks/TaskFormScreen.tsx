import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { ContactField } from '../../components/contacts/ContactField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { MemberField } from '../../components/form/MemberField';
import { RecordField } from '../../components/form/RecordField';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { DueShortcuts, getDefaultDueTime } from '../../components/tasks/DueShortcuts';
import { RecurrenceFields } from '../../components/tasks/RecurrenceFields';
import { taskSchema, type TaskValues } from '../../components/tasks/taskSchema';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useNextTaskPrompt } from '../../hooks/useNextTaskPrompt';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useRecord } from '../../hooks/useRecord';
import { useRecordActions, useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { dealsResource } from '../../resources/deals';
import { tasksResource } from '../../resources/tasks';
import type { Task } from '../../services/generated/api';
import { TEAM_ROLES } from '../../utils/roles';
import { createResolver } from '../../utils/validation';

function TaskForm({ task, title }: { task?: Task; title: string }) {
  const { t } = useTranslation();
  const { user, role } = useWorkspace();
  const { showMessage } = useFeedback();
  const params = useRouteParams<'TaskForm'>();
  const saveTask = useSaveRecord(tasksResource, task);
  const { deleteRecord } = useRecordActions(tasksResource);
  const getOpenHandler = useOpenRecord();
  const promptNextTask = useNextTaskPrompt();
  const initialValues = {
    ...tasksResource.defaults,
    ...(task ?? {
      title: params?.title ?? '',
      contactId: params?.contactId ?? null,
      dealId: params?.dealId ?? null,
      assigneeId: user.id,
      dueAt: getDefaultDueTime(0),
    }),
  };
  const form = useForm<TaskValues>({
    resolver: createResolver(taskSchema),
    defaultValues: {
      ...initialValues,
      recurrenceInterval: String(initialValues.recurrenceInterval),
    },
  });
  const { control } = form;
  const [dueAt, contactId, dealId] = useWatch({ control, name: ['dueAt', 'contactId', 'dealId'] });
  const isTeam = TEAM_ROLES.includes(role);
  const contact = useRecord(contactsResource, contactId).data;
  const deal = useRecord(dealsResource, isTeam ? dealId : null).data;
  const openContact = contactId ? getOpenHandler('contacts', contactId) : undefined;
  const openDeal = dealId ? getOpenHandler('deals', dealId) : undefined;
  const bindField = (name: keyof TaskValues) => ({
    control,
    name,
    label: t(`tasks.fields.${name}`),
  });

  async function submitTask(values: TaskValues): Promise<void> {
    const body = { ...values, recurrenceInterval: Number(values.recurrenceInterval) };
    await saveTask(body, {
      contactName: contactId && (contact?.displayName ?? task?.contactName),
      dealTitle: dealId && (deal?.title ?? task?.dealTitle),
    });
    if (!task && !body.dueAt) showMessage(t('tasks.addedWithoutDate'));
    if (task && body.done && !form.formState.defaultValues?.done) {
      void promptNextTask({ ...task, ...body });
    }
  }

  return (
    <FormScreen
      title={title}
      form={form}
      actions={[
        task &&
          openContact && {
            icon: 'account-outline',
            label: t('tasks.openContact'),
            onPress: openContact,
          },
        task &&
          openDeal && {
            icon: 'view-column-outline',
            label: t('tasks.openDeal'),
            onPress: openDeal,
          },
      ]}
      onSubmit={submitTask}
      onDelete={task && (() => deleteRecord(task, t('tasks.deleted')))}
    >
      <Card variant="padded">
        <TextField {...bindField('title')} autoFocus={!task} />
        <DateTimeField {...bindField('dueAt')} isClearable />
        <DueShortcuts
          dueAt={dueAt}
          onChange={(value) => form.setValue('dueAt', value, { shouldDirty: true })}
        />
        <RecurrenceFields form={form} />
        {task && <SwitchField {...bindField('done')} />}
      </Card>
      <Card variant="padded">
        <ContactField {...bindField('contactId')} fallbackText={task?.contactName} isClearable />
        {isTeam && (
          <>
            <RecordField
              {...bindField('dealId')}
              resource={dealsResource}
              params={{ contactId: contactId ?? undefined }}
              describeRecord={({ contactName }) => ({ subtitle: contactName ?? undefined })}
              fallbackText={task?.dealTitle}
              isClearable
              onSelect={(selected) => form.setValue('contactId', contactId ?? selected.contactId)}
            />
            <MemberField {...bindField('assigneeId')} isClearable />
          </>
        )}
        <TextField {...bindField('description')} multiline />
      </Card>
    </FormScreen>
  );
}

export default function TaskFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'TaskForm'>()?.id;
  const title = t(id ? 'tasks.task' : 'tasks.new');
  return (
    <RecordFormLoader resource={tasksResource} id={id} title={title}>
      {(task) => <TaskForm task={task} title={title} />}
    </RecordFormLoader>
  );
}
