import type { ReminderScheduler } from '../../../shared/services';

export const FAULTY_METHOD_NAMES = [
  'listPending',
  'listDelivered',
  'cancel',
  'schedule',
] as const;
type MethodName = (typeof FAULTY_METHOD_NAMES)[number];

export class SchedulerFaultError extends Error {}

/** The app's access to `scheduler`, in which one method can be made to reject. It outlives a restart. */
export function createSchedulerProxy(scheduler: ReminderScheduler) {
  const wrapMethod =
    (name: MethodName) =>
    async (...args) => {
      if (proxy.fault?.methodName === name) {
        proxy.fault.hasRejected = true;
        throw new SchedulerFaultError(`Injected failure of ${name}.`);
      }
      return scheduler[name](...args);
    };

  const proxy = {
    fault: null as { methodName: MethodName; hasRejected: boolean } | null,
    scheduler: {
      ...scheduler,
      ...Object.fromEntries(
        FAULTY_METHOD_NAMES.map(name => [name, wrapMethod(name)]),
      ),
    } as ReminderScheduler,
  };
  return proxy;
}
