import type { Translation } from '../translation';

export const validation: Translation<'validation'> = {
  invalid: 'この値は保存できません。',
  titleRequired: 'タイトルを入力してください。',
  titleTooLong: 'タイトルは100文字までです。',
  notesTooLong: 'メモは5,000文字までです。',
  dateOutOfRange: '1900年から2199年までの日付を選んでください。',
  endDateBeforeDate: '終了日は開始日以降にしてください。',
  untilBeforeDate:
    '繰り返しがこの日付より前に終わります。日付を早めるか、「繰り返しの終了」を延ばしてください。',
  tooManyOccurrences: 'イベントが1,000件を超えます。間隔を長くするか、期間を短くしてください。',
  nameRequired: '名前を入力してください。',
  tagNameTooLong: 'タグは30文字までです。',
  genreNameTooLong: 'ジャンル名は30文字までです。',
  genreNameTaken: '同じ名前のジャンルがすでにあります。',
  serverUrlTooLong: 'サーバーのURLは200文字までです。',
  serverUrlNotHttps: '暗号化された通信のみ使えます。https:// で始まるURLにしてください。',
  serverUrlInvalid: 'https://maps.example.org のように入力してください。?、#、@ は使えません。',
  labelTooLong: '項目名は100文字までです。',
  destinationNameTooLong: '名前は200文字までです。',
  attachmentNameTooLong: '名前は100文字以内で入力してください。',
  queryTooShort: '2文字以上入力してください。',
  queryTooLong: '検索語は200文字までです。',
  checklistTextRequired: 'やることを入力してください。',
  checklistTextTooLong: 'やることは1件100文字までです。',
  tooManyChecklistItems: 'やることは1つのイベントにつき200件までです。',
};
