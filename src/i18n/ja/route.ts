import type { Translation } from '../translation';

export const route: Translation<'route'> = {
  show: 'ルートマップを表示',
  blocker: {
    tooFewStops: 'ルートには「住所を検索」で住所を選んだ目的地が2つ必要です。',
    tooManyStops: 'ルートに使える住所は10件までです。',
    mapDisplayOff: 'このイベントは地図表示がオフです。',
  },
  turnOnMapDisplay: '地図表示をオンにする',
  title: 'ルート',
  modeLabel: '移動手段',
  mode: { driving: '車', walking: '徒歩' },
  planning: 'ルートを検索中…',
  stopCount_other: '{{count}}か所',
  marker: '目的地{{number}}、{{name}}',
  scale: '1マスは{{distance}}',
  north: 'N',
  skipped: '位置が未設定のためスキップ',
  unavailable: 'ルートを表示できません',
  failure: {
    connection: '接続を確認してください。',
    busy: 'サーバーが混雑または停止しています。しばらくしてからお試しください。',
    refused: 'サーバーに拒否されました。設定で接続先を確認してください。',
    invalidResponse: '応答を読み取れません。Wi-Fiへのログインや、設定の接続先を確認してください。',
    noRoute: '目的地を結ぶ道が見つかりません。',
    tiles: '地図なしで目的地を表示しています。',
  },
  distance: { m: '{{value}} m', km: '{{value}} km', ft: '{{value}} ft', mi: '{{value}} mi' },
  duration: {
    minutes: '{{minutes}}分',
    hours: '{{hours}}時間',
    hoursAndMinutes: '{{hours}}時間{{minutes}}分',
  },
  attribution: {
    data: '© OpenStreetMap contributors',
    routing: 'OSRM · © OpenStreetMap contributors',
    fixMap: '地図を修正',
  },
};
