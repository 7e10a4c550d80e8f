import { COMMANDS } from './commands';
import { SchedulerFaultError } from './device/createSchedulerProxy';
import { runSequence } from './runSequence';

const SEQUENCE_STEP_COUNT = 400;
const DEFAULT_STEP_COUNT = 1600;
const TIMEOUT_PER_STEP_MS = 200;

const seed = Number(process.env.MODEL_SEED ?? 1);
const stepCount = Number(process.env.MODEL_STEP_COUNT ?? DEFAULT_STEP_COUNT);

// The reconciler logs each injected failure. Other warnings are still printed.
beforeAll(() => {
  const printWarning = console.warn;
  jest.spyOn(console, 'warn').mockImplementation((...args) => {
    if (!args.some(value => value instanceof SchedulerFaultError)) {
      printWarning(...args);
    }
  });
});

test(
  `the app agrees with the model through ${stepCount} random steps from seed ${seed}`,
  async () => {
    const eventCounts: Record<string, number> = {};
    const countEvent = (name: string) => {
      eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    };

    for (let index = 0; index * SEQUENCE_STEP_COUNT < stepCount; index += 1) {
      await runSequence({
        seed: seed + index,
        stepCount: Math.min(
          SEQUENCE_STEP_COUNT,
          stepCount - index * SEQUENCE_STEP_COUNT,
        ),
        countEvent,
      });
    }

    if (process.env.MODEL_SEED || process.env.MODEL_STEP_COUNT) {
      const rows = Object.entries(eventCounts).map(
        ([name, count]) => `${name}: ${count}\n`,
      );
      process.stdout.write(rows.sort().join(''));
    } else {
      expect(Object.keys(COMMANDS).filter(name => !eventCounts[name])).toEqual(
        [],
      );
    }
  },
  Math.max(stepCount, DEFAULT_STEP_COUNT) * TIMEOUT_PER_STEP_MS,
);
