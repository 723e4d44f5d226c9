import type { Translation } from '../translation';

export const startup: Translation<'startup'> = {
  openFailure: {
    title: 'イベントを開けませんでした',
    message: 'データは削除されていません。端末の空き容量を確認して、もう一度お試しください。',
  },
  newerSchema: {
    title: 'アップデートが必要です',
    message:
      'このデータは新しいバージョンのWendで保存されたもので、そのまま残っています。アプリをアップデートしてから、もう一度お試しください。',
  },
  draft: {
    title: '編集を続けますか？',
    newEventMessage: 'このイベントを保存する前にWendが終了しました。',
    savedEventMessage: 'このイベントの変更を保存する前にWendが終了しました。',
    eventDeleted: '元のイベントは削除されています。続けると、新しいイベントとして保存できます。',
    untitled: 'タイトル未入力',
    newPhotos_other: '新しい写真{{count}}枚',
    continue: '続ける',
  },
};
