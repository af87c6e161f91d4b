import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenActiveContext } from './ScreenContext';

/** Fills the window. While inactive it stays mounted, out of reach of touches and screen readers. */
export function Layer({ isActive, children }: { isActive: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      // A flattened view would be recreated, with its children, when it becomes hidden.
      collapsable={false}
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, !isActive && styles.inactive]}
    >
      <ScreenActiveContext value={isActive}>{children}</ScreenActiveContext>
    </View>
  );
}

const styles = StyleSheet.create({ inactive: { pointerEvents: 'none' } });
