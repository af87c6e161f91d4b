/** Keeps an animation from ending, and changing state, outside `act`. The fake clock needs `setImmediate`. */
export function freezeAnimations(): void {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
}
