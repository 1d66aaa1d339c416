import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { useAppNavigation } from '../navigation/routes';
import { dealsResource } from '../resources/deals';
import { isRecurring, tasksResource } from '../resources/tasks';
import { api, type Deal, type Task } from '../services/generated/api';
import { applyEdits, mergeRecords } from '../store/overlay';
import { selectEditsById, selectTable, type WorkspaceStore } from '../store/workspaceStore';
import { TEAM_ROLES } from '../utils/roles';

const FETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Returns the deal if it is open and `taskId` was its last open task. Offline, asks the cache. */
async function findIdleDeal(store: WorkspaceStore, dealId: string, taskId: string) {
  const params = { dealId, done: false };
  const requestedAt = Date.now();
  const [dealResult, tasksResult] = store.getState().connection.isOnline
    ? await Promise.all([
        store.dispatch(api.endpoints.dealsRetrieve.initiate({ id: dealId }, FETCH_OPTIONS)),
        store.dispatch(api.endpoints.tasksList.initiate(params, FETCH_OPTIONS)),
      ])
    : [];
  const state = store.getState();
  const editsById = selectEditsById(state);
  const knownDeal = dealResult?.data ?? selectTable<Deal>(state, dealsResource.name).byId[dealId];
  const deal = applyEdits(dealsResource, knownDeal, editsById.get(dealId));
  const rows = tasksResult?.data && { records: tasksResult.data.results, requestedAt };
  const table = selectTable<Task>(state, tasksResource.name);
  const openTasks = mergeRecords(tasksResource, params, rows, { table, editsById });
  return deal?.status === 'open' && openTasks.every(({ id }) => id === taskId) ? deal : undefined;
}

/** Returns the function to call with a task that the user has just completed. */
export function useNextTaskPrompt(): (task: Task) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();
  const { store, role } = useWorkspace();
  return async (task) => {
    if (!task.dealId || isRecurring(task) || !TEAM_ROLES.includes(role)) return;
    const deal = await findIdleDeal(store, task.dealId, task.id);
    if (!deal) return;
    const isConfirmed = await confirm({
      title: t('tasks.nextPrompt.title'),
      message: t('tasks.nextPrompt.message', { deal: deal.title }),
      confirmLabel: t('tasks.nextPrompt.confirm'),
      cancelLabel: t('tasks.nextPrompt.cancel'),
    });
    if (!isConfirmed) return;
    navigation.navigate('TaskForm', { dealId: deal.id, contactId: deal.contactId ?? undefined });
  };
}
