import { TEST_IDS } from '@benchmark/engine';
import { simulateLongestRun, simulateRun } from '@benchmark/engine/simulation';
import { expect, test } from 'vitest';
import { submitRunRequestSchema } from '../src';

const SEED = '0123456789abcdef0123456789abcdef';
const TAP = { t: 0, type: 'tap', x: 0.5, y: 0.5, cell: null };
const MAX_BODY_BYTES = 1_000_000;

function createRequest(overrides: object) {
  return {
    ...simulateRun({ test: 'reaction', seed: SEED }),
    id: '5b1e0c52-6f0e-4f5b-9d53-0c1b7a3e9f10',
    mode: 'free',
    dailyDate: null,
    challengeId: null,
    isRepeatBoard: false,
    startedAt: '2027-01-11T09:41:00.000Z',
    ...overrides,
  };
}

test.each(TEST_IDS)('accepts the longest legal %s log unchanged', (testId) => {
  const request = createRequest(simulateLongestRun({ test: testId, seed: SEED }));

  expect(submitRunRequestSchema.parse(request)).toEqual(request);
});

test('the most events that the schema accepts fit in a 1 MB body', () => {
  const events = Array(5000).fill({ t: 1_799_999, type: 'stimulusOff', x: 0.1234, y: 0.1234, cell: null });

  expect(JSON.stringify(submitRunRequestSchema.parse(createRequest({ events }))).length).toBeLessThan(MAX_BODY_BYTES);
});

test('converts challengeId to capitals', () => {
  expect(submitRunRequestSchema.parse(createRequest({ challengeId: 'k7mp2xqa' })).challengeId).toBe('K7MP2XQA');
});

test.each([
  ['id', { id: 'run-1' }],
  ['test', { test: 'typing' }],
  ['seed', { seed: 'a\0b' }],
  ['dailyDate', { dailyDate: '2027-02-30' }],
  ['challengeId', { challengeId: 'K7MP2XQ0' }],
  ['score', { score: 1e308 }],
  ['startedAt', { startedAt: 'yesterday' }],
  ['events', { events: Array(5001).fill(TAP) }],
  ['events.0.t', { events: [{ ...TAP, t: 0.5 }] }],
  ['events.0.x', { events: [{ ...TAP, x: 1.5 }] }],
])('names %s when it is invalid', (expectedPath, overrides) => {
  const { error } = submitRunRequestSchema.safeParse(createRequest(overrides));

  expect(error?.issues.map((issue) => issue.path.join('.'))).toEqual([expectedPath]);
});
