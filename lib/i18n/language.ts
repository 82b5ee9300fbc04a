import { initReactI18next } from "react-i18next";
import { deviceLanguages } from "@/lib/device/languages";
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
  return deviceLanguages().find((code) => code === "pt" || code === "en") === "pt" ? "pt-BR" : "en";
}

let everyTextWanted = false;

async function loadTexts(language: Language): Promise<void> {
  const texts = await loadCatalogue(language, everyTextWanted);
  // The options spare a deep copy of every text.
  translator.addResourceBundle(language, "translation", texts, true, false, { silent: true, skipCopy: true });
}

/** Loads and switches to the user's chosen language, or else the device's. */
export async function applyLanguage(): Promise<void> {
  const language = wantedLanguage();
  await loadTexts(language);
  if (language === wantedLanguage()) await translator.changeLanguage(language);
}

/** Adds the texts that a browser leaves until after the sign-in, in this language and any chosen later. */
export function loadEveryText(): Promise<void> {
  everyTextWanted = true;
  return loadTexts(wantedLanguage());
}

/** Words a rule's refusal as the server would. */
export function refusalMessage({ code, details }: Refusal): string {
  return translator.t(`refusals.${code}`, { replace: details ?? {}, defaultValue: code });
}
