import type { Arbitrary } from 'fast-check';

import { fc } from './fastCheck';
import type { Simulation } from './simulation';

export interface Command {
  run: (simulation: Simulation) => unknown;
  /** Shown in a counterexample. */
  toString: () => string;
}

/** Chooses among the eligible items or keys, modulo their count. -1 reaches the archive. */
export const indexArbitrary = fc.oneof(fc.nat(1), fc.constant(-1), fc.nat(300));

/** Counts from the end, so that small indexes make successive commands act on the same element. */
export function selectElement<Element>(elements: Element[], index: number) {
  return elements.at(-1 - (index % elements.length));
}

export function defineCommand<Input>(
  name: string,
  weight: number,
  inputArbitrary: Arbitrary<Input>,
  run: (simulation: Simulation, input: Input) => unknown,
) {
  const arbitrary = inputArbitrary.map((input): Command => ({
    run: (simulation) => run(simulation, input),
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));
  return { weight, arbitrary };
}
