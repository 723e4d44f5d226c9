import type { Translation } from '../translation';

export const destinations: Translation<'destinations'> = {
  title: '目的地',
  add: '目的地を追加',
  moveUp: '{{name}}を上へ移動',
  moveDown: '{{name}}を下へ移動',
  noAddress: '住所なし',
  notOnMap: '地図上の位置は未設定',
  mapDisplay: '地図表示',
  mapDisplayHint: '住所を結ぶルートを表示できます',
  openInMaps: '{{name}}を地図アプリで開く',
  editor: {
    title: '目的地',
    name: '名前',
    namePlaceholder: '会場、ホテル、集合場所など',
    query: '場所・住所',
    queryPlaceholder: '施設名、駅名、地名',
    save: '目的地を保存',
    remove: '目的地を削除',
    suggestions: 'これまでの目的地',
    address: '住所',
    clearAddress: '住所をクリア',
    outdatedAddress: '場所を変更したため、この住所は削除されます：{{address}}',
    keepAddress: '残す',
  },
  search: {
    action: '住所を検索',
    searching: '検索中…',
    matchCount_other: '候補{{count}}件',
    chooseOne: '1つ選択',
    noMatch: '見つかりません。別の言葉でお試しください',
    offline: '住所検索にはインターネット接続が必要です',
    hint: {
      noMatch: '番地までの住所より、会場名や最寄り駅のほうが見つかりやすくなります。',
      connection: 'このまま保存して、あとで住所を検索できます。',
      busy: 'サーバーが混雑または停止しています。このまま保存して、あとで検索できます。',
      refused: 'サーバーに拒否されました。検索語を減らすか、設定で接続先を確認してください。',
      invalidResponse:
        '応答を読み取れません。Wi-Fiへのログインや、設定の接続先を確認してください。',
    },
    privacy: '送信されるのは、検索語と言語設定だけです。',
  },
};
