import * as fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270315, numRuns: 500 };

export const creditUnitsArbitrary = fc.integer({ min: 2, max: 20 }).map((halves) => halves / 2);

export const resultsArbitrary = fc.array(
  fc.record({ mark: fc.nat(1000).map((tenths) => tenths / 10), creditUnits: creditUnitsArbitrary }),
  { minLength: 1, maxLength: 60 }
);
