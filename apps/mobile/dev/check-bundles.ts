import { globSync, readFileSync } from 'node:fs';
import { z } from 'zod';

/** The first 8 bytes of a Hermes bytecode file. */
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(apps|packages)\/[^/]+\/(dev|test|bench|src\/simulation)\/|\/sql\.js\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Throws unless `expo export` has written one Hermes bundle for `platform` that holds only production modules. */
function checkBundle(platform: string): void {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  if (bundlePath === undefined) {
    throw new Error(`dist has no Hermes bundle for ${platform}`);
  }
  const bytecode = readFileSync(bundlePath);
  if (!bytecode.toString('hex', 0, HERMES_MAGIC_HEX.length / 2).startsWith(HERMES_MAGIC_HEX)) {
    throw new Error(`${bundlePath} is not Hermes bytecode`);
  }
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  if (!sources.includes('/apps/mobile/src/app.tsx')) {
    throw new Error(`The source map of ${bundlePath} does not list paths relative to the repository root`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${bytecode.length} bytes of Hermes bytecode from ${sources.length} production modules`);
}

['ios', 'android'].forEach(checkBundle);
