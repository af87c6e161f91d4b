import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import type { BasemapProps, VideoPlayerHandle } from '../../devices/NativeViews';
import { startPhone } from '../testing/startPhone';

const createLayout = (width: number, height: number) => ({
  nativeEvent: { layout: { x: 0, y: 0, width, height } },
});

test('the preview takes the analysed frames’ shape and covers its view', async () => {
  const { devices, waitFor } = startPhone('android');
  render(<devices.views.CameraPreview />);
  fireEvent(screen.root, 'layout', createLayout(360, 400));
  await act(() => waitFor(devices.camera.open({ onFrame: jest.fn(), onInterrupted: jest.fn() })));
  expect(screen.UNSAFE_getByProps({ resizeMode: 'cover' }).props.style).toEqual({ width: 360, height: 640 });
});

describe('the basemap', () => {
  function renderMap(props: Partial<BasemapProps>) {
    const { phone, devices } = startPhone('android');
    const Basemap = devices.views.Basemap!;
    const paddingDp = { top: 1, right: 2, bottom: 3, left: 4 };
    const defaults = {
      fitTo: [{ lat: 35, lon: 137 }],
      paddingDp,
      coveredBottomDp: 0,
      polylines: [],
      markers: [],
      onReady: jest.fn(),
    };
    render(<Basemap colorScheme="light" {...defaults} {...props} />);
    return phone.views.fitToCoordinates;
  }

  test('is absent from a build without a Maps key', () => {
    const { devices } = startPhone('android', ({ system }) =>
      system.deviceStatus.canShowMap.mockReturnValue(false),
    );
    expect(devices.views.Basemap).toBeNull();
  });

  test('frames nothing before it has a size', () => {
    expect(renderMap({})).not.toHaveBeenCalled();
  });

  test('frames about 200 m around a single point, inside the padding', () => {
    const fitToCoordinates = renderMap({});
    fireEvent(screen.getByTestId('map'), 'layout', createLayout(360, 300));
    expect(fitToCoordinates).toHaveBeenCalledWith(
      [
        { latitude: 34.999, longitude: 136.999 },
        { latitude: 35.001, longitude: 137.001 },
      ],
      { edgePadding: { top: 1, right: 2, bottom: 3, left: 4 }, animated: false },
    );
  });

  test('centres a marker on its position', () => {
    renderMap({ markers: [{ id: 'pin', position: { lat: 35, lon: 137 }, content: <Text>Pin</Text> }] });
    expect(screen.getByTestId('map-marker').props).toMatchObject({
      coordinate: { latitude: 35, longitude: 137 },
      anchor: { x: 0.5, y: 0.5 },
    });
  });
});

describe('the video player', () => {
  function renderPlayer(filePath = 'clips/a.mp4') {
    const { phone, devices, advanceBy } = startPhone('ios');
    const ref = createRef<VideoPlayerHandle>();
    const listeners = { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
    render(<devices.views.VideoPlayer ref={ref} filePath={filePath} isPlaying {...listeners} />);
    return { player: phone.views.players[0]!, ref, advanceBy, ...listeners };
  }

  test('reports its position ten times a second', async () => {
    const { onProgress, advanceBy } = renderPlayer();
    await advanceBy(200);
    expect(onProgress.mock.calls).toEqual([[100], [200]]);
  });

  test('seeks in seconds', () => {
    const { player, ref } = renderPlayer();
    ref.current?.seek(2_500);
    expect(player.currentTime).toBe(2.5);
  });

  test('reports a file that it cannot read', async () => {
    const { onError, advanceBy } = renderPlayer('clips/unreadable.mp4');
    await advanceBy(100);
    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('thumbnails', () => {
  async function renderThumbnails(filePaths: string[], durationMs: number) {
    const { phone, devices, advanceBy } = startPhone('ios');
    const { VideoThumbnail } = devices.views;
    render(
      <>
        {filePaths.map((filePath) => (
          <VideoThumbnail key={filePath} filePath={filePath} positionMs={10_000} />
        ))}
      </>,
    );
    await act(() => advanceBy(durationMs));
    return phone.views.players;
  }

  test('show the frame at the requested position', async () => {
    await renderThumbnails(['clips/a.mp4'], 100);
    expect(screen.getByTestId('image').props.source).toEqual({ requestedTime: 10 });
  });

  test('hold one decoder at a time', async () => {
    const players = await renderThumbnails(['clips/a.mp4', 'clips/b.mp4', 'clips/c.mp4'], 100);
    expect(players.map((player) => player.isReleased)).toEqual([true, false]);
  });

  test('an unreadable video stays empty and does not block the next', async () => {
    await renderThumbnails(['clips/unreadable.mp4', 'clips/b.mp4'], 200);
    expect(screen.getAllByTestId('image')).toHaveLength(1);
  });
});
