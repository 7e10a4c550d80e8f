import backup from './en/backup.json';
import chart from './en/chart.json';
import common from './en/common.json';
import dashboard from './en/dashboard.json';
import dose from './en/dose.json';
import entry from './en/entry.json';
import format from './en/format.json';
import guidance from './en/guidance.json';
import history from './en/history.json';
import people from './en/people.json';
import profile from './en/profile.json';
import reminders from './en/reminders.json';
import report from './en/report.json';
import settings from './en/settings.json';
import storage from './en/storage.json';
import strengths from './en/strengths.json';
import temperature from './en/temperature.json';
import timeline from './en/timeline.json';
import welcome from './en/welcome.json';

/** One namespace per area of the app. */
export const englishResources = {
  backup,
  chart,
  common,
  dashboard,
  dose,
  entry,
  format,
  guidance,
  history,
  people,
  profile,
  reminders,
  report,
  settings,
  storage,
  strengths,
  temperature,
  timeline,
  welcome,
};
