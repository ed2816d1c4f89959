export * from './lakh';
export * from './monthlyReport';
export * from './reportFiles';
export * from './reportPeriod';
export * from './reportRecords';
