export * from './report-range';
export * from './weekly-report';
