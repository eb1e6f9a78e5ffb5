import { useIsFocused } from "@react-navigation/native";
import type { Href } from "expo-router";
import { useEffect, useRef, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, View, type Text as NativeText } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLanguage } from "@/lib/language/language";
import { moveFocusTo, setPageTitle } from "@/lib/platform/host";
import { goBack } from "@/lib/routes";
import { themedStyles } from "@/lib/theme/theme";
import { COLUMN_WIDTH } from "@/lib/theme/tokens";
import { IconButton } from "./button";
import { Line } from "./layout";
import { Text } from "./text";

interface FrameProps {
  title: string;
  /** A tab bar below keeps clear of the home bar itself. */
  aboveTabs?: boolean;
  children: ReactNode;
}

/** The ground of every screen: clear of the system bars and the keyboard, with the page's title. */
export function Frame({ title, aboveTabs, children }: FrameProps): ReactNode {
  const styles = useScreenStyles();
  const { t } = useLanguage();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) setPageTitle(`${title} · ${t("app.name")}`);
  }, [focused, title, t]);

  // In a browser, a tab that is behind another would stay in the keyboard's order.
  const behind = Platform.OS === "web" && !focused;
  const clear = {
    paddingTop: top,
    paddingBottom: aboveTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View role="main" style={[styles.page, clear, behind && styles.hidden]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Column({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  const styles = useScreenStyles();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

/** A screen's first heading. It takes the focus when its screen comes to the front. */
export function Title({ text, large }: { text: string; large?: boolean }): ReactNode {
  const heading = useRef<NativeText>(null);
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && heading.current) moveFocusTo(heading.current);
  }, [focused]);
  return (
    <Text ref={heading} kind={large ? "title" : "heading"} level={1}>
      {text}
    </Text>
  );
}

interface HeaderProps {
  title: string;
  /** Where the chevron leads when nothing is behind this screen. Without it there is no chevron. */
  back?: Href;
  end?: ReactNode;
}

export function Header({ title, back, end }: HeaderProps): ReactNode {
  const styles = useScreenStyles();
  const { t } = useLanguage();
  return (
    <View style={[styles.column, styles.header, !back && styles.noChevron]}>
      {back && <IconButton label={t("common.goBack")} icon="back" onPress={() => goBack(back)} />}
      <Line spread style={styles.page}>
        <Title text={title} />
        {end}
      </Line>
    </View>
  );
}

/** A detail screen: a back chevron and a title, then a scrolling column. */
export function Screen({ children, ...header }: HeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Frame title={header.title}>
      <Header {...header} />
      <Column>{children}</Column>
    </Frame>
  );
}

export const useScreenStyles = themedStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.page },
  hidden: { display: "none" },
  column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  content: { flexGrow: 1, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 20, gap: 16 },
  header: { flexDirection: "row", alignItems: "center", minHeight: 56, paddingLeft: 4, paddingRight: 16 },
  noChevron: { paddingLeft: 16 },
}));
