/** Reads what a background refresh needs from one organization, without opening its workspace. */
import type { AxiosInstance } from 'axios';

import { meetingsResource } from '../../resources/meetings';
import { tasksResource } from '../../resources/tasks';
import type { PhoneAlertList } from '../../services/generated/api';
import type { Page } from '../../services/listApi';
import { groupEdits, mergeRecords } from '../overlay';
import { loadQueue } from '../queueStorage';
import { EMPTY_TABLE } from '../records';
import type { BaseRecord, Resource } from '../resource';
import { getMeetingParams, getTaskParams, listReminders } from './reminders';

export async function fetchAlertData(client: AxiosInstance, userId: string, storagePrefix: string) {
  const editsById = groupEdits(await loadQueue(storagePrefix));

  async function fetchRecords<Item extends BaseRecord, Params extends object, Body>(
    resource: Resource<Item, Params, Body>,
    params: Params,
  ): Promise<Item[]> {
    const { data } = await client.get<Page<Item>>(`/${resource.name}`, { params });
    const serverRows = { records: data.results, requestedAt: 0 };
    return mergeRecords<Item>(resource, params, serverRows, { table: EMPTY_TABLE, editsById });
  }

  const [tasks, meetings, { data: alerts }] = await Promise.all([
    fetchRecords(tasksResource, getTaskParams(userId)),
    fetchRecords(meetingsResource, getMeetingParams(userId)),
    client.get<PhoneAlertList>('/notifications/alerts'),
  ]);
  return { reminders: listReminders(tasks, meetings), notifications: alerts.results };
}
