import { about } from './about';
import { attachments } from './attachments';
import { backup } from './backup';
import { checklist } from './checklist';
import { common } from './common';
import { copy } from './copy';
import { costs } from './costs';
import { destinations } from './destinations';
import { detail } from './detail';
import { editor } from './editor';
import { exchange } from './exchange';
import { genres } from './genres';
import { home } from './home';
import { insights } from './insights';
import { pdf } from './pdf';
import { photos } from './photos';
import { places } from './places';
import { recovery } from './recovery';
import { recurrence } from './recurrence';
import { reminder } from './reminder';
import { route } from './route';
import { schedule } from './schedule';
import { selection } from './selection';
import { settings } from './settings';
import { spreadsheet } from './spreadsheet';
import { startup } from './startup';
import { tags } from './tags';
import { trips } from './trips';
import { validation } from './validation';

export const ja = {
  about,
  attachments,
  backup,
  checklist,
  common,
  copy,
  costs,
  destinations,
  detail,
  editor,
  exchange,
  genres,
  home,
  insights,
  pdf,
  photos,
  places,
  recovery,
  recurrence,
  reminder,
  route,
  schedule,
  selection,
  settings,
  spreadsheet,
  startup,
  tags,
  trips,
  validation,
};
