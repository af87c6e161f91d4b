import { defineMessages } from '../defineMessages';
import { formatCount } from '../quantityFormatters';

function formatItems(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export const storageMessages = defineMessages(
  {
    used: 'Used by trips and clips',
    getFreeSpaceLabel: (size: string) => `${size} free on this phone`,
    lowStorage: 'The phone is almost full, so no new clips can be saved.',
    getClipCount: (count: number) => formatItems(count, 'clip'),
    getTripCount: (count: number) => formatItems(count, 'trip'),
    exportHeading: 'Clips',
    exportAll: 'Export all clips',
    exportNote: 'Copies every clip to your photo library. To delete a clip, open its trip in History.',
    getExportProgress: (clipNumber: number, clipCount: number) => `Exporting ${clipNumber} of ${clipCount}`,
    stopExport: 'Stop',
    getExportedMessage: (count: number) => `${formatItems(count, 'clip')} saved to your photo library.`,
    getExportError: (count: number) =>
      `${formatItems(count, 'clip')} could not be exported. Nothing was removed from the app.`,
    exportDenied: 'The app is not allowed to add to your photo library.',
    deleteHeading: 'Old trips',
    olderThan: 'Older than',
    ages: { month: '30 days', quarter: '90 days', year: '1 year' },
    deleteOld: 'Delete old trips',
    deleteNote: 'Trips with clips are always kept.',
    getDeleteTitle: (count: number) => `Delete ${formatItems(count, 'trip')}?`,
    getDeleteMessage: (date: string) =>
      `Routes, events and scores from before ${date} will be removed for good. Trips with clips are kept.`,
    getDeletedMessage: (count: number) => `${formatItems(count, 'trip')} deleted.`,
    deleteFailed: 'Some trips could not be deleted. Trips with clips were not touched.',
    damagedTitle: 'Some data could not be read',
    getDamagedMessage: (count: number) =>
      `${formatItems(count, 'damaged record')} had to be skipped. Nothing was deleted, and everything else works as usual.`,
    damagedSettings: 'Some settings are back at their defaults. Please check them.',
  },
  {
    used: '運転記録と映像の使用量',
    getFreeSpaceLabel: (size) => `端末の空き容量 ${size}`,
    lowStorage: '空き容量が少ないため、新しい映像を保存できません。',
    getClipCount: (count) => `映像 ${formatCount(count)}件`,
    getTripCount: (count) => `運転記録 ${formatCount(count)}件`,
    exportHeading: '映像',
    exportAll: 'すべての映像を写真に保存',
    exportNote: 'すべての映像を写真ライブラリにコピーします。映像の削除は、履歴の各記録から行えます。',
    getExportProgress: (clipNumber, clipCount) => `保存中 ${clipNumber} / ${clipCount}`,
    stopExport: '中止',
    getExportedMessage: (count) => `${formatCount(count)}件の映像を写真に保存しました。`,
    getExportError: (count) =>
      `${formatCount(count)}件は写真に保存できませんでした。アプリ内の映像はそのままです。`,
    exportDenied: '写真ライブラリへの追加が許可されていません。',
    deleteHeading: '古い運転記録',
    olderThan: '経過した期間',
    ages: { month: '30日以上', quarter: '90日以上', year: '1年以上' },
    deleteOld: '古い記録を削除',
    deleteNote: '映像のある記録は削除されません。',
    getDeleteTitle: (count) => `${formatCount(count)}件の記録を削除しますか？`,
    getDeleteMessage: (date) =>
      `${date}より前の記録を削除します。元には戻せません。\n映像のある記録は残ります。`,
    getDeletedMessage: (count) => `${formatCount(count)}件の記録を削除しました。`,
    deleteFailed: '一部の記録を削除できませんでした。映像のある記録はそのままです。',
    damagedTitle: '読み込めないデータがあります',
    getDamagedMessage: (count) =>
      `破損した${formatCount(count)}件のデータを読み飛ばしました。削除はしていません。ほかのデータは通常どおり使えます。`,
    damagedSettings: '一部の設定が初期値に戻っています。ご確認ください。',
  },
);
