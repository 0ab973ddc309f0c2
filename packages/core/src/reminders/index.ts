export * from './build-reminder-requests';
export * from './reminder';
