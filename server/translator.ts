import type { TFunction } from "i18next";
import english from "@/shared/locales/en";
import portuguese from "@/shared/locales/pt-BR";
import { createTranslator, type Language } from "@/shared/locales/translator";

// One instance for each language: with `replace`, a nested `$t()` reads its instance's language and not the caller's.
const translators = {
  en: createTranslator({ en: { translation: english } }, "en"),
  "pt-BR": createTranslator({ "pt-BR": { translation: portuguese } }, "pt-BR"),
};

export function textsIn(language: Language): TFunction {
  return translators[language].getFixedT(language);
}
