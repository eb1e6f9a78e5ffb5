import { LANGUAGES } from "@focus/core";
import type { ReactNode } from "react";
import { Choices } from "@/components/ui/choices";
import { useRuntime } from "@/lib/hooks/use-runtime";
import { LANGUAGE_NAMES, useLanguage } from "@/lib/language/language";

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoice(): ReactNode {
  const { t, language } = useLanguage();
  const { device } = useRuntime();
  return (
    <Choices
      look="segments"
      label={t("settings.language")}
      options={OPTIONS}
      value={language}
      onChange={(next) => void device.prefer({ language: next })}
    />
  );
}
