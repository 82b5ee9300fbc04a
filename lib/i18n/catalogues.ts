import english from "@/shared/locales/en";
import portuguese from "@/shared/locales/pt-BR";
import type { Language } from "@/shared/locales/translator";

/** A phone has every text from the start. */
export async function loadCatalogue(language: Language, _whole: boolean): Promise<object> {
  return language === "en" ? english : portuguese;
}
