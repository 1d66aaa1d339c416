import { useTranslation } from 'react-i18next';

import type { SlotProps } from '../../features/types';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { tasksResource } from '../../resources/tasks';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SectionError } from '../common/SectionError';
import { TaskRow } from './TaskRow';

export default function DealTasksSection({ deal }: SlotProps['dealSection']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useRecordList(tasksResource, { dealId: deal.id, limit: 200 });
  const links = { dealId: deal.id, contactId: deal.contactId ?? undefined };
  return (
    <Section title={t('tasks.title')}>
      <SectionError lists={[list]} />
      <Card>
        {list.items.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        <ListRow
          icon="plus"
          title={t('tasks.add')}
          titleColor="primary"
          onPress={() => navigation.navigate('TaskForm', links)}
        />
      </Card>
    </Section>
  );
}
