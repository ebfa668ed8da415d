/** The build of sql.js that embeds its WebAssembly, and so needs no asset URL in the browser or in Jest. */
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
