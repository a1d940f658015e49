import account from './account.json';
import auth from './auth.json';
import billing from './billing.json';
import catalog from './catalog.json';
import channels from './channels.json';
import common from './common.json';
import conversation from './conversation.json';
import inbox from './inbox.json';
import notifications from './notifications.json';
import settings from './settings.json';
import team from './team.json';

export const en = {
  common,
  account,
  auth,
  billing,
  catalog,
  channels,
  conversation,
  inbox,
  notifications,
  settings,
  team,
};
