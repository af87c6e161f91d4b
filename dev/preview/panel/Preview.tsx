import { useState, type ReactElement } from 'react';
import { OPTION_CHOICES, parseOptions, type OptionName } from '../previewOptions';
import type { PreviewPhone, VideoInput } from '../PreviewPhone';
import { CaptionLog } from './CaptionLog';
import { Injections } from './Injections';
import { PhoneFrame } from './PhoneFrame';
import { Select } from './Select';
import { VideoForm } from './VideoForm';

const OPTION_LABELS: Record<OptionName, string> = {
  scenario: 'Scenario',
  start: 'Open at',
  access: 'Permissions',
  position: 'Position',
  language: 'Language',
  orientation: 'Mount',
};
const COLOR_SCHEMES = { 'light dark': 'As this computer', light: 'Light', dark: 'Dark' };

export function Preview(): ReactElement {
  const [options, setOptions] = useState(() => parseOptions(location.search));
  const [video, setVideo] = useState<VideoInput | null>(null);
  const [colorScheme, setColorScheme] = useState('light dark');
  const [launchCount, setLaunchCount] = useState(0);
  const [phone, setPhone] = useState<PreviewPhone | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function restart(nextVideo: VideoInput | null, nextOptions = options): void {
    history.replaceState(null, '', `?${new URLSearchParams(nextOptions)}`);
    setOptions(nextOptions);
    setVideo(nextVideo);
    setPhone(null);
    setErrorMessage(null);
    setLaunchCount(launchCount + 1);
  }

  function launchPhone(loadedPhone: PreviewPhone): void {
    setPhone(loadedPhone);
    loadedPhone.launch(video).catch((error: Error) => setErrorMessage(error.message));
  }

  return (
    <main>
      <PhoneFrame
        key={launchCount}
        options={options}
        colorScheme={colorScheme}
        phone={phone}
        onLoad={launchPhone}
      />
      <aside>
        <h1>{video ? `Real model on ${video.file.name}` : 'Simulated drive'}</h1>
        <p>
          {video
            ? 'Speed and motion are simulated.'
            : 'The road, the car ahead and every sensor are simulated.'}
        </p>
        {errorMessage && <p role="alert">{errorMessage}</p>}
        <fieldset>
          <legend>Launch (restarts with empty storage)</legend>
          {(Object.keys(OPTION_LABELS) as OptionName[]).map((name) => (
            <Select
              key={name}
              label={OPTION_LABELS[name]}
              choices={OPTION_CHOICES[name]}
              value={options[name]}
              onChange={(value) => restart(name === 'scenario' ? null : video, { ...options, [name]: value })}
            />
          ))}
          <Select label="Appearance" choices={COLOR_SCHEMES} value={colorScheme} onChange={setColorScheme} />
          <button onClick={() => restart(null)}>Restart simulation</button>
        </fieldset>
        {phone && <Injections phone={phone} />}
        <VideoForm onOpen={(openedVideo) => restart(openedVideo, { ...options, start: 'drive' })} />
        {phone && <CaptionLog devices={phone.devices} />}
      </aside>
    </main>
  );
}
