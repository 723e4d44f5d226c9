export * from '../../e2e/support';
export * from './captureScreen';
export * from './controls';
export * from './faults';
export * from './navigation';
export { translate } from './translate';
