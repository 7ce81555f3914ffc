export * from './apps.ts';
export * from './backendAddress.ts';
export * from './console.ts';
export * from './errors.ts';
export * from './logs.ts';
export * from './routes.ts';
export * from './session.ts';
export * from './sockets.ts';
