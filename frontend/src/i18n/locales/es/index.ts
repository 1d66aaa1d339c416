import auth from './auth.json';
import campaigns from './campaigns.json';
import common from './common.json';
import contacts from './contacts.json';
import deals from './deals.json';
import files from './files.json';
import finance from './finance.json';
import forms from './forms.json';
import home from './home.json';
import imports from './imports.json';
import inbox from './inbox.json';
import notifications from './notifications.json';
import providers from './providers.json';
import scheduling from './scheduling.json';
import settings from './settings.json';
import sites from './sites.json';
import sync from './sync.json';
import tasks from './tasks.json';

export default {
  auth,
  campaigns,
  common,
  contacts,
  deals,
  files,
  finance,
  forms,
  home,
  imports,
  inbox,
  notifications,
  providers,
  scheduling,
  settings,
  sites,
  sync,
  tasks,
};
