import type { Language } from "@/shared/locales/translator";

/** A browser downloads only the language in use. */
export async function loadCatalogue(language: Language): Promise<object> {
  const catalogue = await (language === "en" ? import("@/shared/locales/en") : import("@/shared/locales/pt-BR"));
  return catalogue.default;
}
