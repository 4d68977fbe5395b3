import * as fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../sync/timers';
import { editSpecArbitrary, type EditSpec } from './edits';
import type { DiskFault } from './SimulatedDisk';
import { DELIVERIES, type Delivery } from './SimulatedNetwork';

export const DEVICE_COUNT = 3;

export type Action =
  | { type: 'save'; editSpecs: EditSpec[] }
  | { type: 'deliver'; delivery: Delivery }
  | { type: 'deliverAll' }
  | { type: 'answerAbandonedRequest' }
  | { type: 'repeatPush'; pushIndex: number }
  | { type: 'setConnected' | 'setForeground'; value: boolean }
  | { type: 'setClockSkew'; skewMs: number }
  | { type: 'advanceTime'; durationMs: number }
  | { type: 'injectDiskFault'; fault: DiskFault }
  | { type: 'restart' | 'revokeToken' | 'signIn' | 'signInToOtherAccount' | 'dismissRejections' };

export type Step = {
  deviceIndex: number;
  /** They follow each other without waiting for storage writes, and so race with them. */
  actions: Action[];
};

function defineAction(weight: number, type: Action['type'], fields = {}) {
  const arbitrary = fc.record({ type: fc.constant(type), ...fields }) as fc.Arbitrary<Action>;
  return { weight, arbitrary };
}

const mostlyTrue = fc.constantFrom(true, true, false);

const actionArbitrary = fc.oneof(
  defineAction(26, 'save', {
    editSpecs: fc.array(editSpecArbitrary, { minLength: 1, maxLength: 3 })
  }),
  defineAction(22, 'deliver', { delivery: fc.constantFrom('respond', 'respond', ...DELIVERIES) }),
  defineAction(14, 'deliverAll'),
  defineAction(3, 'answerAbandonedRequest'),
  defineAction(3, 'repeatPush', { pushIndex: fc.nat(20) }),
  defineAction(6, 'setConnected', { value: mostlyTrue }),
  defineAction(3, 'setForeground', { value: mostlyTrue }),
  defineAction(4, 'setClockSkew', {
    skewMs: fc.constantFrom(0, MINUTE_MS, -MINUTE_MS, DAY_MS, -DAY_MS)
  }),
  defineAction(8, 'advanceTime', { durationMs: fc.constantFrom(1, 100, 2_000, 16_000, 80_000) }),
  defineAction(8, 'injectDiskFault', {
    fault: fc.record({ kind: fc.constantFrom('crash', 'crash', 'error'), writesBefore: fc.nat(5) })
  }),
  defineAction(2, 'restart'),
  defineAction(2, 'revokeToken'),
  defineAction(8, 'signIn'),
  defineAction(3, 'signInToOtherAccount'),
  defineAction(3, 'dismissRejections')
);

export const scheduleArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.record({
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 3 })
  }),
  { maxLength: 80, size: 'max' }
);
