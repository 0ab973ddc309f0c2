export * from './backup';
export * from './backup-archive';
export * from './restore-plan';
export * from './sets-csv';
