import type { Translation } from '../translation';

export const about: Translation<'about'> = {
  title: 'アプリ情報',
  version: 'バージョン {{version}}',
  summary:
    '「行った」と「行きたい」を残す、自分だけの記録です。アカウントも利用状況の解析もなく、開発者には何も送られません。イベント、写真、費用はこの端末に保存されます。',
  privacy: {
    section: '端末の外に送られる情報',
    footnote:
      '各サーバーにはIPアドレスとアプリの情報も伝わります。Wendが位置情報を求めることはありません。端末自体のバックアップや移行には、Wendのデータが含まれる場合があります。',
    addresses: {
      title: '住所を検索するとき',
      message: '検索した語句と端末の言語を {{server}} に送ります。',
    },
    routes: {
      title: 'ルートを開くとき',
      message: '目的地の座標と移動手段を {{server}} に送ります。',
    },
    map: {
      title: '地図を表示している間',
      message: '表示範囲と、識別子付きの利用回数をMapboxに送ります。',
    },
    files: {
      title: '共有するとき',
      message:
        '写真、PDF、書き出したファイル、バックアップ、場所を、選んだアプリに渡します。バックアップは暗号化されません。',
    },
  },
  credits: {
    section: 'クレジット',
    mapData: '© OpenStreetMap contributors、ODbL',
    addresses: '住所検索',
    routes: '車と徒歩のルート',
    routeServer: '初期設定のルートサーバーを運営',
    mapTiles: '地図の表示、© Mapbox',
    coastlines: '海岸線、パブリックドメイン（world-atlas経由）',
    localeData: '通貨とカレンダーのデータ、Unicode License v3',
    font: '書体、SIL Open Font License 1.1',
    icons: 'Pictogrammers、Apache License 2.0',
  },
};
