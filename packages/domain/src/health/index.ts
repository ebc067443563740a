export * from './daily-aggregation';
export * from './daily-sleep';
export * from './health-metrics';
export * from './time-range';
