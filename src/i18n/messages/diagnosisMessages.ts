import { defineMessages } from '../defineMessages';

const countInEnglish = (singular: string, plural: string) => (count: number) =>
  `${count}\u00a0${count === 1 ? singular : plural}`;
const countInJapanese = (name: string) => (count: number) => `${name}${count}回`;
const joinInEnglish = (items: string[]): string => items.join(', ').replace(/, (?=[^,]*$)/, ' and ');

export const diagnosisMessages = defineMessages(
  {
    title: 'Diagnosis',
    score: 'Score',
    showDiagnosis: 'Show the diagnosis',
    getScoreLabel: (score: number, band: string) => `Score ${score} out of 100, ${band}`,
    bands: { smooth: 'Smooth', fair: 'Fair', needsCare: 'Needs care' },
    subScores: {
      speed: 'Speed',
      accel: 'Acceleration',
      brake: 'Braking',
      steer: 'Steering',
      distance: 'Distance',
    },
    getSpeedThreshold: (speedKmh: number) => `set ${speedKmh} km/h`,
    eventCounts: {
      speeding: countInEnglish('spell over your set speed', 'spells over your set speed'),
      hardAccel: countInEnglish('hard acceleration', 'hard accelerations'),
      hardBrake: countInEnglish('hard brake', 'hard brakes'),
      sharpTurn: countInEnglish('sharp turn', 'sharp turns'),
      closeFollow: countInEnglish('close follow', 'close follows'),
    },
    getCost: (events: string[], points: number) =>
      `${joinInEnglish(events)} cost ${points === 1 ? '1 point' : `${points} points`}.`,
    getNegligibleCost: (events: string[]) =>
      `${joinInEnglish(events)} cost less than a point over this distance.`,
    noDeductions: 'Nothing cost you points on this trip.',
    tipTitle: 'For next time',
    tips: {
      speeding: 'Check your speed on long downhills and after leaving an expressway, where it creeps up.',
      hardAccel: 'Pull away gently: take about 5 seconds to reach 20 km/h. It saves fuel too.',
      hardBrake: 'Look two or three cars ahead, and lift off as soon as you see brake lights.',
      sharpTurn: 'Finish braking before the bend, then steer in one smooth movement.',
      closeFollow: 'When the car ahead passes a post, count 2 full seconds before you reach it.',
      none: 'Keep it up, and take a break at least every 2 hours on longer drives.',
    },
    getLowCoverageNote: (percent: number) =>
      `The camera saw the road for only ${percent}% of this trip, so the distance score may be too high.`,
    noCoverageNote: 'The camera did not see the road on this trip, so following distance was not checked.',
    disclaimer: 'Rough guidance only, not an official rating of skill.',
    tooShortTitle: 'Trip too short for diagnosis',
    tooShortMessage: 'Drive 1 km or more to get a score.',
    noFixMessage: 'No distance could be measured.',
    unavailableTitle: 'No diagnosis',
    unavailableMessage: 'The score of this trip is not available.',
  },
  {
    title: '運転診断',
    score: 'スコア',
    showDiagnosis: '運転診断を表示',
    getScoreLabel: (score: number, band: string) => `スコアは100点中${score}点、${band}`,
    bands: { smooth: 'スムーズ', fair: 'まずまず', needsCare: '要注意' },
    subScores: { speed: '速度', accel: '加速', brake: 'ブレーキ', steer: 'ハンドル', distance: '車間距離' },
    getSpeedThreshold: (speedKmh: number) => `設定 ${speedKmh} km/h`,
    eventCounts: {
      speeding: countInJapanese('設定速度の超過'),
      hardAccel: countInJapanese('急加速'),
      hardBrake: countInJapanese('急ブレーキ'),
      sharpTurn: countInJapanese('急ハンドル'),
      closeFollow: countInJapanese('車間距離不足'),
    },
    getCost: (events: string[], points: number) => `${events.join('、')}で${points}点減点`,
    getNegligibleCost: (events: string[]) => `${events.join('、')}がありましたが、減点は1点未満です。`,
    noDeductions: '今回の運転に減点はありません。',
    tipTitle: '次の運転のヒント',
    tips: {
      speeding: '長い下り坂や高速道路を降りた直後は速度が出がちです。メーターを確かめましょう。',
      hardAccel: '発進は5秒で時速20kmが目安です。ふんわり踏むと燃費も良くなります。',
      hardBrake: '2〜3台先の動きまで見て、早めにアクセルを戻しましょう。',
      sharpTurn: 'カーブの手前で減速を終えてから、なめらかにハンドルを切りましょう。',
      closeFollow: '前の車が目印を過ぎてから自分が通るまで、2秒以上あけましょう。',
      none: 'この調子です。長時間の運転では、2時間に1回は休憩しましょう。',
    },
    getLowCoverageNote: (percent: number) =>
      `カメラが前方を確認できたのは走行の${percent}%のため、車間距離の点数は参考値です。`,
    noCoverageNote: 'カメラが前方を確認できなかったため、車間距離は判定していません。',
    disclaimer: '目安であり、運転技能の公的な評価ではありません。',
    tooShortTitle: '距離が短く、診断できません',
    tooShortMessage: '1km以上の運転で診断します。',
    noFixMessage: '距離を計測できませんでした。',
    unavailableTitle: '診断結果がありません',
    unavailableMessage: 'スコアを表示できません。',
  },
);
