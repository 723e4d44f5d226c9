import type { Translation } from '../translation';

export const tags: Translation<'tags'> = {
  title: 'タグ',
  search: 'タグを検索',
  empty: {
    title: 'タグはまだありません',
    message: 'イベントの編集画面でタグを付けると、ここで名前の変更や統合、削除ができます。',
  },
  noMatch: { title: '該当するタグがありません', message: '名前の一部で検索してみてください。' },
  rename: {
    action: '名前を変更',
    title: 'タグの名前を変更',
    name: '名前',
    done: '#{{name}} に変更しました',
  },
  merge: {
    action: 'ほかのタグに統合',
    chooseTarget: '#{{source}} の統合先',
    title: '#{{source}} を #{{target}} に統合しますか？',
    message_other:
      '{{count}}件のイベントの #{{source}} を、既存のタグ #{{target}} に付け替えます。元には戻せません。',
    unused:
      '#{{source}} が付いたイベントはありません。このタグを削除し、#{{target}} はそのまま残します。',
    confirm: '統合',
    done: '#{{source}} を #{{target}} に統合しました',
  },
  deletion: {
    action: 'タグを削除',
    title: '#{{name}} を削除しますか？',
    unused: 'このタグが付いたイベントはありません。',
    message_other: '{{count}}件のイベントからこのタグを外します。イベントは残ります。',
    done: '#{{name}} を削除しました',
  },
};
