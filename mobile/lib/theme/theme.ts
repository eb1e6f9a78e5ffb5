import { createContext, useContext } from "react";
import { PixelRatio, Platform, StyleSheet, type TextStyle } from "react-native";
import { pageTextScale } from "../platform/host";
import {
  CHILD_FONT,
  COLOURS,
  growthLimit,
  SHAPES,
  TYPE,
  type Colours,
  type Scheme,
  type TypeStyle,
} from "./tokens";

export interface Theme {
  scheme: Scheme;
  child: boolean;
  colours: Colours;
  shape: (typeof SHAPES)["adult"];
  type: Record<TypeStyle, TextStyle>;
}

/** How much larger than usual the user's text is. */
export const textScale = (): number => pageTextScale * PixelRatio.getFontScale();

/** With text this large, pictures that only decorate give their room to the words. */
export const isCrowded = (): boolean => textScale() >= 1.5;

function build(scheme: Scheme, child: boolean): Theme {
  const shape = SHAPES[child ? "child" : "adult"];
  const styles = Object.entries(TYPE).map(([name, { size, line, font }]) => {
    const scale = shape.text * Math.min(pageTextScale, growthLimit(name as TypeStyle) ?? Infinity);
    const family = child ? CHILD_FONT : font;
    const fontFamily = Platform.OS === "web" ? `${family}, system-ui, sans-serif` : family;
    return [
      name,
      { fontFamily, fontSize: size * scale, lineHeight: line * scale, color: COLOURS[scheme].text },
    ];
  });
  return {
    scheme,
    child,
    shape,
    colours: COLOURS[scheme],
    type: StyleSheet.create(Object.fromEntries(styles)),
  };
}

const themes: Record<string, Theme> = {};

export const themeFor = (scheme: Scheme, child: boolean): Theme =>
  (themes[`${scheme}/${child}`] ??= build(scheme, child));

export const ThemeContext = createContext(themeFor("light", false));

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook that gives a component's styles, built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(define: (theme: Theme) => T): () => T {
  const built = new Map<Theme, T>();
  function stylesFor(theme: Theme): T {
    const styles = built.get(theme) ?? StyleSheet.create(define(theme));
    built.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
