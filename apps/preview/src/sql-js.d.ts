// This build embeds its WebAssembly, so Metro needs no asset configuration.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
