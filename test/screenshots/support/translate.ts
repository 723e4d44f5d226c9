import { i18n } from '../../../src/i18n';
import { SCREENSHOT_LANGUAGE } from './settings';

/** Returns the app's text in the screenshot language, as in `translate('home:addEvent')`. */
export const translate = i18n.getFixedT(SCREENSHOT_LANGUAGE) as typeof i18n.t;
