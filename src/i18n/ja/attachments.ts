import type { Translation } from '../translation';

export const attachments: Translation<'attachments'> = {
  title: 'チケット',
  defaultName: 'チケット',
  image: '画像',
  pdf: 'PDF · {{size}}',
  add: 'チケットを追加',
  addHint: '{{maxMegabytes}} MBまでの画像やPDFをそのまま保存します。オフラインでも開けます。',
  source: {
    photoLibrary: { label: 'ライブラリから選ぶ', hint: 'スクリーンショットや写真' },
    files: { label: 'ファイルを選ぶ', hint: 'PDFや画像' },
  },
  full: 'チケットは1件のイベントに{{maxCount}}枚までです。追加するには、どれかを削除してください。',
  adding: 'チケットを追加しています…',
  added_other: 'チケットを{{count}}枚追加しました',
  pickerFailed: 'ファイルを開けませんでした。もう一度お試しください。',
  failure: {
    namedFile: '「{{fileName}}」は追加できませんでした。{{reason}}',
    files_other: '{{count}}件のファイルを追加できませんでした。{{reason}}',
    reason: {
      tooMany: 'チケットは1件のイベントに{{maxCount}}枚までです。',
      tooLarge: 'チケットは{{maxMegabytes}} MBまでです。スクリーンショットをお試しください。',
      unsupportedType: 'PDFか、JPEGやPNGなどの画像を選んでください。',
      unreadable: 'ファイルが開けることと端末の空き容量を確認して、もう一度お試しください。',
    },
  },
  options: '{{name}}の操作',
  rename: { action: '名前を変更', title: 'チケットの名前を変更', name: '名前' },
  deletion: {
    title: '「{{name}}」を削除しますか？',
    message: 'Wendに保存したチケットを削除します。元には戻せません。',
    done: 'チケットを削除しました',
    failed: 'チケットを削除できませんでした。もう一度お試しください。',
  },
  openFailure: {
    fileMissing: 'チケットのファイルが見つかりません。削除して、追加し直してください。',
    noViewer: 'PDFを開けるアプリがありません。インストールしてから、もう一度お試しください。',
    unknown: 'チケットを開けませんでした。もう一度お試しください。',
  },
  viewer: {
    position: '{{title}} · {{number}} / {{total}}',
    previous: '前のチケット',
    next: '次のチケット',
    unavailableTitle: 'チケットを表示できません',
    unavailableMessage: 'ファイルが見つからないか、壊れています。削除して、追加し直してください。',
  },
};
