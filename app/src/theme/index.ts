export * from './context';
export * from './layout';
export * from './measures';
export * from './palette';
