import type english from "@/shared/locales/en";

/** The keys that `t` accepts. tsconfig.sign-in.json narrows them for the web's first script. */
export type KnownTexts = typeof english;
