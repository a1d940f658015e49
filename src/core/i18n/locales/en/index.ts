import auth from './auth.json';
import billing from './billing.json';
import catalog from './catalog.json';
import channels from './channels.json';
import common from './common.json';
import conversation from './conversation.json';
import inbox from './inbox.json';
import settings from './settings.json';

export const en = { common, auth, billing, catalog, channels, conversation, inbox, settings };
