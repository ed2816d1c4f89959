export * from './bounds';
export * from './projectFilter';
