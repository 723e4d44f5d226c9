import type { Translation } from '../translation';

export const backup: Translation<'backup'> = {
  section: 'データ',
  backUp: 'バックアップ',
  prompt: '1か月以上バックアップしていない変更があります。',
  promptAction: '作成',
  restore: '復元',
  restoreHint: 'すべてのデータを置き換え',
  restoreFromBackup: 'バックアップから復元',
  lastBackup: {
    never: 'まだ作成していません',
    today: '前回のバックアップ：今日',
    daysAgo_other: '前回のバックアップ：{{count}}日前',
  },
  counts: {
    events: 'イベント',
    photos: '写真',
    attachments: 'チケット',
    tags: 'タグ',
    userGenres: 'マイジャンル',
  },
  creating: {
    title: 'バックアップを作成中',
    message: 'イベント、写真、設定を1つのファイルにまとめています。',
  },
  ready: {
    title: '保存の準備ができました',
    message:
      'この端末以外の場所に保管してください。パスワードはないため、ファイルがあれば誰でも中身を見られます。',
    missingPhotos_other: '写真{{count}}枚はこの端末に見つからないため、含まれていません。',
    missingAttachments_other: 'チケット{{count}}枚はこの端末に見つからないため、含まれていません。',
    exportFailed: 'バックアップを送れませんでした。もう一度試すか、別の保存先を選んでください。',
  },
  exported: { saveFile: 'バックアップを保存しました', shareFile: 'バックアップを共有しました' },
  backupFailed: {
    tooLargeHint: '不要なイベントを削除してから、もう一度バックアップしてください。',
    title: '作成できませんでした',
  },
  checking: {
    title: 'バックアップを確認中',
    message: '確定するまで、この端末のデータは変わりません。',
  },
  confirming: {
    title: '復元しますか？',
    replaceMessage: 'イベント、写真、設定がすべて置き換わります。元には戻せません。',
    emptyMessage: 'バックアップのイベント、写真、設定をこの端末に取り込みます。',
    damagedMessage:
      'イベントと設定がすべて置き換わります。バックアップにない写真とチケットは、設定の「データ」に残ります。',
    currentColumn: 'この端末',
    backupColumn: 'バックアップ',
    comparison: '{{label}}：この端末は{{current}}、バックアップは{{backup}}',
    missingPhotos_other:
      '写真{{count}}枚がこのファイルにありません。それ以外はすべて復元されます。',
    missingAttachments_other: 'チケット{{count}}枚はこのファイルにないため、復元しても開けません。',
    backUpFirst: '先にバックアップ',
    backedUp: '今のデータは保存済みです。',
    replace: 'すべて置き換える',
  },
  restoring: {
    title: 'バックアップを復元中',
    message: 'すべて取り込み終わるまで、現在のデータは置き換わりません。',
  },
  restored_other: '{{formattedCount}}件のイベントを復元しました',
  reminderSwitchedOff: '通知が許可されていないため、毎日のリマインダーをオフにしました。',
  chooseFile: 'ファイルを選ぶ',
  unchanged: 'データは変更されていません。',
  failure: {
    notZip: {
      title: 'zipファイルではありません',
      message: '名前が「wend-backup」で始まり「.zip」で終わるファイルを選んでください。',
    },
    damaged: {
      title: 'ファイルが壊れています',
      message:
        'コピーが途中で止まった可能性があります。ダウンロードまたはコピーをやり直してください。',
    },
    dataFileMissing: {
      title: 'Wendのバックアップではありません',
      message:
        'このzipファイルにはWendのdata.jsonがありません。名前が「wend-backup」で始まるファイルを選んでください。',
    },
    multipleBackups: {
      title: 'バックアップが複数あります',
      message: 'ファイルを展開し、復元したいバックアップだけを圧縮し直してください。',
    },
    newerVersion: {
      title: 'アップデートが必要です',
      message:
        'このバックアップは新しいバージョンのWendで作成されました。アプリをアップデートしてから、もう一度お試しください。',
    },
    invalidJson: {
      title: 'バックアップを読み取れません',
      message:
        'data.jsonが正しいJSON形式ではありません。ファイルを編集した場合は、元のファイルをお試しください。',
    },
    invalidRow: {
      title: 'データに誤りがあります',
      message:
        'Wendで扱えない値が含まれています。ファイルを編集した場合は、元のファイルをお試しください。',
    },
    duplicateRow: {
      title: 'データが重複しています',
      message:
        '同じデータが複数含まれています。ファイルを編集した場合は、元のファイルをお試しください。',
    },
    danglingReference: {
      title: 'データが欠けています',
      message:
        'バックアップにないデータを参照しています。ファイルを編集した場合は、元のファイルをお試しください。',
    },
    unsafePath: {
      title: '安全に復元できません',
      message:
        '写真フォルダの外のファイルを参照しています。Wendが作成したままのバックアップを使ってください。',
    },
    dataTooLarge: {
      title: 'バックアップが大きすぎます',
      message: 'バックアップの上限は、写真とチケットを除いて128 MB（イベント約50,000件）です。',
    },
    insufficientSpace: {
      title: '空き容量が足りません',
      message: 'この端末の空き容量を{{size}}以上増やしてから、もう一度お試しください。',
    },
    databaseDamaged: {
      title: 'データが壊れています',
      message: 'この端末のデータの一部が壊れています。以前のバックアップから復元してください。',
    },
    storageFailure: {
      title: '復元できませんでした',
      message:
        'ファイルを読み書きできませんでした。端末の空き容量を確認して、もう一度お試しください。',
    },
  },
};
