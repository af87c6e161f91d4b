import { defineMessages } from '../defineMessages';

export const permissionMessages = defineMessages(
  {
    getStepLabel: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
    continue: 'Continue',
    skip: 'Skip',
    openSettings: 'Open settings',
    manageStorage: 'Manage storage',
    requestFailed: 'The phone did not show its prompt. You can allow access later in its settings.',
    settingsFailed: 'Settings could not be opened. Open them from your phone’s home screen.',
    requests: {
      location: {
        title: 'Location',
        reason: 'GPS measures your speed and draws your route on the map.',
        note: 'Choose precise location, while using the app. A drive cannot start without it.',
      },
      camera: {
        title: 'Camera',
        reason: 'The camera watches the vehicle ahead and saves 10 seconds before and after an impact.',
        note: 'Video is analysed and stored on this phone. No sound is recorded.',
      },
      motion: {
        title: 'Motion',
        reason: 'Motion sensors notice impacts, hard braking and sharp steering.',
        note: 'Your phone may call this “fitness”, or may not ask at all.',
      },
    },
    problems: {
      locationDenied: {
        title: 'Location is needed to drive',
        message: 'Warnings, routes and scores all depend on GPS. Allow location while using the app.',
      },
      locationApproximate: {
        title: 'Precise location is needed',
        message: 'An approximate location cannot measure your speed. Turn on precise location.',
      },
      locationOff: {
        title: 'Location is switched off',
        message: 'A drive needs GPS for your speed and route. Turn on location in your phone’s settings.',
      },
      noGpsHardware: {
        title: 'This device has no GPS',
        message: 'Drives need a phone with GPS. You can still use advice and emergency contacts here.',
      },
      cameraDenied: {
        title: 'Camera access is off',
        message: 'Without the camera, a drive has no distance warnings and no clips. Allow it in settings.',
      },
      tooHot: {
        title: 'The phone is too hot',
        message:
          'It could shut down during a drive. Move it out of the sun and let it cool, then start again.',
      },
      storageFailed: {
        title: 'The drive could not start',
        message: 'Free some storage, then start again.\nYour earlier trips are kept.',
      },
    },
  },
  {
    getStepLabel: (stepNumber, stepCount) => `ステップ ${stepNumber} / ${stepCount}`,
    continue: '続ける',
    skip: 'スキップ',
    openSettings: '設定を開く',
    manageStorage: 'ストレージを管理',
    requestFailed: '確認画面を表示できませんでした。あとから端末の設定で許可できます。',
    settingsFailed: '設定を開けませんでした。端末のホーム画面から開いてください。',
    requests: {
      location: {
        title: '位置情報',
        reason: 'GPSで速度を測り、走ったルートを地図に記録します。',
        note: '運転を開始するために必要です。\n「正確な位置情報」を許可してください。',
      },
      camera: {
        title: 'カメラ',
        reason: '前の車との距離を見守り、衝撃の前後10秒ずつを録画します。',
        note: '映像の解析と保存は端末内で行います。\n音声は録音しません。',
      },
      motion: {
        title: 'モーション',
        reason: '端末の動きから、衝撃や急ブレーキ、急ハンドルを検知します。',
        note: '「フィットネス」と表示される端末や、確認が出ない端末もあります。',
      },
    },
    problems: {
      locationDenied: {
        title: '位置情報の許可が必要です',
        message: '警告・ルート記録・診断にGPSを使います。\nアプリの使用中の利用を許可してください。',
      },
      locationApproximate: {
        title: '正確な位置情報が必要です',
        message: 'おおよその位置では速度を測れません。\n「正確な位置情報」をオンにしてください。',
      },
      locationOff: {
        title: '位置情報がオフです',
        message: '速度とルートの記録にGPSが必要です。\n端末の位置情報をオンにしてください。',
      },
      noGpsHardware: {
        title: 'この端末にはGPSがありません',
        message: '運転の記録にはGPSが必要です。\nアドバイスと緊急連絡先は利用できます。',
      },
      cameraDenied: {
        title: 'カメラが許可されていません',
        message: '車間距離の警告と録画ができません。\n設定でカメラを許可してください。',
      },
      tooHot: {
        title: '端末が高温になっています',
        message: '運転中に電源が切れるおそれがあります。\n日陰で冷ましてから開始してください。',
      },
      storageFailed: {
        title: '運転を開始できませんでした',
        message: '新しい記録を保存できません。\nこれまでの記録は残っています。\n空き容量を確保してください。',
      },
    },
  },
);
