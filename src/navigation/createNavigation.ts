import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Route, TabName } from './Route';

export interface NavigationState {
  tab: TabName;
  /** The screens above the tabs, topmost last. */
  stack: Route[];
}

export interface Navigation extends StoreApi<NavigationState> {
  /** Ignored when `route` is already on top, so that a double tap opens one screen. */
  push(route: Route): void;
  /** Replaces the top screen, or pushes when only the tabs are shown. */
  replace(route: Route): void;
  pop(): void;
  popToTabs(): void;
  /** Shows `tab` and closes every screen above it. */
  selectTab(tab: TabName): void;
}

export function createNavigation(): Navigation {
  const store = createStore<NavigationState>(() => ({ tab: 'home', stack: [] }));
  return {
    ...store,
    push(route) {
      const { stack } = store.getState();
      if (JSON.stringify(stack.at(-1)) !== JSON.stringify(route)) {
        store.setState({ stack: [...stack, route] });
      }
    },
    replace: (route) => store.setState(({ stack }) => ({ stack: [...stack.slice(0, -1), route] })),
    pop: () => store.setState(({ stack }) => ({ stack: stack.slice(0, -1) })),
    popToTabs: () => store.setState({ stack: [] }),
    selectTab: (tab) => store.setState({ tab, stack: [] }),
  };
}
