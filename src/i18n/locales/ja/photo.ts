import type { Translation } from '../../translation';
import type { photo as english } from '../en/photo';

export const photo: Translation<typeof english> = {
  add: '写真を追加',
  change: '写真を変更',
  remove: '写真を削除',
  removeNumber: '{{number}}枚目の写真を削除',
  take: '写真を撮る',
  choose: 'ライブラリから選ぶ',
  position: '写真 {{total}}枚中{{number}}枚目',
  counter: '{{number}} / {{total}}',
  saving: '写真を追加しています',
  missing: 'この写真は端末にありません',
  missingHint: 'この写真を含むバックアップを復元すると表示されます。',
  unreadable_other: '{{count}}枚の写真を読み込めなかったため、追加していません。',
  recovered: 'アプリの再起動前に選んだ写真を追加しました。',
  camera: {
    title: 'カメラ',
    failed: '撮影できませんでした。もう一度お試しください。',
    shutter: '撮影',
    flip: 'カメラを切り替える',
    retake: '撮り直す',
    use: 'この写真を使う',
    preview: '撮影した写真',
    unavailableTitle: 'カメラを起動できませんでした',
    unavailable: 'カメラを使っているほかのアプリを閉じるか、ライブラリから写真を選んでください。',
  },
  cameraDenied: {
    title: 'カメラへのアクセスを許可してください',
    message: '撮影するには、端末の設定でNajimiの「カメラ」をオンにしてください。',
  },
};
