import type { Translation } from '../translation';

export const places: Translation<'places'> = {
  title: '場所',
  placeCount_other: '{{formattedCount}}か所',
  visitCount_other: '{{formattedCount}}回',
  mostVisited: 'よく行った場所',
  lastVisit: '前回 {{date}}',
  markerLabel: '{{names}}に{{visits}}',
  nameWithOthers: '{{name}}ほか{{formattedCount}}か所',
  showAll: 'すべての場所を表示',
  unlocatedCount: '地図にない場所 {{formattedCount}}',
  noCoordinates: 'イベントを編集して目的地の住所を検索すると、地図に表示されます。',
  empty: {
    title: '場所はまだありません',
    yearTitle: '{{year}}の場所はありません',
    message: '行ったイベントに目的地を追加すると、ここに表示されます。',
  },
  visits: {
    title: '訪問の記録',
    emptyTitle: '訪問の記録はありません',
    emptyMessage: 'この期間に「{{name}}」へ行ったイベントはありません。',
  },
  visit_ordinal_other: '{{formattedCount}}回目の訪問',
  time_ordinal_other: '{{formattedCount}}回目',
};
