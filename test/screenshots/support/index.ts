export * from '../../e2e/support';
export { captureScreen } from './captureScreen';
export { SCREENSHOT_LANGUAGE } from './settings';
export { translate } from './translate';
