import { randomUUID } from 'expo-crypto';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { lessonsResource } from '../../resources/lessons';
import type { OutlineLesson } from '../../services/generated/api';

/** Returns a function that queues an outline's lessons, in order, for a new course. */
export function useCreateLessons(): (courseId: string, lessons: OutlineLesson[]) => Promise<void> {
  const { editor, organization } = useWorkspace();
  return async (courseId, lessons) => {
    for (const [order, { title, summary }] of lessons.entries()) {
      const now = new Date().toISOString();
      const identity = { id: randomUUID(), orgId: organization.id, createdAt: now, updatedAt: now };
      const body = { courseId, title, content: summary };
      const record = { ...lessonsResource.defaults, ...body, order, ...identity };
      await editor.enqueueEdit({
        resourceName: lessonsResource.name,
        action: 'create',
        record,
        body,
      });
    }
  };
}
