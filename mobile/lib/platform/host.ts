/** What differs between a phone and a browser page. See `host.web.ts` for the page. */
import type { Language } from "@focus/core";
import { AccessibilityInfo, Appearance, type HostInstance } from "react-native";

export const apiUrl: string = process.env.EXPO_PUBLIC_API_URL ?? "";

/** What font sizes must be multiplied by to follow the user's text size. A phone does that itself. */
export const pageTextScale = 1;

export const isScreenReaderOn = (): Promise<boolean> => AccessibilityInfo.isScreenReaderEnabled();

export function moveFocusTo(target: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(target, "focus");
}

/** Makes pickers, keyboards and dialogs follow the app's theme. Null follows the system. */
export function applyAppearance(chosen: "light" | "dark" | null, _language: Language): void {
  Appearance.setColorScheme(chosen ?? "unspecified");
}

export function setPageTitle(_title: string): void {}

/** A phone runs one copy of the app. */
export function onOtherTabWrite(_listener: (key: string) => void): () => void {
  return () => undefined;
}
