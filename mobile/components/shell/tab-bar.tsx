import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLanguage } from "@/lib/language/language";
import { isCrowded, themedStyles, useTheme } from "@/lib/theme/theme";
import { COLUMN_WIDTH } from "@/lib/theme/tokens";

type TabName = "today" | "tasks" | "assessments" | "sampling" | "team" | "rewards";

const nameOf = (route: string): TabName & IconName => (route === "index" ? "today" : (route as TabName));

/** Each tab is as wide as its label needs, and the bar wraps rather than cut a label short. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { child } = useTheme();
  const { t } = useLanguage();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = nameOf(route.name);
          const selected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={t(`tabs.${name}`)}
              aria-selected={selected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={[styles.tab, selected && styles.selected]}
            >
              {(child || !isCrowded()) && (
                <Icon name={name} colour={selected ? "accent" : "quiet"} size={child ? 34 : 22} />
              )}
              <Text kind={child ? "strong" : "tiny"} colour={selected ? "action" : "quiet"}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** Bottom tabs over the routes with these names, in this order. */
export function AppTabs({ routes }: { routes: readonly string[] }): ReactNode {
  const { colours } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colours.page } }}
    >
      {routes.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    alignItems: "center",
    borderTopWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  tabs: { flexDirection: "row", flexWrap: "wrap", width: "100%", maxWidth: COLUMN_WIDTH },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minWidth: 52,
    minHeight: 44,
    padding: 4,
    paddingVertical: 7,
    borderTopWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colours.accent },
}));
