import * as fc from 'fast-check';
import { FakeServer } from '../fakeServer/FakeServer';
import { createFakeBackend, startRealBackend, type Backend } from '../sync/backends';
import { installFakeTimers } from '../sync/timers';
import { buildUuid } from './edits';
import { scheduleArbitrary } from './schedule';
import { Simulation } from './Simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 150);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const USES_REAL_SERVER = process.env.SIMULATION_SERVER === 'real';
const TEST_TIMEOUT_MS = 120_000 + RUN_COUNT * 10_000;

type FakeServerOptions = Pick<FakeServer, 'pageSize' | 'areSocketsAvailable'>;

const fakeServerOptionsArbitrary = fc.record<FakeServerOptions>({
  pageSize: fc.constantFrom(1_000, 3, 1),
  areSocketsAvailable: fc.constantFrom(true, true, false)
});

/** Returns a fake server whose user ids, and so the profile's shard, are the same in each run. */
function createDeterministicBackend(options: FakeServerOptions): Backend {
  let userCount = 0;
  const server = new FakeServer(undefined, () => buildUuid('a', 1_000 + ++userCount));
  return createFakeBackend(Object.assign(server, options));
}

let realBackend: Backend | undefined;

beforeAll(async () => {
  if (USES_REAL_SERVER) realBackend = await startRealBackend();
});

afterAll(() => realBackend?.stop());

test(
  `three devices converge and lose no saved write in ${RUN_COUNT} fault schedules`,
  async () => {
    const eventTotals: Record<string, number> = {};
    const property = fc.asyncProperty(
      scheduleArbitrary,
      fakeServerOptionsArbitrary,
      async (steps, options) => {
        // The devices' clocks are relative to the server's, and the real server reads the real one.
        installFakeTimers({ keepsRealDate: USES_REAL_SERVER });
        const simulation = new Simulation(realBackend ?? createDeterministicBackend(options));
        await simulation.runSchedule(steps);
        for (const [name, count] of Object.entries(simulation.countEvents())) {
          eventTotals[name] = (eventTotals[name] ?? 0) + count;
        }
      }
    );

    // The real server's timing varies between runs, which defeats shrinking.
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: USES_REAL_SERVER,
      includeErrorInReport: true
    });

    if (process.env.SIMULATION_RUNS) console.info(eventTotals);
    const missingEvents = Object.keys(eventTotals).filter((name) => eventTotals[name] === 0);
    expect(missingEvents).toEqual([]);
  },
  TEST_TIMEOUT_MS
);
