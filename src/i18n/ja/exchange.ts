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
    trip: '旅行',
  },
  import: {
    action: 'カレンダーを取り込む',
    hint: '.icsファイルから追加',
    pickFailed: 'ファイルを開けませんでした。端末にダウンロードしてから、もう一度お試しください。',
    title: '取り込み',
    reading: 'ファイルを読み込み中',
    search: 'このファイルを検索',
    noMatch: {
      title: '見つかりませんでした',
      message: 'タイトル、場所、タグ、開催年で検索できます。',
    },
    truncated:
      'ファイルが途中で切れているため、最後のイベントが欠けています。もう一度書き出すか、ダウンロードしてください。',
    skipped: '{{formattedCount}}件をスキップ',
    shortened: '{{formattedCount}}件を短縮',
    moreCount: 'ほか{{formattedCount}}件',
    rowNumber: '{{rowNumber}}行目',
    section: { new: '新規', changed: '変更あり', repeating: '繰り返し' },
    selectAll: { label: '全選択', description: '「{{groupName}}」を全選択' },
    selectNone: { label: '全解除', description: '「{{groupName}}」を全解除' },
    showAll: '{{formattedCount}}件すべてを表示',
    allDay: '終日',
    formerTitle: '変更前「{{title}}」',
    keepsOwnData: '写真と費用はそのまま',
    everyDate: '「{{title}}」のすべての日付',
    dateCount_other: '{{formattedCount}}回',
    partialDateCount_other: '{{formattedCount}}回中{{selectedCount}}回',
    period: '{{firstMonth}}〜{{lastMonth}}',
    periodInYear: '{{year}}年{{firstMonth}}〜{{lastMonth}}',
    openPeriod: { went: '{{year}}年から', want: '終了日なし' },
    genre: '新しいイベントのジャンル',
    noGenre: 'なし',
    submit: {
      add_other: '{{formattedCount}}件のイベントを追加',
      update_other: '{{formattedCount}}件のイベントを更新',
      addAndUpdate: '{{addCount}}件を追加、{{updateCount}}件を更新',
    },
    submitEmpty: '取り込むイベントを選択',
    adding: 'イベントを取り込み中',
    addedEvent: '「{{title}}」を追加しました',
    result: {
      add_other: '{{formattedCount}}件を追加しました',
      update_other: '{{formattedCount}}件を更新しました',
      addAndUpdate: '追加{{addCount}}件、更新{{updateCount}}件',
    },
    undoing: '取り込みを元に戻しています…',
    undone: '取り込みを元に戻しました',
    undoFailed: '取り込みを元に戻せませんでした。',
    tooManySelected:
      '一度に取り込めるのは20,000件までです。年で検索するなどして、選択を減らしてください。',
    dataTooLarge:
      'データが大きくなりすぎてバックアップできなくなるため、追加しませんでした。選択を減らしてください。',
    addFailed: 'イベントを追加できませんでした。端末の空き容量を確認して、もう一度お試しください。',
    chooseAnother: '別のファイルを選ぶ',
  },
  zone: {
    label: '{{city}}時間',
    title: 'UTCの時刻',
    shownIn: '{{zoneLabel}}で表示',
    sheetTitle: 'タイムゾーン',
    search: '都市を検索',
    noMatch: '都市が見つかりません',
    noMatchHint: '首都や近くの大都市で検索してください。',
  },
  encoding: {
    title: '文字コード',
    hint: {
      Shift_JIS: '日本語版のWindowsやExcel',
      'Windows-1252': '欧米版のWindowsやExcel',
      'UTF-16': '「Unicode」テキスト',
    },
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
      message: 'カレンダーアプリが書き出した.icsファイルを選んでください。',
    },
    notSpreadsheet: {
      title: 'CSVではありません',
      message:
        'Excel、Numbers、GoogleスプレッドシートでCSVとして書き出し、そのファイルを選んでください。',
    },
    noRows: {
      title: 'この表は空です',
      message: '取り込める行がありません。書き出したシートが正しいか確認してください。',
    },
    tableTooLarge: {
      title: '表が大きすぎます',
      message: '読み込めるのは200,000行、200\u2060列までです。シートの一部を書き出してください。',
    },
    calendarTooLarge: {
      title: 'カレンダーが大きすぎます',
      message:
        '一度に読み込めるのは75,000件までです。1年分など、期間を区切って書き出してください。',
    },
    fileTooLarge: {
      title: 'ファイルが大きすぎます',
      message: '一度に取り込めるのは20 MBまでです。1年分など、期間を区切って書き出してください。',
    },
    invalidEncoding: {
      title: '{{encoding}}ではありません',
      message:
        'ファイルを保存したときの文字コードを選んでください。追加する前に結果を確認できます。',
    },
    zipArchive: {
      title: 'zipファイルです',
      message: '先に展開して、中のファイルを選んでください。',
    },
    fileTruncated: {
      title: '途中で切れています',
      message:
        '最初のイベントの途中でファイルが終わっています。もう一度書き出すか、ダウンロードしてください。',
    },
    readFailed: {
      title: '読み込めませんでした',
      message: '何も追加されていません。端末にダウンロードしてから、もう一度選んでください。',
    },
  },
  reason: {
    alreadyImported: {
      title: '登録済み',
      message: '同じイベントは重ねて追加しません。',
    },
    duplicate: { title: '重複', message: 'ファイル内の最初の1件だけを使います。' },
    superseded: { title: '古い版', message: 'ファイル内の新しい版を使います。' },
    cancelled: { title: 'キャンセル', message: 'キャンセル済みの予定です。' },
    incomplete: { title: '途中で切れた予定', message: '予定の終わりがファイルにありません。' },
    quotedPrintable: {
      title: 'Quoted-printable形式',
      message:
        '対応していない古いメール用の形式です。vCalendar（.vcs）ではなく、iCalendar（.ics）で書き出してください。',
    },
    unreadable: {
      title: '読み取り不可',
      message: 'データや日付が正しくないか、対応していない繰り返しです。',
    },
    dateOutOfRange: { title: '範囲外の日付', message: '扱える日付は1900年から2199年までです。' },
    ruleTooLong: {
      title: '多すぎる繰り返し',
      message: '確認する日時が20,000件を超えています。',
    },
    tooManyRepeats: {
      title: '繰り返しの合計が上限超過',
      message: '一度に確認できる量を超えたため、長いものを除きました。分けて書き出してください。',
    },
    missingTitle: { title: 'タイトルなし', message: 'イベントにはタイトルが必要です。' },
    invalidDate: {
      title: '読めない日付',
      message: '2025/4/3のように年から書くか、空欄にしてください。',
    },
    endDateBeforeDate: {
      title: '開始日より前の終了日',
      message: '終了日は開始日以降にしてください。',
    },
    invalidTime: { title: '読めない時刻', message: '19:30のように書いてください。' },
    invalidAmount: { title: '読めない金額', message: '8,500のように数値を1つだけ書いてください。' },
    negativeAmount: {
      title: 'マイナスの金額',
      message: '返金は記録できません。元の費用から差し引いてください。',
    },
    invalidDecimals: {
      title: '多すぎる小数の桁',
      message: '金額が通貨に合いません。通貨と、カンマや小数点を確認してください。',
    },
    amountTooLarge: { title: '大きすぎる金額', message: '金額は99,999,999までです。' },
    invalidCurrency: {
      title: '不明な通貨',
      message: '通貨は1行に1つ、JPYやEURなどのコードで書いてください。',
    },
    extraCells: {
      title: '列より多いセル',
      message: 'カンマを含む値は"8,500"のように引用符で囲んでください。',
    },
    unmatchedQuote: {
      title: '閉じていない引用符',
      message: '後ろの行も欠けることがあります。引用符を消すか、CSVとして保存し直してください。',
    },
    ruleLimited: {
      title: '長い繰り返し',
      message: '12か月先まで追加します。続きは後日もう一度取り込んでください。',
    },
    titleTooLong: { title: '長いタイトル', message: '先頭の100文字を残します。' },
    notesTooLong: { title: '長いメモ', message: '先頭の5,000文字を残します。' },
    tagTooLong: { title: '長いタグ', message: '先頭の30文字を残します。' },
    labelTooLong: { title: '長い項目名', message: '先頭の100文字を残します。' },
    locationTooLong: { title: '長い場所名', message: '先頭の200文字を残します。' },
  },
};
