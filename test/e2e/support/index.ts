export { expect } from '@playwright/test';

export {
  getButton,
  getGroup,
  getHeading,
  selectOption,
  selectTab,
  tapButton,
  toggleSwitch,
} from './controls';
export { chooseFiles, downloadFile, extractPdfText } from './files';
export type { ChosenFiles, DownloadedFile } from './files';
export { test } from './fixtures';
export {
  doubleTapElement,
  dragByTouch,
  getCenter,
  longPressElement,
  tapElement,
  startLongPress,
} from './gestures';
export { openApp, restartApp, setCurrentTime } from './openApp';
