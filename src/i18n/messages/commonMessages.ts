import { defineMessages } from '../defineMessages';

export const commonMessages = defineMessages(
  {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    notNow: 'Not now',
    offline: 'Offline',
    tryAgain: 'Try again',
    saveFailed: 'The change could not be saved. Free some storage, then try again.',
    startDrive: 'Start drive',
    emergencyContacts: 'Emergency contacts',
    tabs: { home: 'Home', history: 'History', advice: 'Advice', menu: 'Menu' },
  },
  {
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    delete: '削除',
    done: '完了',
    notNow: '今はしない',
    offline: 'オフライン',
    tryAgain: 'もう一度試す',
    saveFailed: '変更を保存できませんでした。\n空き容量を確認してください。',
    startDrive: '運転を開始',
    emergencyContacts: '緊急連絡先',
    tabs: { home: 'ホーム', history: '履歴', advice: 'アドバイス', menu: 'メニュー' },
  },
);
