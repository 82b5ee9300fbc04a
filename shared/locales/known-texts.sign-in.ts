import type { Catalogue } from "@/shared/locales/catalogue";
import type signedOut from "@/shared/locales/en-signed-out";

export type KnownTexts = Catalogue<typeof signedOut>;
