import { getLocales } from "expo-localization";
import { initReactI18next } from "react-i18next";
import { loadCatalogue } from "@/lib/i18n/catalogues";
import { usePreferences } from "@/lib/preferences";
import type { Refusal } from "@/shared/rules/refusal";
import { createTranslator, type Language } from "@/shared/locales/translator";

/** For code outside React. Screens use `useTranslation()`, which reads this same instance. */
export const translator = createTranslator({}, "pt-BR");
initReactI18next.init(translator);

function wantedLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== "system") return language;
  const spoken = getLocales().find(({ languageCode }) => languageCode === "pt" || languageCode === "en");
  return spoken?.languageCode === "pt" ? "pt-BR" : "en";
}

/** Loads and switches to the user's chosen language, or else the device's. */
export async function applyLanguage(): Promise<void> {
  const language = wantedLanguage();
  if (!translator.hasResourceBundle(language, "translation")) {
    translator.addResourceBundle(language, "translation", await loadCatalogue(language));
  }
  if (language === wantedLanguage()) await translator.changeLanguage(language);
}

/** Words a rule's refusal as the server would. */
export function refusalMessage({ code, details }: Refusal): string {
  return translator.t(`refusals.${code}`, { replace: details ?? {}, defaultValue: code });
}
