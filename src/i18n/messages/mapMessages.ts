import { defineMessages } from '../defineMessages';

export const mapMessages = defineMessages(
  {
    routeLabel: 'Map of the route',
    start: 'Start',
    end: 'End',
    waypoint: 'On the way',
    north: 'N',
    noFixTitle: 'No location recorded',
    noFixMessage: 'There was no GPS signal, so there is no map.',
    loadFailed: 'The map could not load.',
    coordinates: 'Coordinates',
    showCoordinates: 'Show coordinates',
  },
  {
    routeLabel: '走行ルートの地図',
    start: '出発',
    end: '到着',
    waypoint: '経由',
    north: '北',
    noFixTitle: '位置の記録がありません',
    noFixMessage: 'GPSを受信できませんでした。',
    loadFailed: '地図を読み込めませんでした。',
    coordinates: '緯度・経度',
    showCoordinates: '緯度・経度を表示',
  },
);
