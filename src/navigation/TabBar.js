import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Dock } from '../components/dock/Dock.js';
import { Icon } from '../components/Icon.js';
import { QueueEndNotice } from '../components/playback/QueueEndNotice.js';
import { Touchable } from '../components/Touchable.js';
import { colors } from '../theme/colors.js';
import { contentColumn } from '../theme/layout.js';
import { radii } from '../theme/radii.js';
import { spacing } from '../theme/spacing.js';

const TABS = {
  HomeTab: { labelKey: 'tabs.home', icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  DailyPathTab: { labelKey: 'tabs.dailyPath', icon: 'weather-sunny', selectedIcon: 'white-balance-sunny' },
  QuizTab: { labelKey: 'tabs.quiz', icon: 'help-circle-outline', selectedIcon: 'help-circle' },
  MyPaathTab: { labelKey: 'tabs.myPaath', icon: 'bookmark-outline', selectedIcon: 'bookmark' },
  SettingsTab: { labelKey: 'tabs.settings', icon: 'cog-outline', selectedIcon: 'cog' },
};

function TabButton({ route, isSelected, navigation }) {
  const { t } = useTranslation();
  const { labelKey, icon, selectedIcon } = TABS[route.name];
  const color = isSelected ? 'primary' : 'textMuted';

  function selectTab() {
    // The tab's stack listens to this event to return to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
        <Icon name={isSelected ? selectedIcon : icon} color={color} />
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        face={isSelected ? 'semibold' : 'regular'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  return (
    <View>
      <Dock>
        <QueueEndNotice />
      </Dock>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              route={route}
              isSelected={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: spacing.xs },
  iconPill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedIconPill: { backgroundColor: colors.accentTint },
});
