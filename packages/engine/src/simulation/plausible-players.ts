import type { RandomSource } from '../random';
import type { GridTrial } from '../rules/grid-recall';
import type { TestId } from '../types';
import type { Player, Touch } from './driver';
import { sampleBoolean, sampleNormal, sampleSkewed } from './sampling';
import { createFilterPlayer, createTouches, getCorrectPoints, getWrongPoint } from './scripted-players';

/**
 * The population that players are sampled from. Each `median` and `variation` pair parameterises `sampleSkewed`, and
 * `trialVariation` is the variation between one player's trials. These values are assumptions, not norms.
 */
const POPULATION = {
  reaction: { minTimeMs: 150, median: 115, variation: 0.4, trialVariation: 0.25, falseStartRate: 0.04 },
  precision: { median: 2.7, variation: 0.28, responseTimeMs: 650, trialVariation: 0.25 },
  gridTapInterval: { median: 340, variation: 0.2, trialVariation: 0.2 },
  visualSpan: { median: 7.2, variation: 0.27, trialVariation: 0.15 },
  scanSpan: { median: 5.2, variation: 0.27, trialVariation: 0.15 },
  goTime: { median: 480, variation: 0.14, trialVariation: 0.18, omissionRate: 0.01, wrongSideRate: 0.03 },
  stopTime: { median: 240, variation: 0.17, trialVariation: 0.12 },
};

/** Overdrive flashes a failed pattern again, and each flash adds this many cells to the player's span. */
const SPAN_GAIN_PER_RETRY = 4;
const FALSE_START_DELAY_MS = -300;

interface Trait {
  median: number;
  variation: number;
  trialVariation: number;
}

/** Samples one player's median of `trait`, and returns a function that samples that player's value for a trial. */
function createTraitSampler(random: RandomSource, trait: Trait): () => number {
  const playerMedian = sampleSkewed(random, trait.median, trait.variation);
  return () => sampleSkewed(random, playerMedian, trait.trialVariation);
}

function sampleReactionPlayer(random: RandomSource): Player<'reaction'> {
  const { minTimeMs, falseStartRate } = POPULATION.reaction;
  const sampleExtraTimeMs = createTraitSampler(random, POPULATION.reaction);
  return (trial) => {
    const delayMs = sampleBoolean(random, falseStartRate) ? FALSE_START_DELAY_MS : minTimeMs + sampleExtraTimeMs();
    return createTouches(getCorrectPoints(trial), delayMs);
  };
}

function sampleGridPlayer(random: RandomSource, span: Trait, spanGainPerRetry: number): (trial: GridTrial) => Touch[] {
  const sampleSpan = createTraitSampler(random, span);
  const sampleIntervalMs = createTraitSampler(random, POPULATION.gridTapInterval);
  return (trial) => {
    const recalledCount = Math.floor(sampleSpan() + trial.retryIndex * spanGainPerRetry);
    const recalledPoints = getCorrectPoints(trial).slice(0, recalledCount);
    const isCleared = recalledCount >= trial.targetCells.length;
    return createTouches(isCleared ? recalledPoints : [...recalledPoints, getWrongPoint(trial)], sampleIntervalMs());
  };
}

function samplePrecisionPlayer(random: RandomSource): Player<'precision'> {
  const { responseTimeMs, trialVariation } = POPULATION.precision;
  const sampleSpreadPercent = createTraitSampler(random, POPULATION.precision);
  return ({ target }) => {
    const spread = sampleSpreadPercent() / 100;
    const point = { x: sampleNormal(random, target.x, spread), y: sampleNormal(random, target.y, spread) };
    return createTouches([point], sampleSkewed(random, responseTimeMs, trialVariation));
  };
}

function sampleFilterPlayer(random: RandomSource): Player<'filter'> {
  const { omissionRate, wrongSideRate } = POPULATION.goTime;
  const sampleGoTimeMs = createTraitSampler(random, POPULATION.goTime);
  const sampleStopTimeMs = createTraitSampler(random, POPULATION.stopTime);
  return (trial) => {
    if (sampleBoolean(random, omissionRate)) {
      return [];
    }
    const touches = createFilterPlayer(sampleGoTimeMs(), sampleStopTimeMs())(trial);
    const isWrongSide = sampleBoolean(random, wrongSideRate);
    return isWrongSide ? touches.map((touch) => ({ ...touch, ...getWrongPoint(trial) })) : touches;
  };
}

const PLAYER_SAMPLER_BY_TEST: { [Test in TestId]: (random: RandomSource) => Player<Test> } = {
  visual: (random) => sampleGridPlayer(random, POPULATION.visualSpan, 0),
  overdrive: (random) => sampleGridPlayer(random, POPULATION.visualSpan, SPAN_GAIN_PER_RETRY),
  reaction: sampleReactionPlayer,
  precision: samplePrecisionPlayer,
  filter: sampleFilterPlayer,
  scan: (random) => sampleGridPlayer(random, POPULATION.scanSpan, 0),
};

/** An honest player with sampled abilities, who makes mistakes and occasionally gets no score. */
export function samplePlausiblePlayer<Test extends TestId>(test: Test, random: RandomSource): Player<Test> {
  return PLAYER_SAMPLER_BY_TEST[test](random);
}
