import { createContext, runInContext } from 'node:vm';

type AnyFunction = (...values: unknown[]) => unknown;

interface Worklet extends AnyFunction {
  __initData: { code: string };
  __closure: Record<string, unknown>;
}

class Synchronizable {
  constructor(private value: unknown) {}

  getBlocking(): unknown {
    return this.value;
  }

  setBlocking(value: unknown): void {
    this.value = value;
  }
}

/**
 * react-native-worklets. As on a phone, a worklet runs from its serialised code in a separate realm, where it
 * sees only a copy of its closure, and an ordinary function can only be passed to `scheduleOnRN`.
 */
export class MockWorklets {
  private readonly realm = createContext({ performance });
  private readonly remoteFunctions = new Map<unknown, AnyFunction>();

  readonly createSynchronizable = (value: unknown): Synchronizable => new Synchronizable(value);

  readonly scheduleOnRuntime = (_runtime: unknown, worklet: AnyFunction): void => {
    queueMicrotask(this.copyValue(worklet) as AnyFunction);
  };

  readonly scheduleOnRN = (remoteFunction: AnyFunction, ...values: unknown[]): void => {
    const target = this.remoteFunctions.get(remoteFunction);
    if (!target) throw new Error('scheduleOnRN needs a function that was defined on the JavaScript thread');
    const copies = this.copyValue(values) as unknown[];
    queueMicrotask(() => target(...copies));
  };

  private copyValue(value: unknown): unknown {
    if (typeof value === 'function') return this.copyFunction(value as AnyFunction);
    if (Array.isArray(value)) return Array.from(value, (element) => this.copyValue(element));
    if (ArrayBuffer.isView(value)) return (value as Float32Array).slice();
    // Class instances stand for native objects, which both threads share.
    if (typeof value !== 'object' || value?.constructor.name !== 'Object') return value;
    return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, this.copyValue(field)]));
  }

  private copyFunction(source: AnyFunction): AnyFunction {
    if (source === this.scheduleOnRN) return source;
    if ('__initData' in source) {
      const { __initData, __closure } = source as Worklet;
      const compiled = runInContext(`(${__initData.code})`, this.realm) as AnyFunction;
      return compiled.bind({ __closure: this.copyValue(__closure) });
    }
    const remoteFunction = (): never => {
      throw new Error(`A worklet called ${source.name}, which is not a worklet`);
    };
    this.remoteFunctions.set(remoteFunction, source);
    return remoteFunction;
  }
}
