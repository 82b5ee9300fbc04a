import { catalogue } from "@/shared/locales/catalogue";
import type { Language } from "@/shared/locales/translator";

const parts = {
  en: [() => import("@/shared/locales/en-signed-out"), () => import("@/shared/locales/en-signed-in")],
  "pt-BR": [() => import("@/shared/locales/pt-BR-signed-out"), () => import("@/shared/locales/pt-BR-signed-in")],
} as const;

/** A browser downloads only the language in use, and unless `whole` only what the sign-in says. */
export async function loadCatalogue(language: Language, whole: boolean): Promise<object> {
  const [signedOut, signedIn] = parts[language];
  const [first, rest] = await Promise.all([signedOut(), whole ? signedIn() : undefined]);
  return catalogue({ ...first.default, ...rest?.default });
}
