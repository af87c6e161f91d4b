import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { AdviceScreen } from '../screens/advice/AdviceScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import type { TabName } from './Route';

export interface TabDefinition {
  key: TabName;
  glyph: LucideIcon;
  render(): ReactElement;
}

/** Screens are named only inside `render`, so Metro's inline requires evaluate each one when it first opens. */
export const TAB_DEFINITIONS: TabDefinition[] = [
  { key: 'home', glyph: House, render: () => <HomeScreen /> },
  { key: 'history', glyph: RouteIcon, render: () => <HistoryScreen /> },
  { key: 'advice', glyph: BookOpen, render: () => <AdviceScreen /> },
  { key: 'menu', glyph: Menu, render: () => <MenuScreen /> },
];
