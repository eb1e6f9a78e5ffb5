import { LANGUAGES, type Language } from "@focus/core";
import { getLocales } from "expo-localization";
import { createInstance, type TFunction } from "i18next";
import { createContext, useContext } from "react";
import { en } from "./en";
import { createFormats, type Formats } from "./formats";
import { tr } from "./tr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export interface LanguageTools {
  language: Language;
  t: TFunction;
  format: Formats;
}

export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", tr: "Türkçe" };

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, tr: { translation: tr } },
  lng: "en",
  initAsync: false,
  showSupportNotice: false,
  // React shows text as text; escaping here would show entities.
  interpolation: { escapeValue: false },
});

function build(chosen: Language | null): LanguageTools {
  const locales = getLocales();
  const spoken = locales.map(({ languageCode }) => LANGUAGES.find((each) => each === languageCode));
  const language = chosen ?? spoken.find(Boolean) ?? "en";
  const region = locales.find(({ languageCode }) => languageCode === language)?.regionCode;
  return {
    language,
    t: i18n.getFixedT(language),
    format: createFormats(region ? `${language}-${region}` : language),
  };
}

const built: Partial<Record<Language | "system", LanguageTools>> = {};

/** Null follows the system's language. */
export const languageToolsFor = (chosen: Language | null): LanguageTools =>
  (built[chosen ?? "system"] ??= build(chosen));

export const LanguageContext = createContext(languageToolsFor(null));

export const useLanguage = (): LanguageTools => useContext(LanguageContext);
