import { defineMessages } from '../defineMessages';

export const homeMessages = defineMessages(
  {
    slogan: {
      caption: 'Traffic safety slogan',
      getIssuerLabel: (issuer: string) => issuer,
      play: 'Play the slogan',
      speechFailed: 'The slogan could not be spoken. Add a Japanese voice in your phone’s settings.',
    },
    gps: {
      ready: 'GPS ready',
      searching: 'Searching for GPS',
      unavailable: 'Location needed',
      starting: 'Starting…',
    },
    insurerPrompt: {
      title: 'Add your accident line',
      message: 'After an impact, your insurer’s number appears beside 110 and 119.',
      action: 'Add number',
    },
    cameraNotice: {
      title: 'Camera access is off',
      message: 'Drives have no distance warnings or clips.',
      action: 'Allow camera',
    },
    recovery: {
      title: 'Last drive interrupted',
      getTripsKeptMessage: (count: number) =>
        count === 1
          ? 'The app was closed while driving. The trip was saved up to that point.'
          : `The app was closed while driving. ${count} trips were saved up to that point.`,
      getClipsKeptMessage: (count: number) =>
        count === 1 ? '1 clip was recovered.' : `${count} clips were recovered.`,
      getClipsLostMessage: (count: number) =>
        count === 1 ? '1 clip could not be recovered.' : `${count} clips could not be recovered.`,
      action: 'View trip',
      failedTitle: 'Last drive not saved yet',
      failedMessage: 'Nothing was deleted. Free some storage, then close and reopen the app.',
      failedAction: 'Manage storage',
    },
  },
  {
    slogan: {
      caption: '交通安全スローガン',
      getIssuerLabel: (issuer) => `発表：${issuer}`,
      play: 'スローガンを再生',
      speechFailed: '読み上げできませんでした。端末の設定で日本語の音声を追加してください。',
    },
    gps: {
      ready: 'GPS準備完了',
      searching: 'GPSを検索中',
      unavailable: '位置情報が必要です',
      starting: '開始しています…',
    },
    insurerPrompt: {
      title: '事故受付の番号を登録',
      message: '衝撃のあと、110番・119番と並んで保険会社の連絡先を表示します。',
      action: '番号を登録',
    },
    cameraNotice: {
      title: 'カメラが許可されていません',
      message: '車間距離の警告と録画ができません。',
      action: 'カメラを許可',
    },
    recovery: {
      title: '前回の運転が中断されました',
      getTripsKeptMessage: (count) =>
        count === 1
          ? '運転中にアプリが終了したため、そこまでの記録を保存しました。'
          : `運転中にアプリが終了したため、${count}件の記録を途中まで保存しました。`,
      getClipsKeptMessage: (count) => `映像${count}件を復元しました。`,
      getClipsLostMessage: (count) => `映像${count}件は復元できませんでした。`,
      action: '記録を見る',
      failedTitle: '前回の運転が未保存です',
      failedMessage: 'データは削除されていません。空き容量を確保し、アプリを開き直してください。',
      failedAction: 'ストレージを管理',
    },
  },
);
