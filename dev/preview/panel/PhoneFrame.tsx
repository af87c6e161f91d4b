import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import type { PreviewOptions } from '../previewOptions';
import type { PreviewPhone } from '../PreviewPhone';

interface PhoneFrameProps {
  options: PreviewOptions;
  colorScheme: string;
  /** Null until the frame has loaded. */
  phone: PreviewPhone | null;
  onLoad(phone: PreviewPhone): void;
}

/** An iframe, so that the app's window, modals and media queries are the phone's. */
export function PhoneFrame({ options, colorScheme, phone, onLoad }: PhoneFrameProps): ReactElement {
  const display = phone?.devices.display;
  const subscribe = useCallback(
    (listener: () => void) => display?.changes.subscribe(listener) ?? (() => {}),
    [display],
  );
  const isDimmed = useSyncExternalStore(subscribe, () => display?.isDimmed);
  const orientation = useSyncExternalStore(subscribe, () =>
    display && display.orientationLock !== 'portrait' ? display.phoneOrientation : 'portrait',
  );
  return (
    <iframe
      title="Phone"
      src={`phone.html?${new URLSearchParams(options)}`}
      className={orientation}
      style={{ colorScheme, filter: isDimmed ? 'brightness(0.4)' : undefined }}
      onLoad={({ currentTarget: { contentWindow } }) => contentWindow?.phone && onLoad(contentWindow.phone)}
    />
  );
}
