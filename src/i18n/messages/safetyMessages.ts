import { defineMessages } from '../defineMessages';

export const safetyMessages = defineMessages(
  {
    title: 'Before you drive',
    introduction: 'This app assists safe driving.\nIt does not prevent accidents.',
    nextSteps: 'Next: location, camera and motion access',
    accept: 'I understand',
    warnings: {
      attention: {
        title: 'Eyes on the road',
        body: 'Never operate or watch the phone while you are driving.',
      },
      mount: {
        title: 'Mount it securely',
        body: 'Give the camera a clear view ahead. Keep the phone away from airbags and out of your way.',
      },
      detection: {
        title: 'Warnings can fail',
        body: 'Darkness, the mount, or a vehicle’s shape and colour can cause a missed warning. Speed and distance are approximate.',
      },
      recording: {
        title: 'Recording has limits',
        body: 'Clips are short and silent; long continuous recording is not possible. An impact may not be recorded.',
      },
      interruptions: {
        title: 'Keep the app in front',
        body: 'A phone call interrupts recording and warnings. Another app in front, navigation included, pauses everything.',
      },
      location: {
        title: 'Keep location on',
        body: 'The app needs a phone with GPS. Without a fix, map and speed are not shown or saved.',
      },
      heat: {
        title: 'Heat can stop everything',
        body: 'A hot phone can shut down, and recording stops with it. Keep it out of direct sun.',
      },
      resources: {
        title: 'Battery and memory',
        body: 'The app uses a lot of both. Let the screen dim. If it slows down, close other apps or restart the phone.',
      },
      diagnosis: {
        title: 'Scores are a rough guide',
        body: 'Trips of 1 km or more get a score. It is not an official rating of your driving.',
      },
      privacy: {
        title: 'Only on this phone',
        body: 'Trips and clips are not backed up to the cloud. Export clips to keep them.',
      },
    },
  },
  {
    title: 'ご利用の前に',
    introduction: 'このアプリは安全運転を支援します。\n事故を防ぐものではありません。',
    nextSteps: '次に、位置情報・カメラ・モーションを設定します',
    accept: '理解しました',
    warnings: {
      attention: {
        title: '運転に集中する',
        body: '運転中は、スマートフォンの操作や画面の注視を絶対にしないでください。',
      },
      mount: {
        title: 'しっかり固定する',
        body: 'カメラが前方を見通せて、エアバッグや運転の妨げにならない位置に固定してください。',
      },
      detection: {
        title: '警告できないことがあります',
        body: '夜間や、取り付け方、前の車の形や色によっては警告できません。速度と車間距離は目安です。',
      },
      recording: {
        title: '録画には制限があります',
        body: '映像は短く、音声は入りません。長時間の連続録画はできません。衝撃があっても録画されないことがあります。',
      },
      interruptions: {
        title: 'アプリは表示したままに',
        body: '着信や通話の間は、録画と警告が中断します。ナビなどほかのアプリを表示している間は、すべての機能が一時停止します。',
      },
      location: {
        title: '位置情報はオンに',
        body: 'GPSのない端末では使えません。測位できない間は、地図と速度を表示・保存できません。',
      },
      heat: {
        title: '高温にご注意ください',
        body: '高温で電源が切れると、録画を含むすべての機能が止まります。直射日光を避けてください。',
      },
      resources: {
        title: '電池とメモリを多く使います',
        body: '「画面の減光」の設定をおすすめします。動作が重いときは、ほかのアプリを閉じるか、端末を再起動してください。',
      },
      diagnosis: {
        title: '診断は目安です',
        body: '1km以上の運転を診断します。運転技能を公的に評価するものではありません。',
      },
      privacy: {
        title: 'データはこの端末だけに',
        body: '運転記録と映像はクラウドにバックアップされません。残したい映像は写真に保存してください。',
      },
    },
  },
);
