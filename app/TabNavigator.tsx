import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/TabBar';
import type { TabParamList } from './routes';
import { CalendarScreen } from './tabs/CalendarScreen';
import { CoursesScreen } from './tabs/CoursesScreen';
import { FeedScreen } from './tabs/FeedScreen';
import { LibraryScreen } from './tabs/LibraryScreen';
import { MoreScreen } from './tabs/MoreScreen';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Courses" component={CoursesScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
