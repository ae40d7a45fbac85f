import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';

import { useKeyboardVisible } from '@/hooks/use-keyboard-visible';

import { CapsuleBar } from './capsule-bar';

const TAB_BAR_WIDTH = 284;

/** Each value is the name of a route in app/(tabs). */
const TAB_OPTIONS = [
  { value: 'index', label: 'Library', icon: LibraryBig },
  { value: 'create', label: 'Create', icon: CirclePlus },
  { value: 'settings', label: 'Settings', icon: Settings },
];

export function TabBar({ state, emitter, navigateToTab }: BottomTabBarProps) {
  const isKeyboardVisible = useKeyboardVisible();
  const selectedRouteName = state.routes[state.index]?.name ?? 'index';

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) throw new Error(`No tab route has name=${routeName}`);
    const event = emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (routeName !== selectedRouteName && !event.defaultPrevented) navigateToTab(route.key);
  }

  return (
    <CapsuleBar
      label="Main"
      options={TAB_OPTIONS}
      value={selectedRouteName}
      onSelect={selectTab}
      maxWidth={TAB_BAR_WIDTH}
      isVisible={!isKeyboardVisible}
    />
  );
}
