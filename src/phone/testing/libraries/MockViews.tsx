import { EventEmitter } from 'node:events';
import { useEffect, useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

const LOAD_DURATION_MS = 100;

class MockVideoPlayer {
  readonly events = new EventEmitter();
  status = 'loading';
  muted = false;
  currentTime = 0;
  timeUpdateEventInterval = 0;
  isReleased = false;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(readonly uri: string) {
    setTimeout(() => {
      this.status = uri.includes('unreadable') ? 'error' : 'readyToPlay';
      this.events.emit('statusChange', { status: this.status, error: { message: 'Source error' } });
    }, LOAD_DURATION_MS);
  }

  addListener(name: string, listener: () => void): { remove(): void } {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  play(): void {
    this.pause();
    // The library's default interval of 0 sends no events.
    if (this.timeUpdateEventInterval === 0) return;
    this.timer = setInterval(() => {
      this.currentTime += this.timeUpdateEventInterval;
      this.events.emit('timeUpdate', { currentTime: this.currentTime });
    }, this.timeUpdateEventInterval * 1000);
  }

  pause(): void {
    clearInterval(this.timer);
  }

  async generateThumbnailsAsync(timesS: number[]): Promise<object[]> {
    return this.status === 'readyToPlay' ? timesS.map((requestedTime) => ({ requestedTime })) : [];
  }

  release(): void {
    this.pause();
    this.isReleased = true;
  }
}

interface MapViewProps {
  ref: Ref<object>;
  children: ReactNode;
  onMapReady(): void;
}

/** react-native-maps, expo-video and expo-image. Each view carries its props, under a `testID`. */
export class MockViews {
  readonly players: MockVideoPlayer[] = [];
  readonly fitToCoordinates = jest.fn();

  readonly default = createMapView(this.fitToCoordinates);
  readonly Marker = (props: object): ReactElement => <View testID="map-marker" {...props} />;
  readonly Polyline = (props: object): ReactElement => <View testID="map-polyline" {...props} />;
  readonly Image = (props: object): ReactElement => <View testID="image" {...props} />;
  readonly VideoView = (): ReactElement => <View testID="video" />;

  readonly createVideoPlayer = (uri: string): MockVideoPlayer => {
    const player = new MockVideoPlayer(uri);
    this.players.push(player);
    return player;
  };
  readonly useVideoPlayer = createUseVideoPlayer(this.createVideoPlayer);
}

function createMapView(fitToCoordinates: jest.Mock): (props: MapViewProps) => ReactElement {
  return function MapView({ ref, onMapReady, ...props }) {
    const [reportReady] = useState(() => onMapReady);
    useImperativeHandle(ref, () => ({ fitToCoordinates }));
    useEffect(reportReady, [reportReady]);
    return <View testID="map" {...props} />;
  };
}

type UseVideoPlayer = (uri: string, setUp: (player: MockVideoPlayer) => void) => MockVideoPlayer;

function createUseVideoPlayer(createPlayer: (uri: string) => MockVideoPlayer): UseVideoPlayer {
  return function useVideoPlayer(uri, setUp) {
    const [player] = useState(() => {
      const newPlayer = createPlayer(uri);
      setUp(newPlayer);
      return newPlayer;
    });
    useEffect(() => () => player.release(), [player]);
    return player;
  };
}
