import { campaignsFeature } from './campaigns';
import { contactsFeature } from './contacts';
import { dealsFeature } from './deals';
import { filesFeature } from './files';
import { financeFeature } from './finance';
import { formsFeature } from './forms';
import { importsFeature } from './imports';
import { inboxFeature } from './inbox';
import { notificationsFeature } from './notifications';
import { providersFeature } from './providers';
import { schedulingFeature } from './scheduling';
import { settingsFeature } from './settings';
import { shellFeature } from './shell';
import { sitesFeature } from './sites';
import { tasksFeature } from './tasks';
import type { Feature } from './types';

export const features: Feature[] = [
  campaignsFeature,
  contactsFeature,
  dealsFeature,
  filesFeature,
  financeFeature,
  formsFeature,
  importsFeature,
  inboxFeature,
  notificationsFeature,
  providersFeature,
  schedulingFeature,
  settingsFeature,
  shellFeature,
  sitesFeature,
  tasksFeature,
];
