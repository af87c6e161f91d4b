import type { KillMode } from '../../../dev/recorder/SimulatedRecording';
import { createRandom } from '../../../dev/simulation/createRandom';

const KILL_MODES: KillMode[] = ['readableToLastSecond', 'fragmented', 'unreadable'];
const STORAGE_FAULTS = ['fullDisk', 'fileWriteError', 'keyValueWriteError'] as const;
const DEVICE_FAULTS = ['call', 'background', 'seriousHeat', 'criticalHeat', 'cameraTaken', 'stop'] as const;
/** More writes than the start or the end of a save makes. */
const WRITE_STEP_COUNT = 14;

export type FaultType = 'kill' | (typeof STORAGE_FAULTS)[number] | (typeof DEVICE_FAULTS)[number];

export interface PlannedTrigger {
  cause: 'impact' | 'manual';
  timestampMs: number;
}

export interface PlannedFault {
  type: FaultType;
  timestampMs: number;
  /** It strikes just before this write, counted from `timestampMs`; when null, at `timestampMs` itself. */
  writeIndex: number | null;
  /** 0 fails a single write. */
  durationMs: number;
}

export interface FaultPlan {
  seed: number;
  triggers: PlannedTrigger[];
  faults: PlannedFault[];
  killMode: KillMode;
  /** The first recovery is itself killed before this write. */
  recoveryKillIndex: number | null;
}

/** One to three triggers, and one to three faults of different kinds at any step of their saves. */
export function createFaultPlan(seed: number): FaultPlan {
  const random = createRandom(seed);
  const drawInteger = (count: number): number => Math.floor(random.drawUniform() * count);
  const draw = <Item>(items: readonly Item[]): Item => items[drawInteger(items.length)]!;
  const drawTimeMs = (minS: number, maxS: number): number =>
    minS * 1000 + 100 * drawInteger((maxS - minS) * 10);

  const triggers: PlannedTrigger[] = [];
  for (let count = draw([1, 1, 1, 2, 2, 3]); count > 0; count--) {
    const previousMs = triggers.at(-1)?.timestampMs;
    const timestampMs = previousMs ? previousMs + drawTimeMs(6, 12) : drawTimeMs(3, draw([8, 22]));
    triggers.push({ cause: draw(['impact', 'manual'] as const), timestampMs });
  }

  function drawFault(type: FaultType): PlannedFault {
    const triggerMs = draw(triggers).timestampMs;
    const moment = draw([
      { timestampMs: triggerMs + drawTimeMs(-2, 12), writeIndex: null },
      { timestampMs: triggerMs, writeIndex: drawInteger(WRITE_STEP_COUNT) },
      { timestampMs: triggerMs + 10_100, writeIndex: drawInteger(WRITE_STEP_COUNT) },
    ]);
    return { type, ...moment, durationMs: draw([0, drawTimeMs(0, 4), Infinity]) };
  }

  const types = ['kill', draw(STORAGE_FAULTS), draw(DEVICE_FAULTS)] as const;
  const typeMask = 1 + drawInteger(2 ** types.length - 1);
  return {
    seed,
    triggers,
    faults: types.filter((_, index) => typeMask & (1 << index)).map(drawFault),
    killMode: draw(KILL_MODES),
    recoveryKillIndex: draw([null, drawInteger(WRITE_STEP_COUNT)]),
  };
}
