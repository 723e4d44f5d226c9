export { expect } from '@playwright/test';

export { test } from './fixtures';
export { doubleTap, dragByTouch, getCenter, longPress, startLongPress } from './gestures';
export { openApp, restartApp } from './openApp';
