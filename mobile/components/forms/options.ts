import { SETTINGS, type Setting } from "@focus/core";
import type { TFunction } from "i18next";
import type { Option } from "@/components/ui/choices";

export const settingOptions = (t: TFunction): Option<Setting>[] =>
  SETTINGS.map((value) => ({ value, label: t(`setting.${value}`) }));

export const TASK_ICONS = [
  "star",
  "book",
  "water",
  "bed",
  "shirt",
  "restaurant",
  "medkit",
  "school",
  "paw",
  "home",
] as const;
export const REWARD_ICONS = [
  "gift",
  "ice-cream",
  "game-controller",
  "film",
  "pizza",
  "football",
  "bicycle",
  "color-palette",
  "musical-notes",
  "moon",
] as const;

export type GlyphName = (typeof TASK_ICONS)[number] | (typeof REWARD_ICONS)[number];
