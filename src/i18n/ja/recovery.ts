import type { Translation } from '../translation';

export const recovery: Translation<'recovery'> = {
  damage: {
    title: 'データが壊れています',
    message:
      'イベントを保存したファイルを開けません。バックアップから復元してください。写真とチケットはこの端末に残っています。',
    partialMessage:
      'イベントを保存したファイルの一部を読み取れません。バックアップから復元してください。写真とチケットはこの端末に残っています。',
    continue: 'このまま続ける',
  },
  reset: {
    action: '復元せずに始める',
    title: '復元せずに始めますか？',
    message: 'リストは空になり、元には戻せません。写真とチケットは、設定の「データ」に残ります。',
    confirm: '空のリストで始める',
  },
  count: {
    photos_other: '写真{{formattedCount}}枚',
    attachments_other: 'チケット{{formattedCount}}枚',
    both: '{{photos}}と{{attachments}}',
  },
  summary: 'イベントのない{{countText}}',
  deleteTitle: '{{countText}}を削除しますか？',
  photos: {
    title: '見つかった写真',
    message:
      'どのイベントにも属さない写真がこの端末にあります。バックアップには含まれません。zipファイルとして保存するか、削除してください。',
    saving: '写真を保存中',
    saved: '写真を保存しました',
    saveFailed: '写真を保存できませんでした。もう一度試すか、別の保存先を選んでください。',
    deleteMessage: '元には戻せません。イベントの写真には影響しません。',
    deleted: '見つかった写真を削除しました',
    deleteFailed: '写真を削除できませんでした。もう一度お試しください。',
  },
  files: {
    title: '見つかったファイル',
    message:
      'どのイベントにも属さないファイルがこの端末にあります。バックアップには含まれません。zipファイルとして保存するか、削除してください。',
    saving: 'ファイルを保存中',
    saved: 'ファイルを保存しました',
    saveFailed: 'ファイルを保存できませんでした。もう一度試すか、別の保存先を選んでください。',
    deleteMessage: '元には戻せません。イベントの写真とチケットには影響しません。',
    deleted: '見つかったファイルを削除しました',
    deleteFailed: 'ファイルを削除できませんでした。もう一度お試しください。',
  },
};
