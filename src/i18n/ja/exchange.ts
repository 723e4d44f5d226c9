import type { Translation } from '../translation';

export const exchange: Translation<'exchange'> = {
  section: 'カレンダーと表計算',
  untitled: '無題のイベント',
  event: {
    action: 'カレンダーに追加',
    hint: '.icsファイルとして共有',
    failed: 'カレンダーファイルを共有できませんでした。',
  },
  calendar: {
    action: 'カレンダーを書き出す',
    hint: '全イベントを.ics形式で',
    message:
      'カレンダーアプリで読み込めるファイルです。写真や費用は含まれないため、バックアップにはなりません。',
    eventCount_other: 'イベント{{formattedCount}}件',
    emptyTitle: 'イベントがまだありません',
    emptyMessage: '「行った」か「行きたい」にイベントを追加すると、書き出せます。',
    saveFile: 'カレンダーファイルを保存しました',
    shareFile: 'カレンダーファイルを共有しました',
  },
  costs: {
    section: '表計算',
    action: '費用を書き出す',
    hint: '全予算項目をCSV形式で',
    message:
      '表計算アプリで開けるファイルです。すべての年と両方のリストの予算項目が1行ずつ入っています。',
    eventCount_other: 'イベント{{formattedCount}}件の費用',
    emptyTitle: '費用がまだありません',
    emptyMessage: 'イベントに予算項目を追加すると、書き出せます。',
    saveFile: 'CSVファイルを保存しました',
    shareFile: 'CSVファイルを共有しました',
  },
  export: {
    writing: 'ファイルを作成中',
    writeFailed:
      'ファイルを作成できませんでした。端末の空き容量を確認して、もう一度お試しください。',
    sendFailed: 'ファイルを送れませんでした。もう一度試すか、別の保存先を選んでください。',
  },
  column: {
    date: '日付',
    title: 'タイトル',
    list: 'リスト',
    genre: 'ジャンル',
    tags: 'タグ',
    category: 'カテゴリ',
    label: '項目名',
    currency: '通貨',
    budget: '予算',
    actual: '実費',
  },
  import: {
    action: 'カレンダーを取り込む',
    hint: '.icsファイルから追加',
    pickFailed: 'ファイルを開けませんでした。端末にダウンロードしてから、もう一度お試しください。',
    title: '取り込み',
    from: '取り込み元',
    reading: 'カレンダーを読み込み中',
    newCount_other: '新しいイベント{{formattedCount}}件',
    skipped: '{{formattedCount}}件をスキップ',
    shortened: '{{formattedCount}}件を短縮',
    moreCount: 'ほか{{formattedCount}}件',
    listLabel: {
      want: '「行きたい」へ · {{formattedCount}}件',
      went: '「行った」へ · {{formattedCount}}件',
    },
    selectAll: '全選択',
    selectNone: '全解除',
    selectList: { label: '選択', description: '「{{list}}」をすべて選択' },
    deselectList: { label: '解除', description: '「{{list}}」の選択をすべて解除' },
    submit_other: '{{formattedCount}}件のイベントを追加',
    submitEmpty: '追加するイベントを選択',
    adding: 'イベントを追加中',
    addedEvent: '「{{title}}」を追加しました',
    added_other: '{{formattedCount}}件のイベントを追加しました',
    addFailed: 'イベントを追加できませんでした。端末の空き容量を確認して、もう一度お試しください。',
    chooseAnother: '別のファイルを選ぶ',
  },
  outcome: {
    noEvents: {
      title: 'このカレンダーは空です',
      message: 'ファイルにイベントがありません。タスクやリマインダーは取り込まれません。',
    },
    nothingNew: {
      title: 'すべて登録済みです',
      message: 'このファイルから取り込めるイベントは、すべてWendにあります。',
    },
    allSkipped: {
      title: '追加できません',
      message: 'すべてのイベントをスキップしました。上の行をタップすると理由を確認できます。',
    },
    notCalendar: {
      title: 'カレンダーではありません',
      message:
        'カレンダーアプリが書き出した.icsファイル（UTF-8）を選んでください。zipファイルは先に展開してください。',
    },
    fileTooLarge: {
      title: 'ファイルが大きすぎます',
      message:
        '一度に取り込めるのは20 MBまでです。カレンダーの数や期間を減らして書き出してください。',
    },
    tooManyEvents: {
      title: 'イベントが多すぎます',
      message:
        '一度に取り込めるのは、繰り返しを含めて20,000件までです。カレンダーの数や期間を減らして書き出してください。',
    },
    readFailed: {
      title: '読み込めませんでした',
      message: '何も追加されていません。端末にダウンロードしてから、もう一度選んでください。',
    },
  },
  reason: {
    alreadyImported: {
      title: '登録済み',
      message: '以前に取り込んだか、Wendから書き出したイベントです。',
    },
    duplicate: { title: '重複', message: 'ファイル内の最初の1件だけを使います。' },
    cancelled: { title: 'キャンセル', message: 'キャンセル済みの予定です。' },
    unreadable: {
      title: '読み取り不可',
      message: 'データや日付が正しくないか、対応していない繰り返しです。',
    },
    dateOutOfRange: { title: '範囲外の日付', message: '扱える日付は1900年から2199年までです。' },
    ruleTooLong: {
      title: '多すぎる繰り返し',
      message: '確認する日時が20,000件を超えています。',
    },
    ruleLimited: {
      title: '長い繰り返し',
      message: '12か月先まで追加します。続きは後日もう一度取り込んでください。',
    },
    titleTooLong: { title: '長いタイトル', message: '先頭の100文字を残します。' },
    notesTooLong: { title: '長いメモ', message: '先頭の5,000文字を残します。' },
    tagTooLong: { title: '長いタグ', message: '先頭の30文字を残します。' },
    locationTooLong: { title: '長い場所名', message: '先頭の200文字を残します。' },
  },
};
