export * from './projectFilter';
