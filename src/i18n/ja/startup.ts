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
};
