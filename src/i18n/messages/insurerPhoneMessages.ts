import type { PhoneNumberRefusal } from '../../content/phoneNumber/parsePhoneNumber';
import { defineMessages } from '../defineMessages';

export const insurerPhoneMessages = defineMessages(
  {
    label: 'Phone number',
    explanation:
      'You will find it on your policy or your insurer’s card. It is shown in Emergency contacts, beside 110 and 119.',
    example: 'For example, 0120-000-000',
    save: 'Save',
    clear: 'Clear the number',
    removalNote: 'Saving an empty field removes the number.',
    discardTitle: 'Discard your changes?',
    discardMessage: 'The number that you typed has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    refusals: {
      invalidCharacter: 'Use digits only. Remove any words or extension number.',
      misplacedSymbol: '+ and # can only come at the start.',
      foreignNumber: 'Enter a number in Japan. The only country code accepted is +81.',
      invalidPrefix: 'Start with the area code, such as 0120 or 03, or with +81 or #.',
      tooShort: 'Some digits are missing. A number has 10 or 11, or 4 after #.',
      tooLong: 'There are too many digits. Enter one number, with no extension.',
    } satisfies Record<Exclude<PhoneNumberRefusal, 'empty'>, string>,
  },
  {
    label: '電話番号',
    explanation: '番号は保険証券などで確認できます。\n登録すると、緊急連絡先に表示されます。',
    example: '例：0120-000-000',
    save: '保存',
    clear: '入力を消去',
    removalNote: '空欄のまま保存すると、登録を削除します。',
    discardTitle: '変更を破棄しますか？',
    discardMessage: '入力した番号は保存されていません。',
    discard: '破棄',
    keepEditing: '編集を続ける',
    refusals: {
      invalidCharacter: '数字で入力してください。文字や内線番号は使えません。',
      misplacedSymbol: '「+」と「#」は先頭にだけ使えます。',
      foreignNumber: '日本の番号を入力してください。使える国番号は +81 だけです。',
      invalidPrefix: '0120 や 03 などの市外局番、+81、または # から入力してください。',
      tooShort: '桁が足りません。10桁か11桁、または # と4桁で入力してください。',
      tooLong: '桁が多すぎます。内線を付けずに、番号を1つだけ入力してください。',
    },
  },
);
