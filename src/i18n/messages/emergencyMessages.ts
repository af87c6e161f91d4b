import { defineMessages } from '../defineMessages';

export const emergencyMessages = defineMessages(
  {
    police: 'Police',
    ambulance: 'Ambulance',
    insurer: 'Insurer accident line',
    dismiss: 'Dismiss',
    clipStatuses: {
      saving: (time: string) => `Impact at ${time}. Saving the clip…`,
      saved: (time: string) => `Impact clip saved at ${time}`,
      partial: (time: string) => `Impact at ${time}. Part of the clip was saved`,
      failed: (time: string) => `Impact at ${time}. No clip could be saved`,
    },
    callingPauses: 'Calling pauses recording.',
    getDiallerError: (number: string) => `This phone cannot make calls. Dial ${number} from another phone.`,
    readToDispatcher: 'Read this to the dispatcher',
    getLastKnownLabel: (time: string) => `Last known location, at ${time}`,
    getRegionName: (name: string) => (/^(Hokkaido|Tokyo)$/.test(name) ? name : `${name} Prefecture`),
    formatCoordinates: (lat: number, lon: number) =>
      `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`,
    noLocation: 'No location yet',
    noLocationHint:
      'Give a junction name, a kilometre post, or the address on a utility pole or vending machine.',
    stepsTitle: 'What to do now',
    steps: [
      { title: 'Stop somewhere safe', hint: 'Hazard lights on, stay clear of traffic' },
      { title: 'Help anyone who is hurt', hint: 'Call 119 first' },
      { title: 'Report it to the police', hint: 'Call 110, even for a minor accident' },
    ],
  },
  {
    police: '警察',
    ambulance: '救急',
    insurer: '保険会社の事故受付',
    dismiss: '閉じる',
    clipStatuses: {
      saving: (time: string) => `${time} 衝撃の映像を保存中…`,
      saved: (time: string) => `${time} 衝撃の映像を保存済み`,
      partial: (time: string) => `${time} 衝撃の映像を一部保存`,
      failed: (time: string) => `${time} 衝撃を検知（映像なし）`,
    },
    callingPauses: '通話中は録画を一時停止します。',
    getDiallerError: (number: string) =>
      `この端末では発信できません。\nほかの電話から${number}にかけてください。`,
    readToDispatcher: '通報時に伝える現在地',
    getLastKnownLabel: (time: string) => `最後に確認した位置（${time}）`,
    getRegionName: (name: string) => name,
    formatCoordinates: (lat: number, lon: number) =>
      `${lat < 0 ? '南緯' : '北緯'}${Math.abs(lat).toFixed(4)} ${lon < 0 ? '西経' : '東経'}${Math.abs(lon).toFixed(4)}`,
    noLocation: '現在地を取得できません',
    noLocationHint: '交差点名やキロポスト、電柱・自販機の住所表示を伝えてください。',
    stepsTitle: '今すぐすること',
    steps: [
      { title: '安全な場所に停める', hint: 'ハザードを点け、車道から離れる' },
      { title: 'けが人を救護する', hint: 'まず119番に通報' },
      { title: '警察に届け出る', hint: '軽い事故でも必ず110番' },
    ],
  },
);
