export * from './progressChart';
export * from './projectFilter';
export * from './projectList';
export * from './projectSearch';
export * from './projectSort';
export * from './projectTotals';
export * from './summary';
