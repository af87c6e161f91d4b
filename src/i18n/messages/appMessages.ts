import { defineMessages } from '../defineMessages';

export const appMessages = defineMessages(
  {
    speedLock: {
      title: 'Locked while moving',
      message: 'No drive is running, so there are no warnings or clips. Stop somewhere safe to use the app.',
    },
    storageFailure: {
      title: 'Your data could not be opened',
      message:
        'Nothing has been deleted. Free some storage, install the latest version of the app, then try again.',
    },
    screenFailure: {
      title: 'Something went wrong',
      message: 'This screen could not be shown. Your saved trips and clips are not affected.',
    },
    emergencyNumbers: 'In an emergency, call 110 for the police or 119 for an ambulance.',
  },
  {
    speedLock: {
      title: '走行中は操作できません',
      message:
        '運転を開始していないため、警告も録画も行われません。安全な場所に停車してから操作してください。',
    },
    storageFailure: {
      title: 'データを開けませんでした',
      message:
        'データは削除されていません。空き容量を確保し、アプリを最新版に更新してから、もう一度お試しください。',
    },
    screenFailure: {
      title: '問題が発生しました',
      message: '画面を表示できませんでした。保存済みの運転記録と映像に影響はありません。',
    },
    emergencyNumbers: '緊急時は、警察 110番、救急 119番へ。',
  },
);
