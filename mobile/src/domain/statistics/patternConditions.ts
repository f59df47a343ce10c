/** The conditions whose share of all hours is known, so that a log can be compared with chance. */
import { MOON_PHASE_NAMES, MOON_PHASES } from '../forecast/moon';
import type { HourConditions } from './annotatedCatch';

export interface PatternCondition {
  attribute: keyof HourConditions;
  value: string;
  /** Follows "came" in a sentence for the angler. */
  phrase: string;
  /** The share of all hours in which the condition holds. */
  expectedShare: number;
  /** Precedes that share in the sentence. */
  coveragePhrase: string;
}

type ConditionRow = [value: string, phrase: string, expectedShare: number, coveragePhrase: string];

const TIDE_CYCLE_HOURS = 12.42;
/** High and low tide are the hour around each turn. */
const TIDE_TURN_SHARE = 1 / TIDE_CYCLE_HOURS;

function createConditions(
  attribute: keyof HourConditions,
  rows: ConditionRow[],
): PatternCondition[] {
  return rows.map(([value, phrase, expectedShare, coveragePhrase]) => ({
    attribute,
    value,
    phrase,
    expectedShare,
    coveragePhrase,
  }));
}

export const PATTERN_CONDITIONS: PatternCondition[] = [
  ...createConditions('solunarWindow', [
    ['major', 'in a major window', 4 / 24, 'those cover'],
    ['minor', 'in a minor window', 2 / 24, 'those cover'],
  ]),
  ...createConditions('twilight', [
    ['dawn', 'at dawn', 2 / 24, 'it covers'],
    ['dusk', 'at dusk', 2 / 24, 'it covers'],
  ]),
  ...createConditions('tideState', [
    ['rising', 'on a rising tide', 0.5 - TIDE_TURN_SHARE, 'it covers'],
    ['falling', 'on a falling tide', 0.5 - TIDE_TURN_SHARE, 'it covers'],
    ['high', 'at high tide', TIDE_TURN_SHARE, 'it covers'],
    ['low', 'at low tide', TIDE_TURN_SHARE, 'it covers'],
  ]),
  ...createConditions(
    'moonPhase',
    MOON_PHASES.map((phase) => [
      phase,
      `around the ${MOON_PHASE_NAMES[phase].toLowerCase().replace(' moon', '')} moon`,
      1 / MOON_PHASES.length,
      'it covers',
    ]),
  ),
];
