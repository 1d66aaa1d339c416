import { assistantFeature } from './assistant';
import { campaignsFeature } from './campaigns';
import { commandsFeature } from './commands';
import { contactsFeature } from './contacts';
import { coursesFeature } from './courses';
import { customFieldsFeature } from './customFields';
import { dealsFeature } from './deals';
import { duplicatesFeature } from './duplicates';
import { filesFeature } from './files';
import { financeFeature } from './finance';
import { formsFeature } from './forms';
import { importsFeature } from './imports';
import { inboxFeature } from './inbox';
import { notificationsFeature } from './notifications';
import { portalFeature } from './portal';
import { providersFeature } from './providers';
import { reportsFeature } from './reports';
import { schedulingFeature } from './scheduling';
import { settingsFeature } from './settings';
import { shellFeature } from './shell';
import { sitesFeature } from './sites';
import { tagsFeature } from './tags';
import { tasksFeature } from './tasks';
import { trashFeature } from './trash';
import { webhooksFeature } from './webhooks';
import { workflowsFeature } from './workflows';
import type { Feature } from './types';

export const features: Feature[] = [
  assistantFeature,
  campaignsFeature,
  commandsFeature,
  contactsFeature,
  coursesFeature,
  customFieldsFeature,
  dealsFeature,
  duplicatesFeature,
  filesFeature,
  financeFeature,
  formsFeature,
  importsFeature,
  inboxFeature,
  notificationsFeature,
  portalFeature,
  providersFeature,
  reportsFeature,
  schedulingFeature,
  settingsFeature,
  shellFeature,
  sitesFeature,
  tagsFeature,
  tasksFeature,
  trashFeature,
  webhooksFeature,
  workflowsFeature,
];
