import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../app/ServicesContext';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useTheme } from '../theme/useTheme';
import { Layer } from './Layer';
import { getRouteDefinition } from './routeDefinitions';
import { SpeedLockScreen } from './SpeedLockScreen';
import { StackCard } from './StackCard';
import { Tabs } from './Tabs';
import { useStackEntries } from './useStackEntries';

/** From the bottom up: the tabs (or the first launch), the stack, and the speed lock. */
export function Navigator(): ReactElement {
  const { devices, navigation, storage, locationMonitor } = useServices();
  const { scheme, colors } = useTheme();
  const stack = useStore(navigation, (state) => state.stack);
  const isMoving = useStore(locationMonitor.store, (state) => state.isLocked);
  const { entries, removeClosedEntry } = useStackEntries(stack);
  const [isOnboarding, setIsOnboarding] = useState(() => !storage.settings.getState().safetyAccepted);

  const definitions = stack.map(getRouteDefinition);
  const topDefinition = definitions.at(-1);
  const isLocked = isMoving && !topDefinition?.isUsableWhileMoving;
  const isDark = scheme === 'dark' || (!isLocked && topDefinition?.isDark);
  const orientation = definitions.findLast((definition) => definition.orientation)?.orientation ?? 'any';

  useEffect(() => devices.display.setOrientationLock(orientation), [devices, orientation]);
  // A subscription runs before the next screen mounts; an effect would close that screen's own keyboard.
  useEffect(() => navigation.subscribe(() => Keyboard.dismiss()), [navigation]);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={[styles.window, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Layer isActive={stack.length === 0 && !isLocked}>
        {isOnboarding ? <OnboardingScreen onFinished={() => setIsOnboarding(false)} /> : <Tabs />}
      </Layer>
      {entries.map((entry, index) => (
        <Layer key={entry.key} isActive={index === stack.length - 1 && !isLocked}>
          <StackCard entry={entry} onClosed={removeClosedEntry} />
        </Layer>
      ))}
      {isLocked && (
        <Layer isActive>
          <SpeedLockScreen />
        </Layer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
