import assistant from './assistant.json';
import auth from './auth.json';
import campaigns from './campaigns.json';
import commands from './commands.json';
import common from './common.json';
import contacts from './contacts.json';
import courses from './courses.json';
import customFields from './customFields.json';
import deals from './deals.json';
import duplicates from './duplicates.json';
import files from './files.json';
import finance from './finance.json';
import forms from './forms.json';
import home from './home.json';
import imports from './imports.json';
import inbox from './inbox.json';
import notifications from './notifications.json';
import portal from './portal.json';
import providers from './providers.json';
import reports from './reports.json';
import scheduling from './scheduling.json';
import settings from './settings.json';
import sites from './sites.json';
import sync from './sync.json';
import tags from './tags.json';
import tasks from './tasks.json';
import trash from './trash.json';
import webhooks from './webhooks.json';
import workflows from './workflows.json';

export default {
  assistant,
  auth,
  campaigns,
  commands,
  common,
  contacts,
  courses,
  customFields,
  deals,
  duplicates,
  files,
  finance,
  forms,
  home,
  imports,
  inbox,
  notifications,
  portal,
  providers,
  reports,
  scheduling,
  settings,
  sites,
  sync,
  tags,
  tasks,
  trash,
  webhooks,
  workflows,
};
