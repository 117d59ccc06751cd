import * as fc from 'fast-check';

import { flushPromises } from '../../support/FakeClock';
import { OUTCOMES, OutboxSimulation, TAP_TYPES, USER_IDS } from '../../support/OutboxSimulation';

const SEED = 20270110;
const SCHEDULE_COUNT = 2_000;

const outcomes = Object.keys(OUTCOMES) as (keyof typeof OUTCOMES)[];

function createStep<const Type extends string, Fields extends object>(
  type: Type,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record<Fields>(fields).map((values) => ({ type, ...values })) };
}

const stepArbitrary = fc.oneof(
  createStep('tap', 10, {
    tapType: fc.constantFrom(...TAP_TYPES),
    targetId: fc.constantFrom('first', 'second'),
    tapCount: fc.integer({ min: 1, max: 2 }),
  }),
  createStep('respond', 14, { requestIndex: fc.nat(5), outcome: fc.constantFrom(...outcomes) }),
  createStep('advanceTime', 3, { durationMs: fc.constantFrom(2_000, 60_000, 25 * 3_600_000) }),
  createStep('reconnect', 3, {}),
  createStep('restart', 2, { commitsRequests: fc.boolean(), executesWrites: fc.boolean() }),
  createStep('switchUser', 2, { userId: fc.constantFrom(...USER_IDS), commits: fc.boolean() }),
  createStep('failStorage', 2, { failureCount: fc.integer({ min: 1, max: 3 }) }),
  createStep('stallStorage', 1, {}),
  createStep('resumeStorage', 3, {}),
  createStep('dismiss', 1, {}),
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runStep(simulation: OutboxSimulation, step: Step) {
  switch (step.type) {
    case 'tap':
      return simulation.tap(step.tapType, step.targetId, step.tapCount);
    case 'respond':
      simulation.respond(step.requestIndex, step.outcome);
      if (step.outcome !== 'expiredToken') return;
      // The outbox handles the 401 before the app has signed the user out.
      await flushPromises();
      simulation.signOut(false);
      return simulation.signIn(USER_IDS[step.requestIndex % USER_IDS.length]!);
    case 'advanceTime':
      return simulation.clock.advance(step.durationMs);
    case 'reconnect':
      return void simulation.outbox?.flush();
    case 'restart':
      return simulation.restart(step.commitsRequests, step.executesWrites);
    case 'switchUser':
      simulation.signOut(step.commits);
      return simulation.signIn(step.userId);
    case 'failStorage':
      simulation.storage.failureCount = step.failureCount;
      return;
    case 'stallStorage':
      return simulation.storage.stall();
    case 'resumeStorage':
      return simulation.storage.resume();
    case 'dismiss':
      return simulation.dismissDroppedItem();
  }
}

/** Runs `steps`, and then gives each user a session with no faults. */
async function runSchedule(steps: Step[]) {
  const simulation = new OutboxSimulation();
  simulation.signIn(USER_IDS[0]);
  for (const step of steps) {
    await runStep(simulation, step);
    await flushPromises();
  }
  await simulation.drain();
  const stalledItems = simulation.outbox!.getItems().filter(({ dropCause }) => !dropCause);
  for (const userId of USER_IDS) {
    simulation.signOut(false);
    simulation.signIn(userId);
    await simulation.drain();
  }
  return { ...simulation, stalledItems };
}

type Result = Awaited<ReturnType<typeof runSchedule>>;

function findViolations({ taps, commits, leakedTaps, stalledItems }: Result): string[] {
  const violations = [
    ...leakedTaps.map(({ marker }) => `${marker} left its user's session`),
    ...stalledItems.map(({ id }) => `${id} was not retried by a timer`),
  ];
  for (const { marker, isConfirmed, committedKeys, wasRejected, wasShownAsDropped } of taps) {
    const outcomeCount = committedKeys.size + Number(wasShownAsDropped);
    if (outcomeCount > 1) violations.push(`${marker} has ${outcomeCount} outcomes`);
    if (isConfirmed && outcomeCount === 0) violations.push(`${marker} was confirmed and lost`);
    if (wasShownAsDropped && !wasRejected) violations.push(`${marker} was dropped without a 4xx`);
  }
  commits.forEach((tap, index) => {
    const previous = commits.slice(0, index).findLast(({ subject }) => subject === tap.subject);
    if (previous && taps.indexOf(previous) > taps.indexOf(tap)) {
      violations.push(`${tap.marker} was committed after ${previous.marker}`);
    }
  });
  return violations;
}

test('a confirmed write takes effect once, in order and as its user, or is shown as dropped', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async (steps) => {
      expect(findViolations(await runSchedule(steps))).toEqual([]);
    }),
    { seed: SEED, numRuns: SCHEDULE_COUNT },
  ));
