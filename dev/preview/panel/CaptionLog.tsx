import { useEffect, useState, type ReactElement } from 'react';
import type { FakeAppDevices } from '../../fakes/createFakeAppDevices';

const MAX_CAPTION_COUNT = 50;

/** What the app said and what it handed to other apps, newest first. */
export function CaptionLog({ devices }: { devices: FakeAppDevices }): ReactElement {
  const [captions, setCaptions] = useState<{ timeS: number; text: string }[]>([]);

  useEffect(() => {
    const addCaption = (text: string): void => {
      const caption = { timeS: Math.floor(devices.clock.getTimestampMs() / 1000), text };
      setCaptions((previous) => [caption, ...previous].slice(0, MAX_CAPTION_COUNT));
    };
    const subscriptions = [
      devices.speaker.utteranceStarts.subscribe(({ text }) => addCaption(`“${text}”`)),
      devices.externalApps.calls.subscribe(addCaption),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [devices]);

  return (
    <fieldset>
      <legend>Speech (audible after a first click)</legend>
      <ol role="log" aria-label="Captions">
        {captions.map(({ timeS, text }, index) => (
          <li key={captions.length - index}>
            <time>{timeS} s</time> {text}
          </li>
        ))}
      </ol>
    </fieldset>
  );
}
