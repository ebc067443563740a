export * from './eligibility';
export * from './name-characters';
export * from './signature';
