import account from './account.json';
import agenda from './agenda.json';
import assistant from './assistant.json';
import auth from './auth.json';
import billing from './billing.json';
import catalog from './catalog.json';
import channels from './channels.json';
import common from './common.json';
import conversation from './conversation.json';
import customers from './customers.json';
import inbox from './inbox.json';
import notifications from './notifications.json';
import payments from './payments.json';
import pipeline from './pipeline.json';
import quotes from './quotes.json';
import reports from './reports.json';
import schedule from './schedule.json';
import settings from './settings.json';
import spreadsheets from './spreadsheets.json';
import team from './team.json';

export const pt = {
  common,
  account,
  agenda,
  assistant,
  auth,
  billing,
  catalog,
  channels,
  conversation,
  customers,
  inbox,
  notifications,
  payments,
  pipeline,
  quotes,
  reports,
  schedule,
  settings,
  spreadsheets,
  team,
};
