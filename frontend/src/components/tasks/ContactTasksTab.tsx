import { ContactRecordList } from '../contacts/ContactRecordList';
import { useTranslation } from 'react-i18next';

import type { ContactTabProps } from '../../features/types';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { tasksResource } from '../../resources/tasks';
import { renderTaskRow } from './TaskRow';

export default function ContactTasksTab({ contact, header }: ContactTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useRecordList(tasksResource, { contactId: contact.id });
  const items = [...list.items].sort((first, second) => Number(first.done) - Number(second.done));
  const addTask = () => navigation.navigate('TaskForm', { contactId: contact.id });
  return (
    <ContactRecordList
      header={header}
      list={{ ...list, items }}
      renderRow={renderTaskRow}
      empty={{
        icon: 'check-circle-outline',
        title: t('tasks.none'),
        message: t('tasks.emptyMessage'),
      }}
      fab={{ label: t('tasks.task'), accessibilityLabel: t('tasks.add'), onPress: addTask }}
    />
  );
}
