import type { TabParams } from './params';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsOwner } from '@/stores/home-store';
import { renderScreenLayout } from './covered-screens';
import { TABS } from './routes';
import { TabCapsule } from './tab-capsule';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const isOwner = useIsOwner();
  return (
    <Tabs.Navigator tabBar={props => <TabCapsule {...props} />} screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      {Object.entries(TABS).map(([name, { component, ownersOnly }]) => (
        component && (isOwner || !ownersOnly) && <Tabs.Screen key={name} name={name as keyof TabParams} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
