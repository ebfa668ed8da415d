import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../../..');

/** The app, the text that it shares and the link's web page. The disclaimer denies such claims, and is in none of them. */
const SOURCE_PATTERNS = [
  'apps/mobile/src/**/*.{ts,tsx}',
  'apps/server/src/challenge-page/*.ts',
  'packages/contracts/src/display-name.ts',
  'packages/engine/src/path-grid.ts',
];

const CLAIM_PATTERN =
  /\b(health\w*|medical\w*|diagnos\w*|brain\w*|cogniti\w+|mental\w*|neuro\w*|train(s|ed|ing)?|improv\w+|boost\w*|sharp\w*|smart\w*|intelligen\w+|IQ|abilit\w+|talent\w*|gifted|genius|skill\w*|impair\w*|declin\w+|dementia|ADHD|symptom\w*|therap\w+|your age|(above|below) average|(ab)?normal for)\b/i;

/** Every string literal, template part and JSX text of a file. */
function extractStrings(filePath: string) {
  const strings = [];
  function visitNode(node) {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) {
      strings.push(node.text.replace(/\s+/g, ' '));
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(filePath, readFileSync(filePath, 'utf8'), ts.ScriptTarget.Latest));
  return strings;
}

const sourceStrings = globSync(SOURCE_PATTERNS.map((pattern) => path.join(REPOSITORY_DIRECTORY, pattern))).flatMap(
  extractStrings,
);

test('scans the text of the screens', () => {
  expect(sourceStrings).toContain('Not enough players yet');
});

test.each(['Train your brain', 'Your memory is above average', 'Improve your reflexes', 'A healthy result'])(
  'detects the claim %j',
  (claim) => {
    expect(claim).toMatch(CLAIM_PATTERN);
  },
);

test('finds no health or ability claim', () => {
  const claims = sourceStrings.filter((text) => CLAIM_PATTERN.test(text));

  expect(claims).toEqual([]);
});
