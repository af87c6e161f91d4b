import type { FakeStream } from '../../../../dev/fakes/FakeStream';

/** Subscribes in the style of React Native's libraries. */
export function addListener<Value>(
  stream: Pick<FakeStream<Value>, 'subscribe'>,
  listener: (value: Value) => void,
): { remove(): void } {
  return { remove: stream.subscribe(listener) };
}
