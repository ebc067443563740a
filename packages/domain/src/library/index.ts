export * from './crisis';
export * from './entry-search';
export * from './library-entry';
export * from './library-topic';
export * from './query-interpretation';
export * from './spelling';
export * from './vocabulary';
export { splitWords } from './words';
