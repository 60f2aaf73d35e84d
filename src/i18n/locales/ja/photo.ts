import type { Translation } from '../../translation';
import type { photo as english } from '../en/photo';

export const photo: Translation<typeof english> = {
  add: '写真を追加',
  change: '写真を変更',
  remove: '写真を削除',
  removeNumber: '{{number}}枚目の写真を削除',
  take: '写真を撮る',
  choose: 'ライブラリから選ぶ',
  view: '写真を見る',
  position: '写真 {{total}}枚中{{number}}枚目',
  counter: '{{number}} / {{total}}',
  previous: '前の写真',
  next: '次の写真',
  saving: '写真を追加しています',
  missing: 'この写真は端末にありません',
  missingHint: 'この写真を含むバックアップを復元すると表示されます。',
  unreadable_other: '{{count}}枚の写真を読み込めなかったため、追加していません。',
  recovered: 'アプリの再起動前に選んだ写真を追加しました。',
  camera: {
    title: 'カメラ',
    shutter: '撮影',
    flip: 'カメラを切り替える',
    retake: '撮り直す',
    use: 'この写真を使う',
    preview: '撮影した写真',
    unavailable:
      'カメラを起動できませんでした。カメラを使っているほかのアプリを閉じるか、ライブラリから写真を選んでください。',
  },
  denied: {
    camera: {
      title: 'カメラへのアクセスを許可してください',
      message: '撮影するには、端末の設定でNajimiの「カメラ」をオンにしてください。',
    },
    library: {
      title: '写真へのアクセスを許可してください',
      message: '写真を選ぶには、端末の設定でNajimiの「写真」をオンにしてください。',
    },
  },
};
