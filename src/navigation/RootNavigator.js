import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors } from '../theme/colors.js';
import { renderScreenLayout, useStackOptions } from './screenOptions.js';
import { TabNavigator } from './TabNavigator.js';
import { useReminderTaps } from './useReminderTaps.js';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.screenBackground },
};

// iOS 26 pops a screen on a swipe anywhere in it, which would take the reader's and the scrubber's drags.
const READER_OPTIONS = { fullScreenGestureEnabled: false };
const PLAYER_OPTIONS = { ...READER_OPTIONS, animation: 'slide_from_bottom' };

/** Screens that cover the tab bar. Each one's module is evaluated when it is first opened. */
export function RootNavigator() {
  const navigationRef = useNavigationContainerRef();
  useReminderTaps(navigationRef);
  const stackOptions = useStackOptions();

  return (
    <NavigationContainer ref={navigationRef} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={stackOptions} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Reader"
          getComponent={() => require('../screens/reader/ReaderScreen.js').ReaderScreen}
          options={READER_OPTIONS}
        />
        <Stack.Screen
          name="Player"
          getComponent={() => require('../screens/player/PlayerScreen.js').PlayerScreen}
          options={{ ...PLAYER_OPTIONS, ...stackOptions }}
        />
        <Stack.Screen
          name="NoteEditor"
          getComponent={() => require('../screens/myPaath/NoteEditorScreen.js').NoteEditorScreen}
        />
        <Stack.Screen
          name="AnchorEditor"
          getComponent={() => require('../screens/dailyPath/AnchorEditorScreen.js').AnchorEditorScreen}
        />
        <Stack.Screen
          name="Question"
          getComponent={() => require('../screens/quiz/QuestionScreen.js').QuestionScreen}
        />
        <Stack.Screen
          name="Results"
          getComponent={() => require('../screens/quiz/ResultsScreen.js').ResultsScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
