export * from './logged-event';
export * from './relapse-checklist';
