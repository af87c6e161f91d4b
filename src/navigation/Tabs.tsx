import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabView } from 'react-native-tab-view';
import { useStore } from 'zustand';
import { useServices } from '../app/ServicesContext';
import { ScreenActiveContext, useIsScreenActive } from './ScreenContext';
import { RAIL_WIDTH_DP, TabBar } from './TabBar';
import { TAB_DEFINITIONS, type TabDefinition } from './tabDefinitions';
import { useAndroidBack } from './useAndroidBack';
import { WindowInsetsContext } from './WindowInsetsContext';

const TabScene = memo(function TabScene({ definition }: { definition: TabDefinition }) {
  return definition.render();
});

export function Tabs(): ReactElement {
  const { navigation } = useServices();
  const tab = useStore(navigation, (state) => state.tab);
  const isActive = useIsScreenActive();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const windowInsets = useSafeAreaInsets();
  const sceneInsets = useMemo(
    () =>
      isLandscape
        ? { ...windowInsets, left: windowInsets.left + RAIL_WIDTH_DP }
        : { ...windowInsets, bottom: 0 },
    [isLandscape, windowInsets],
  );

  const showHome = useCallback(() => navigation.selectTab('home'), [navigation]);
  useAndroidBack(isActive && tab !== 'home' ? showHome : null);

  return (
    <TabView
      lazy
      // A sideways swipe belongs to the rows of History and the chips of Advice.
      swipeEnabled={false}
      animationEnabled={false}
      tabBarPosition="bottom"
      initialLayout={{ width }}
      navigationState={{
        index: TAB_DEFINITIONS.findIndex(({ key }) => key === tab),
        routes: TAB_DEFINITIONS,
      }}
      onIndexChange={(index) => navigation.setState({ tab: TAB_DEFINITIONS[index]?.key ?? tab })}
      renderTabBar={() => <TabBar isRail={isLandscape} selectedTab={tab} onSelect={navigation.selectTab} />}
      renderScene={({ route }) => (
        <WindowInsetsContext value={windowInsets}>
          <SafeAreaInsetsContext value={sceneInsets}>
            <ScreenActiveContext value={isActive && route.key === tab}>
              <TabScene definition={route} />
            </ScreenActiveContext>
          </SafeAreaInsetsContext>
        </WindowInsetsContext>
      )}
    />
  );
}
