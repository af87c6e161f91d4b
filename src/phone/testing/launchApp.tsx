// Imported first, because it mocks the libraries that the adapters import.
import { MockPhone } from './MockPhone';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { MemoryKeyValueStore } from '../../../dev/fakes/MemoryKeyValueStore';
import { loadMp4Source, type PacketSource } from '../../../dev/recorder/PacketSource';
import { createTestVideo } from '../../../dev/recorder/testing/testVideo';
import type { Phase } from '../../../dev/simulation/SimulatedDrive';
import * as appModule from '../../App';
import { openStorage, type Storage } from '../../storage/openStorage';
import type { TripRecord } from '../../storage/recordSchemas';
import { TestWindow } from '../../testing/TestWindow';
import * as devicesModule from '../createPhoneDevices';
import type { PlatformName } from './Hardware';
import { registerRootComponent } from './libraries/mockExpo';

/** Long enough for a screen's transition, and for the camera to open. */
const SETTLE_DURATION_MS = 1_000;
/** React renders between steps of this length, as it would while time passes on a phone. */
const RENDER_STEP_MS = 500;

let video: PacketSource;

beforeAll(async () => {
  video = await loadMp4Source(createTestVideo({ durationS: 10 }), { isLooped: true });
});

/** Evaluates index.ts anew. Its imports stay those of this test file, so that React exists only once. */
function loadRootComponent(): ComponentType {
  jest.isolateModules(() => {
    jest.doMock('../../App', () => appModule);
    jest.doMock('../createPhoneDevices', () => devicesModule);
    jest.requireActual('../../../index');
  });
  return registerRootComponent.mock.lastCall[0] as ComponentType;
}

/** The app as index.ts registers it, operated only through its screens and the simulated phone. */
export class LaunchedApp {
  constructor(
    readonly phone: MockPhone,
    private readonly Root: ComponentType,
  ) {}

  async mount(): Promise<void> {
    render(<this.Root />, { wrapper: TestWindow });
    await this.advanceBy(SETTLE_DURATION_MS);
  }

  /** As Android does after a visit to the system settings that changed the text size or the language. */
  async recreateActivity(): Promise<void> {
    await act(async () => this.phone.system.setAppState('background'));
    screen.unmount();
    this.phone.screen.isKeptAwake = false;
    this.phone.system.setAppState('active');
    await this.mount();
  }

  async advanceBy(durationMs: number): Promise<void> {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= RENDER_STEP_MS) {
      await act(() => this.phone.hardware.clock.advanceBy(Math.min(RENDER_STEP_MS, remainingMs)));
    }
  }

  /** Plays `phases` in the simulated car, to their end. */
  drive(phases: Phase[]): Promise<void> {
    this.phone.hardware.drive.play(phases);
    return this.advanceBy(phases.reduce((sumMs, phase) => sumMs + phase.durationS * 1000, 0));
  }

  /** Presses the topmost button named `name`. */
  async press(name: string | RegExp, eventName = 'press'): Promise<void> {
    fireEvent(screen.getAllByRole('button', { name }).at(-1)!, eventName);
    await this.advanceBy(SETTLE_DURATION_MS);
  }

  /** Accepts the Safety notice and answers each permission prompt. */
  async completeFirstLaunch(): Promise<void> {
    await this.press('I understand');
    const nextStep = /^(Continue|Not now)$/;
    while (!screen.queryByRole('button', { name: /^Start drive/ })) await this.press(nextStep);
  }

  async startDrive(): Promise<void> {
    await this.press(/^Start drive/);
    await this.press('Skip');
  }

  /** Brakes gently to rest first, since the speed lock would cover the summary. */
  async stopDrive(): Promise<void> {
    await this.drive([
      { durationS: 1 + this.phone.hardware.drive.vehicle.speedMps / 2, speedKmh: 0 },
      { durationS: 4 },
    ]);
    await this.press('Stop drive', 'longPress');
  }

  /** Opens a copy of what the app has written to MMKV and to its files. */
  readStorage(): Storage {
    const keyValues = new MemoryKeyValueStore();
    for (const [key, value] of this.phone.system.records) keyValues.set(key, value);
    return openStorage(keyValues, this.phone.hardware.files.clone());
  }

  readLatestTrip(): TripRecord {
    const { trips } = this.readStorage();
    const [summary] = trips.listSummaries({ limit: 1, offset: 0 });
    return trips.getRecord(summary!.id)!;
  }
}

/** A fresh install. `arrange` runs before the launch. */
export async function launchApp(
  platform: PlatformName,
  arrange?: (phone: MockPhone) => void,
): Promise<LaunchedApp> {
  const phone = MockPhone.install(platform);
  phone.hardware.video = video;
  arrange?.(phone);
  const app = new LaunchedApp(phone, loadRootComponent());
  await app.mount();
  return app;
}

/** From a fresh install to a running drive, with the car at rest. */
export async function launchDrive(
  platform: PlatformName,
  arrange?: (phone: MockPhone) => void,
): Promise<LaunchedApp> {
  const app = await launchApp(platform, arrange);
  await app.completeFirstLaunch();
  await app.startDrive();
  return app;
}
