import { createDefaultDisplayName } from '@benchmark/contracts';
import { getElement } from '@benchmark/engine';
import { randomInt } from 'node:crypto';

const ADJECTIVES =
  'amber brisk calm cobalt coral dusky early frosty golden hazel idle jade keen lunar misty nimble polar quiet rapid silver swift tidal velvet wild';
const NOUNS =
  'badger birch comet crane ember falcon fern finch fox heron koi lynx maple marten moth orbit otter pebble pixel quartz raven sparrow tern wren';

function sampleElement<Element>(elements: Element[]): Element {
  return getElement(elements, randomInt(elements.length));
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** A generated handle in one of the styles that players use. */
export function sampleDisplayName(): string {
  const adjective = sampleElement(ADJECTIVES.split(' '));
  const noun = sampleElement(NOUNS.split(' '));
  return sampleElement([
    `${adjective}_${noun}`,
    `${adjective}-${noun}`,
    `${capitalizeWord(adjective)}${capitalizeWord(noun)}`,
    `${capitalizeWord(adjective)} ${capitalizeWord(noun)}`,
    `${noun}${randomInt(10, 100)}`,
    createDefaultDisplayName(randomInt(10_000)),
  ]);
}
