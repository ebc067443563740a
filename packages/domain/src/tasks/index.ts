export * from './task-events';
export * from './task-metrics';
export * from './task-result';
