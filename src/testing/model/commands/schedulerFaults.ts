import { refreshDevice } from '../../../features/store';
import { MINUTE_MS } from '../../../shared/datetime';
import { FAULTY_METHOD_NAMES } from '../device/createSchedulerProxy';
import type { Command } from '../types';
import { enterBackground, restart } from './faults';

const tickMinute: Command = ({ phone }) => {
  phone.referenceClock.nowMs += MINUTE_MS;
  phone.dispatch(refreshDevice());
  return true;
};

/** Each must make the app repeat a failed reconciliation, though no record changes. */
const RETRY_TRIGGERS = [tickMinute, enterBackground, restart];

export const failScheduler: Command = ({ phone, random }) => {
  const wasWorking = phone.schedulerProxy.fault === null;
  phone.schedulerProxy.fault ??= {
    methodName: random.pickItem(FAULTY_METHOD_NAMES),
    hasRejected: false,
  };
  return wasWorking;
};

/** Takes effect only if a call has rejected, so that the step checks a recovery. */
export const repairScheduler: Command = async context => {
  const { phone, random } = context;
  const { fault } = phone.schedulerProxy;
  if (!fault?.hasRejected) {
    return false;
  }
  phone.schedulerProxy.fault = null;
  await random.pickItem(RETRY_TRIGGERS)(context);
  phone.countEvent(`scheduler repaired after ${fault.methodName} rejected`);
  return true;
};
