import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { renderScreenLayout, useStackOptions } from './screenOptions.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function HomeStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Mood" getComponent={() => require('../screens/mood/MoodScreen.js').MoodScreen} />
    </Stack.Navigator>
  );
}

function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderScreenLayout}>
      <Stack.Screen
        name="Settings"
        getComponent={() => require('../screens/settings/SettingsScreen.js').SettingsScreen}
      />
      <Stack.Screen
        name="QuizHistory"
        getComponent={() => require('../screens/quiz/HistoryScreen.js').HistoryScreen}
      />
      <Stack.Screen
        name="About"
        getComponent={() => require('../screens/about/AboutScreen.js').AboutScreen}
      />
    </Stack.Navigator>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen name="HomeTab" component={HomeStack} />
      <Tab.Screen
        name="DailyPathTab"
        getComponent={() => require('../screens/dailyPath/DailyPathScreen.js').DailyPathScreen}
      />
      <Tab.Screen name="QuizTab" getComponent={() => require('../screens/quiz/QuizScreen.js').QuizScreen} />
      <Tab.Screen
        name="MyPaathTab"
        getComponent={() => require('../screens/myPaath/MyPaathScreen.js').MyPaathScreen}
      />
      <Tab.Screen name="SettingsTab" component={SettingsStack} />
    </Tab.Navigator>
  );
}
