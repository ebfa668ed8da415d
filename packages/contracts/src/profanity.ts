import {
  assignIncrementingIds,
  englishDataset,
  englishRecommendedBlacklistMatcherTransformers,
  parseRawPattern,
  RegExpMatcher,
  type ParsedPattern,
} from 'obscenity';
import {
  ALLOWED_PHRASE_PATTERN,
  ALLOWED_WORDS,
  PHRASE_TERMS,
  PREFIX_PATTERN,
  SUBSTRING_TERMS,
  SUFFIX_PATTERN,
  WORD_TERMS,
} from './profanity-terms';

function createMatcher(patterns: ParsedPattern[]): RegExpMatcher {
  return new RegExpMatcher({
    blacklistedTerms: assignIncrementingIds(patterns),
    blacklistMatcherTransformers: englishRecommendedBlacklistMatcherTransformers,
  });
}

/** The dataset's own patterns also match inside words, which refuses Hancock, Harshita and Georgy. */
function createWholeWordMatcher(): RegExpMatcher {
  const datasetPatterns = englishDataset.build().blacklistedTerms.map((term) => term.pattern);
  return createMatcher(
    [...datasetPatterns, ...WORD_TERMS.map(parseRawPattern)].map((pattern) => ({
      ...pattern,
      requireWordBoundaryAtStart: true,
      requireWordBoundaryAtEnd: true,
    })),
  );
}

/** Splits `text` at separators, after joining each sequence of separated single characters: `a_b_c` is one word. */
function splitWords(text: string): string[] {
  const joinedText = text.replace(/[ _-]+/g, ' ').replace(/(?<=(?:^| )\S) (?=\S(?: |$))/g, '');
  return joinedText.toLowerCase().split(' ');
}

/** Digits around a word may be decoration or may stand for letters, so each reading is a candidate. */
function getDigitVariants(word: string): string[] {
  return [word, word.replace(/\d+$/, ''), word.replace(/^\d+|\d+$/g, '')];
}

function getStems(word: string): string[] {
  const unprefixedWord = word.replace(PREFIX_PATTERN, '');
  const stems = [unprefixedWord, word.replace(SUFFIX_PATTERN, ''), unprefixedWord.replace(SUFFIX_PATTERN, '')];
  return stems.filter((stem) => stem !== word);
}

/** A number is never refused, although 455 reads as a term with letters for its digits. */
function isRefusable(word: string): boolean {
  return /\D/.test(word) && !ALLOWED_WORDS.includes(word);
}

/** Detects English profanity and hate terms, also with accents, look-alike letters, digits for letters or repeats. */
export function containsProfanity(displayName: string): boolean {
  const text = displayName.normalize('NFD').replace(/\p{M}/gu, '').replace(ALLOWED_PHRASE_PATTERN, '');
  const separatedWords = splitWords(text);
  const camelCaseWords = splitWords(text.replace(/([a-z\d])([A-Z][a-z])/g, '$1 $2'));
  const words = [...separatedWords, ...camelCaseWords].flatMap(getDigitVariants).filter(isRefusable);
  // The joined words are not matched as a whole word, which would refuse a name such as Ana L.
  const compounds = getDigitVariants(separatedWords.join('')).filter(isRefusable);
  const stems = [...words, ...compounds].flatMap(getStems);
  return (
    [...words, ...compounds].some((word) => PHRASE_TERMS.includes(word)) ||
    createMatcher(SUBSTRING_TERMS.map(parseRawPattern)).hasMatch(words.join(' ')) ||
    createWholeWordMatcher().hasMatch([...words, ...stems].join(' '))
  );
}
