import english from "@/shared/locales/en";
import portuguese from "@/shared/locales/pt-BR";
import type { Language } from "@/shared/locales/translator";

export async function loadCatalogue(language: Language): Promise<object> {
  return language === "en" ? english : portuguese;
}
