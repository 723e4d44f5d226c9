import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  title: '設定',
  organise: '整理',
  display: '表示',
  currencyHint: '通貨は新しい予算項目に適用されます。保存済みの金額は変わりません。',
  distance: { title: '距離の単位', km: 'キロメートル', mi: 'マイル' },
  appearance: { title: '外観', system: '端末の設定', light: 'ライト', dark: 'ダーク' },
  language: { title: '言語', system: '端末の設定', en: 'English', ja: '日本語' },
  servers: {
    section: 'サーバー',
    footnote:
      'サーバーの移転時や、自分のサーバーを使うときだけ変更してください。バックアップには含まれません。',
    custom: '変更済み',
    url: '接続先',
    reset: '初期設定に戻す',
    saved: 'サーバーを保存しました',
    resetDone: '初期設定のサーバーを使います',
    addressServerUrl: {
      row: '住所検索',
      title: '住所検索サーバー',
      hint: '検索した語句の送信先です。NominatimサーバーのURLを、/search を付けずに入力してください。',
    },
    routeServerUrl: {
      row: 'ルート',
      title: 'ルートサーバー',
      hint: '目的地の座標の送信先です。/routed-car と /routed-foot でOSRMを提供するサーバーのURLを、その手前まで入力してください。',
    },
  },
  about: {
    section: 'アプリ情報',
    title: 'Wendについて',
    subtitle: 'バージョン、プライバシーなど',
  },
};
