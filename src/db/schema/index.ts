export * from './device';
export * from './synced';
