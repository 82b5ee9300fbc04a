import english from "@/shared/locales/en";
import portuguese from "@/shared/locales/pt-BR";
import type { Language } from "@/shared/locales/translator";

/** A phone has every text from the start, whether or not the `whole` is asked for. */
export const loadCatalogue: (language: Language, whole: boolean) => Promise<object> = async (language) =>
  language === "en" ? english : portuguese;
