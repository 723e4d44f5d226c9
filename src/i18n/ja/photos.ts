import type { Translation } from '../translation';

export const photos: Translation<'photos'> = {
  title: '写真',
  addPhoto: '写真を追加',
  added_other: '写真を{{count}}枚追加しました',
  full: '1つのイベントに保存できる写真は{{limit}}枚までです。「編集」から削除できます。',
  library: 'ライブラリ',
  cover: 'カバー',
  selected: '選択中の写真',
  setAsCover: 'カバーに設定',
  countOfLimit: '{{photoCount}} / {{limit}}枚',
  position: '写真 {{number}} / {{total}}',
  importing: '写真を追加しています（{{number}}/{{total}}）…',
  notReadable_other: '{{count}}枚は読み込みまたは保存ができず、追加されませんでした。',
  overLimit_other: '写真は{{limit}}枚までのため、{{count}}枚は追加されませんでした。',
  libraryFailed: '写真ライブラリを開けませんでした。もう一度お試しください。',
  viewer: {
    share: '写真を共有',
    shareFailed: '写真を共有できませんでした。ファイルが見つからない可能性があります。',
    previous: '前の写真',
    next: '次の写真',
  },
  camera: {
    title: 'カメラ',
    shutter: '撮影',
    flip: 'カメラを切り替える',
    flash: { off: 'フラッシュ：オフ', auto: 'フラッシュ：自動', on: 'フラッシュ：オン' },
    capturedPhoto: '撮影した写真',
    retake: '撮り直す',
    accept: '写真を使う',
    captureFailed: '撮影できませんでした。もう一度お試しください。',
    openLibrary: 'ライブラリから選ぶ',
    openSettings: '端末の設定を開く',
    denied: {
      title: 'カメラへのアクセスがオフです',
      message: '端末の設定でカメラを許可するか、ライブラリから写真を選んでください。',
    },
    unavailable: {
      title: 'カメラを使用できません',
      message: 'ほかのアプリが使用中の可能性があります。ライブラリからは写真を選べます。',
    },
  },
};
