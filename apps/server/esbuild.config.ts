import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// The workspace packages are TypeScript source, so the bundle includes them. The others load from node_modules.
await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@benchmark/')),
  logLevel: 'info',
});
