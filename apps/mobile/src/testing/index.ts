export * from './create-test-platform';
export * from './record-builders';
export * from './render-app';
export * from './seed-account';
export * from './survey-steps';
