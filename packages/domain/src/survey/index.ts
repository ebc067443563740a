export * from './answer-validation';
export * from './survey-definition';
export * from './survey-scores';
