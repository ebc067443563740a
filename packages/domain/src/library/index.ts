export * from './library-topic';
