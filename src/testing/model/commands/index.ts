import type { Command } from '../types';
import * as doses from './doses';
import { undoChange } from './entryChanges';
import * as episodes from './episodes';
import * as faults from './faults';
import * as handover from './handover';
import * as profiles from './profiles';
import * as schedulerFaults from './schedulerFaults';
import * as settings from './settings';
import * as temperatures from './temperatures';
import * as time from './time';

/** How often each command is chosen, relative to the others. */
export const COMMAND_WEIGHTS = {
  addProfile: 12,
  renameProfile: 2,
  changeWeight: 6,
  confirmWeight: 2,
  changeBirthDate: 3,
  chooseLimits: 4,
  changeExclusions: 4,
  deleteProfile: 3,

  logDose: 45,
  logBackdatedDose: 25,
  editDose: 16,
  moveDose: 8,
  deleteDose: 8,
  logTemperature: 8,
  logBackdatedTemperature: 8,
  editTemperature: 6,
  moveTemperature: 5,
  deleteTemperature: 4,
  undoChange: 36,

  endEpisode: 10,
  reopenEpisode: 10,
  editEpisodeNote: 4,
  resetEpisode: 4,
  deleteEpisode: 3,

  addProduct: 2,
  editProduct: 2,
  deleteProduct: 4,
  changeSetting: 4,
  changeReminderDefault: 10,
  toggleBell: 10,
  dismissDataLossNotice: 6,
  deleteAllData: 1,
  importEveryone: 7,
  importOnePerson: 4,

  advanceTime: 36,
  setClockBack: 3,
  setClockForward: 2,
  correctClock: 4,
  changeTimeZone: 3,
  changeNotificationPermission: 2,

  restart: 8,
  restartBeforeWrite: 2,
  restartDuringWrite: 3,
  restartWithFailingReads: 3,
  restartWithCorruptDocument: 1,
  restartWithNewerVersion: 1,
  failWrites: 4,
  stallStorage: 3,
  repairStorage: 24,
  tryAgain: 6,
  enterBackground: 6,
  failScheduler: 7,
  repairScheduler: 24,
};

export const COMMANDS: Record<keyof typeof COMMAND_WEIGHTS, Command> = {
  ...profiles,
  ...doses,
  ...temperatures,
  undoChange,
  ...episodes,
  ...settings,
  ...handover,
  ...time,
  ...faults,
  ...schedulerFaults,
};
