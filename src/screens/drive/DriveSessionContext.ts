import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { DriveSession } from '../../drive/DriveSession';
import type { DriveState } from '../../drive/DriveState';

export const DriveSessionContext = createContext<DriveSession | null>(null);

export function useDriveSession(): DriveSession {
  const session = use(DriveSessionContext);
  if (!session) throw new Error('useDriveSession was called outside DriveSessionContext.');
  return session;
}

/** Renders the caller again only when the selected value changes. */
export function useDriveState<Value>(select: (state: DriveState) => Value): Value {
  return useStore(useDriveSession().store, select);
}

export function selectIsWarning({ alert }: DriveState): boolean {
  return alert === 'collision' || alert === 'closeFollow';
}
