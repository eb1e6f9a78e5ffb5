import type { Language } from "@focus/core";
import type { HostInstance } from "react-native";

export const apiUrl = "";

export const pageTextScale: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** A page cannot know. */
export const isScreenReaderOn = async (): Promise<boolean> => false;

export function moveFocusTo(target: HostInstance): void {
  const element = target as unknown as HTMLElement;
  if (!element.hasAttribute("tabindex")) element.tabIndex = -1;
  element.focus({ preventScroll: element.tabIndex < 0 });
}

export function applyAppearance(chosen: "light" | "dark" | null, language: Language): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = chosen ?? "";
}

export function setPageTitle(title: string): void {
  document.title = title;
}

export function onOtherTabWrite(listener: (key: string) => void): () => void {
  // No key means that the whole storage was cleared.
  const handle = ({ key }: StorageEvent): void => listener(key ?? "session");
  window.addEventListener("storage", handle);
  return () => window.removeEventListener("storage", handle);
}
