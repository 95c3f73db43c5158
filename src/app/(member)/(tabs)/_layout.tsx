import { Tabs } from 'expo-router/js-tabs';
import { TabBar, TABS } from '@/components/shell/TabBar';
import { mountOnceOpened } from '@/screens/doorway/OnceOpened';

export default function TabLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={mountOnceOpened}
      tabBar={(tabs) => <TabBar {...tabs} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: name === 'settings' }} />
      ))}
    </Tabs>
  );
}
