import type { Translation } from '../translation';

export const recovery: Translation<'recovery'> = {
  photos: {
    title: '見つかった写真',
    count_other: 'イベントのない写真{{formattedCount}}枚',
    message:
      'どのイベントにも属さない写真がこの端末にあります。バックアップには含まれません。zipファイルとして保存するか、削除してください。',
    saving: '写真を保存中',
    saved: '写真を保存しました',
    saveFailed: '写真を保存できませんでした。もう一度試すか、別の保存先を選んでください。',
    deleteTitle_other: '{{formattedCount}}枚を削除しますか？',
    deleteMessage: '元には戻せません。イベントの写真には影響しません。',
    deleted: '見つかった写真を削除しました',
    deleteFailed: '写真を削除できませんでした。もう一度お試しください。',
  },
};
