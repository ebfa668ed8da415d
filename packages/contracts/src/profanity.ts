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

/** `word` without the digits around it. Digits inside it may stand for letters. */
function trimDigits(word: string): string {
  return word.replace(/^\d+|\d+$/g, '');
}

function getStems(word: string): string[] {
  const unprefixedWord = word.replace(PREFIX_PATTERN, '');
  const stems = [unprefixedWord, word.replace(SUFFIX_PATTERN, ''), unprefixedWord.replace(SUFFIX_PATTERN, '')];
  return stems.filter((stem) => stem !== word);
}

/** Detects English profanity and hate terms, also with accents, look-alike letters, digits for letters or repeats. */
export function containsProfanity(displayName: string): boolean {
  const text = displayName.normalize('NFD').replace(/\p{M}/gu, '').replace(ALLOWED_PHRASE_PATTERN, '');
  const separatedWords = splitWords(text);
  const camelCaseWords = splitWords(text.replace(/([a-z\d])([A-Z][a-z])/g, '$1 $2'));
  const words = [...separatedWords, ...camelCaseWords]
    .filter((word) => trimDigits(word) !== '')
    .flatMap((word) => [word, trimDigits(word)]);
  const compound = trimDigits(separatedWords.join(''));

  const substringMatcher = createMatcher(SUBSTRING_TERMS.map(parseRawPattern));
  const wholeWordMatcher = createWholeWordMatcher();
  const refusableWords = words.filter((word) => !ALLOWED_WORDS.includes(trimDigits(word)));
  const stems = [...refusableWords, ...(ALLOWED_WORDS.includes(compound) ? [] : [compound])].flatMap(getStems);
  return (
    [...SUBSTRING_TERMS, ...WORD_TERMS].includes(compound) ||
    substringMatcher.hasMatch(words.join(' ')) ||
    wholeWordMatcher.hasMatch([...refusableWords, ...stems].join(' '))
  );
}
