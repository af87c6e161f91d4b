import { defineMessages } from '../defineMessages';

export const mountCheckMessages = defineMessages(
  {
    title: 'Mount check',
    instruction: 'Park on level ground, then drag the lines.',
    horizon: 'Horizon',
    horizonHint: 'Where the road meets the sky',
    bonnet: 'Bonnet',
    bonnetOutOfView: 'Bonnet not in view',
    bonnetHint: 'Along the front edge of your car',
    mount: 'Firm and clear',
    mountHint: 'Away from airbags and your line of sight',
    skip: 'Skip',
    tilt: {
      level: 'Phone is level',
      tiltUp: 'Point the camera higher',
      tiltDown: 'Point the camera lower',
      straighten: 'Straighten the phone',
    },
    cameraFailed: 'The camera did not start. Close other apps that use it.',
    getPositionText: (percent: number) => `${percent}% from the top`,
  },
  {
    title: '取り付け確認',
    instruction: '平らな場所に停めて、線を合わせます。',
    horizon: '地平線',
    horizonHint: '道路と空の境目に合わせる',
    bonnet: 'ボンネット',
    bonnetOutOfView: 'ボンネットは映らない',
    bonnetHint: '自分の車の先端に合わせる',
    mount: 'しっかり固定',
    mountHint: 'エアバッグと視界を妨げない位置に',
    skip: 'スキップ',
    tilt: {
      level: '水平です',
      tiltUp: 'カメラを上に向けてください',
      tiltDown: 'カメラを下に向けてください',
      straighten: '左右の傾きを直してください',
    },
    cameraFailed: 'カメラを起動できません。\nほかのカメラアプリを閉じてください。',
    getPositionText: (percent: number) => `上から${percent}%`,
  },
);
