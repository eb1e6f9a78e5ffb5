import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";
import { useStore } from "zustand";
import { Notice } from "@/components/ui/notice";
import { RuntimeContext } from "@/lib/hooks/use-runtime";
import { LanguageContext, languageToolsFor } from "@/lib/language/language";
import { applyAppearance } from "@/lib/platform/host";
import type { Runtime } from "@/lib/runtime";
import { useFontsReady } from "@/lib/theme/fonts";
import { ThemeContext, themeFor } from "@/lib/theme/theme";
import { GestureRoot } from "./gesture-root";

void SplashScreen.preventAutoHideAsync();

/** Starts the runtime, and shows its children once the store and the fonts are ready. */
export function Providers({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  const phase = useStore(runtime.device.store, (state) => state.phase);
  const { language, scheme: chosen } = useStore(runtime.device.store, (state) => state.preferences);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const theme = themeFor(chosen ?? system, false);
  const tools = languageToolsFor(language);
  const ready = useFontsReady() && phase !== "loading";

  useEffect(() => runtime.start(), [runtime]);
  useEffect(() => applyAppearance(chosen, tools.language), [chosen, tools]);
  useEffect(() => void setBackgroundColorAsync(theme.colours.page), [theme]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <RuntimeContext value={runtime}>
      <LanguageContext value={tools}>
        <ThemeContext value={theme}>
          <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
          <GestureRoot>
            {phase === "ready" ? (
              children
            ) : (
              <View role="main" style={{ flex: 1, justifyContent: "center", padding: 24 }}>
                <Notice tone="error" text={tools.t(`app.${phase}`)} />
              </View>
            )}
          </GestureRoot>
        </ThemeContext>
      </LanguageContext>
    </RuntimeContext>
  );
}
