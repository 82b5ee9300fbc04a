import type { TFunction } from "i18next";
import english from "@/shared/locales/en";
import portuguese from "@/shared/locales/pt-BR";
import { createTranslator, type Language } from "@/shared/locales/translator";

const translator = createTranslator({ en: { translation: english }, "pt-BR": { translation: portuguese } }, "pt-BR");

export function textsIn(language: Language): TFunction {
  return translator.getFixedT(language);
}
