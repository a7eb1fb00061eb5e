/** Compiles recordGrammar.ts into the table of a finite automaton. */
import { Action, HEADING_RULES, NESTINGS, PARAMETER_RULES, type Rule } from './recordGrammar';

/** The bit fields of a transition. */
export const enum Transition {
  ActionMask = 0x07,
  /** Set for the comma between two attributes. */
  NextAttributeBit = 3,
  /** The next state, which is the offset of its row in the table. */
  StateMask = 0xff00,
}

const ROW_LENGTH = 256;

const STATES = [
  ...Object.entries(HEADING_RULES).map(([token, rules]) => ({ nesting: '', token, rules })),
  ...NESTINGS.flatMap((nesting) =>
    Object.entries(PARAMETER_RULES).map(([token, rules]) => ({ nesting, token, rules })),
  ),
];
const STATE_NAMES = STATES.map(({ nesting, token }) => nesting + token);

function encodeComma(nextToken: string, nesting: string): number {
  if (nesting.endsWith('T')) return Action.Reject;
  return encodeTransition(nextToken, nesting) | (nesting ? 0 : 1 << Transition.NextAttributeBit);
}

function encodeTransition(target: string, nesting: string, action = Action.None): number {
  switch (target) {
    case 'openList':
      return encodeTransition('beforeValue', `${nesting}L`);
    case 'openType':
      return encodeTransition('beforeValue', `${nesting}T`);
    case 'close':
      if (nesting === '') return encodeTransition('beforeRecord', '', Action.EndRecord);
      return encodeTransition('afterValue', nesting.slice(0, -1));
    case 'nextValue':
      return encodeComma('beforeValue', nesting);
    case 'nextAfterInteger':
      return encodeComma(nesting ? 'afterIntegerItem' : 'afterIntegerAttribute', nesting);
  }
  // There is no state for `reject`, or for a nesting that is too deep.
  const stateIndex = STATE_NAMES.indexOf(nesting + target);
  return stateIndex < 0 ? Action.Reject : (stateIndex * ROW_LENGTH) | action;
}

function addRule(row: Uint16Array, bytes: Rule[0], transition: number): void {
  if (typeof bytes !== 'string') row.fill(transition, bytes[0], bytes[1] + 1);
  else for (let index = 0; index < bytes.length; index++) row[bytes.charCodeAt(index)] = transition;
}

function createTransitions(): Uint16Array {
  const transitions = new Uint16Array(STATES.length * ROW_LENGTH);
  STATES.forEach(({ nesting, rules }, stateIndex) => {
    const row = transitions.subarray(stateIndex * ROW_LENGTH);
    for (const [bytes, target, action] of rules) {
      addRule(row, bytes, encodeTransition(target, nesting, action));
    }
  });
  return transitions;
}

/** Indexed by `state + byte`. */
export const TRANSITIONS = createTransitions();
