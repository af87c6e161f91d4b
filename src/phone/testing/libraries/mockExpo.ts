import { useEffect } from 'react';

interface Emitter {
  addListener(name: string, listener: () => void): { remove(): void };
}

export const registerRootComponent = jest.fn();

export function useEventListener(emitter: Emitter, name: string, listener: () => void): void {
  useEffect(() => {
    const subscription = emitter.addListener(name, listener);
    return () => subscription.remove();
  });
}
