/// <reference types="vite/client" />
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { encodeRoadVideo } from '../../../dev/preview/camera/encodeRoadVideo';
import { createSimulatedPhone } from '../../../dev/preview/createSimulatedPhone';
import { App } from '../../../src/App';
import { AppRoot } from '../../../src/AppRoot';
import { createServices } from '../../../src/app/createServices';
import { openStorage } from '../../../src/storage/openStorage';
import type { PrepareContext, ScreenshotState } from '../ScreenshotState';
import type { ScreenshotPage } from './ScreenshotPage';

/** Long enough for the first render and its effects. */
const MOUNT_DURATION_MS = 100;
const DIMMED_FILTER = 'brightness(0.4)';

const modules = import.meta.glob<ScreenshotState[]>('../states/*.{ts,tsx}', {
  eager: true,
  import: 'states',
});
const statesById = new Map<string, ScreenshotState>(
  Object.entries(modules).flatMap(([filePath, states]) => {
    const area = filePath.replace(/^.*\/|\.tsx?$/g, '');
    return states.map((state) => [`${area}/${state.name}`, state] as const);
  }),
);
const page = window as unknown as ScreenshotPage;

page.listStates = () =>
  Array.from(statesById, ([id, { orientations = ['portrait' as const], isAlwaysDark = false }]) => ({
    id,
    orientations,
    isAlwaysDark,
  }));

page.showState = async (id, language, orientation) => {
  const state = statesById.get(id);
  if (!state) throw new Error(`There is no state with the id ${id}.`);
  const { isFirstLaunch = false, position } = state;
  const { devices, drive } = createSimulatedPhone({ language, orientation, isFirstLaunch, position });
  const context: PrepareContext = {
    devices,
    drive,
    storage: openStorage(devices.keyValues, devices.files),
    writeVideo: async (filePath, durationMs) =>
      devices.files.writeFile(filePath, await encodeRoadVideo(durationMs)),
  };
  await state.prepare?.(context);

  if (state.act) {
    const services = createServices(devices);
    await mountApp(<AppRoot services={services} />);
    const { tap, press, type, swipe, scroll } = page;
    await state.act({ ...context, services, storage: services.storage, tap, press, type, swipe, scroll });
  } else {
    // Only <App> shows the screen for storage that cannot be opened.
    await mountApp(<App devices={devices} />);
  }
  if (devices.display.isDimmed) document.body.style.filter = DIMMED_FILTER;
  await document.fonts.ready;
};

async function mountApp(element: ReactElement): Promise<void> {
  createRoot(document.getElementById('root') as HTMLElement).render(element);
  await new Promise((resolve) => setTimeout(resolve, MOUNT_DURATION_MS));
}
