import { useCallback, useState } from 'react';
import type { Route } from './Route';

export interface StackEntry {
  key: string;
  route: Route;
  /** A replacement fades in over a plain background, because the screen that it replaces is already gone. */
  isReplacement: boolean;
  isClosing: boolean;
}

/** Keeps a popped screen for its exit. A replaced one goes at once, so that it frees the camera first. */
function reconcileEntries(previousEntries: StackEntry[], stack: Route[]): StackEntry[] {
  const openEntries = previousEntries.filter((entry) => !entry.isClosing);
  const entries = stack.map((route, index) => {
    const key = `${index}:${JSON.stringify(route)}`;
    const previousEntry = openEntries[index];
    if (previousEntry?.key === key) return previousEntry;
    return { key, route, isReplacement: previousEntry !== undefined, isClosing: false };
  });
  const previousTop = openEntries.at(-1);
  const isPop = entries.length < openEntries.length && entries.every((entry) => openEntries.includes(entry));
  return isPop && previousTop ? [...entries, { ...previousTop, isClosing: true }] : entries;
}

export function useStackEntries(stack: Route[]): { entries: StackEntry[]; removeClosedEntry(): void } {
  const [state, setState] = useState(() => ({ stack, entries: reconcileEntries([], stack) }));
  if (state.stack !== stack) setState({ stack, entries: reconcileEntries(state.entries, stack) });
  const removeClosedEntry = useCallback(
    () =>
      setState((current) => ({ ...current, entries: current.entries.filter((entry) => !entry.isClosing) })),
    [],
  );
  return { entries: state.entries, removeClosedEntry };
}
