import { useState, type ReactElement } from 'react';
import type { VideoInput } from '../PreviewPhone';

export function VideoForm({ onOpen }: { onOpen(video: VideoInput): void }): ReactElement {
  const [speedKmh, setSpeedKmh] = useState('40');
  const [fieldOfViewDeg, setFieldOfViewDeg] = useState('80');

  function openVideo(form: HTMLFormElement): void {
    const file = new FormData(form).get('file') as File;
    onOpen({ file, speedKmh: Number(speedKmh), fieldOfViewDeg: Number(fieldOfViewDeg) });
  }

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        openVideo(event.currentTarget);
      }}
    >
      <fieldset>
        <legend>Run the real model on a video</legend>
        <label>
          Speed (km/h)
          <input
            type="number"
            required
            min={0}
            max={200}
            step="any"
            value={speedKmh}
            onChange={(event) => setSpeedKmh(event.target.value)}
          />
        </label>
        <label>
          Field of view (°)
          <input
            type="number"
            required
            min={30}
            max={150}
            step="any"
            value={fieldOfViewDeg}
            onChange={(event) => setFieldOfViewDeg(event.target.value)}
          />
        </label>
        <label>
          Dashcam MP4
          <input
            type="file"
            name="file"
            required
            accept="video/*"
            onChange={(event) => event.target.form?.requestSubmit()}
          />
        </label>
        <button>Play video</button>
      </fieldset>
    </form>
  );
}
