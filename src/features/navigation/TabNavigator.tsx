import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';

import { strings } from '@/i18n';
import { FloatingTabBar } from '@/ui/FloatingTabBar';
import { useDisclosure } from '@/ui/useDisclosure';

import { AddMenu } from './AddMenu';
import { usePendingRestore } from './usePendingRestore';

const TABS = [
  { key: 'index', label: strings.navigation.timeline },
  { key: 'treatments', label: strings.navigation.treatments },
  { key: 'deadlines', label: strings.navigation.deadlines },
];

export function TabNavigator() {
  usePendingRestore();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation }: BottomTabBarProps) {
  const addMenu = useDisclosure();

  function selectTab(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    // A list scrolls to its top on `tabPress` of the active tab.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <>
      <FloatingTabBar
        tabs={TABS}
        activeIndex={state.index}
        onSelect={selectTab}
        addLabel={strings.navigation.add}
        onAdd={addMenu.open}
      />
      <AddMenu isOpen={addMenu.isOpen} onClose={addMenu.close} />
    </>
  );
}
