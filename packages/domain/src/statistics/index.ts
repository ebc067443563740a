export * from './correlation';
export * from './group-contrast';
export * from './insights';
