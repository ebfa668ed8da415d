import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { createRequire } from 'node:module';
import { transformSync } from '@babel/core';
import blockScopingPlugin from '@babel/plugin-transform-block-scoping';
import { buildSync } from 'esbuild';
import { expect, test } from 'vitest';
import { ENGINE_VERSION, TEST_IDS } from '../../src';
import { GOLDEN_RUNS, replayGoldenRuns } from './golden-runs';

const HERMES_PATH_BY_PLATFORM = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const isHermesUnavailable = process.platform === 'linux' && process.arch !== 'x64';

const EXPECTED_REPLAYS = GOLDEN_RUNS.map(({ boardSha256, score }) => ({
  boardSha256,
  result: { status: 'verified', score },
}));

function hashBoards(replays: ReturnType<typeof replayGoldenRuns>) {
  return replays.map(({ boardJson, result }) => ({
    boardSha256: createHash('sha256').update(boardJson).digest('hex'),
    result,
  }));
}

/** Hermes 0.12 implements ES2019 without block scoping. */
function runOnHermes(source: string) {
  const { outputFiles } = buildSync({
    stdin: { contents: source, resolveDir: import.meta.dirname },
    bundle: true,
    target: 'es2019',
    write: false,
  });
  const { code } = transformSync(outputFiles[0].text, { configFile: false, plugins: [blockScopingPlugin] });
  const hermesPath = createRequire(import.meta.url).resolve(
    `hermes-engine-cli/${HERMES_PATH_BY_PLATFORM[process.platform]}`,
  );
  return execFileSync(hermesPath, ['-w', '-'], { input: code, encoding: 'utf8' });
}

test('every test has a golden run for the current engine version', () => {
  const currentRuns = GOLDEN_RUNS.filter((run) => run.engineVersion === ENGINE_VERSION);

  expect(new Set(currentRuns.map((run) => run.test))).toEqual(new Set(TEST_IDS));
});

test('golden runs give their committed boards and scores on Node', () => {
  expect(hashBoards(replayGoldenRuns())).toEqual(EXPECTED_REPLAYS);
});

test.skipIf(isHermesUnavailable)('golden runs give their committed boards and scores on the Hermes VM', () => {
  const output = runOnHermes(`
    import { replayGoldenRuns } from './golden-runs';
    print(JSON.stringify(replayGoldenRuns()));
  `);

  expect(hashBoards(JSON.parse(output))).toEqual(EXPECTED_REPLAYS);
});
