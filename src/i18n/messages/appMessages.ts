import { defineMessages } from '../defineMessages';

export const appMessages = defineMessages(
  {
    speedLock: {
      title: 'Locked while moving',
      message: 'Warnings and recording are off.\nPark somewhere safe to start a drive.',
      afterDriveMessage: 'The drive has ended, so warnings and recording are off. Park to see its summary.',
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
    emergencyNumbers: 'Police 110 · Ambulance 119',
  },
  {
    speedLock: {
      title: '走行中は操作できません',
      message: '警告と録画は動作していません。\n安全な場所に停車して操作してください。',
      afterDriveMessage: '運転を終了し、警告と録画を止めました。\n停車すると、まとめを表示します。',
    },
    storageFailure: {
      title: 'データを開けませんでした',
      message: 'データは削除されていません。\n空き容量を確保し、アプリを更新してからもう一度お試しください。',
    },
    screenFailure: {
      title: '問題が発生しました',
      message: '画面を表示できませんでした。\n保存済みの記録と映像は残っています。',
    },
    emergencyNumbers: '警察 110番 · 救急 119番',
  },
);
