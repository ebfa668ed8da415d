export * from './challenge-id';
export * from './challenges';
export * from './display-name';
export * from './errors';
export * from './identity';
export * from './rankings';
export * from './runs';
export * from './test-names';
