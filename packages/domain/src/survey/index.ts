export * from './answer-validation';
export * from './survey-definition';
export * from './survey-draft';
export * from './survey-follow-up';
export * from './survey-scores';
