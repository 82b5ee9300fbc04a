import type { Request } from "express";
import type { Refused } from "@/server/services/refused";
import { textsIn } from "@/server/translator";
import type { RefusalBody } from "@/shared/contracts/fields";
import type { Language } from "@/shared/locales/translator";
import type { Refusal } from "@/shared/rules/refusal";

export interface Answer {
  status: number;
  body?: unknown;
}

export function languageOf(request: Request): Language {
  return request.acceptsLanguages("pt", "en") === "en" ? "en" : "pt-BR";
}

export function refusalAnswer({ status, refusal, fields }: Refused, language: Language): Answer {
  const t = textsIn(language);
  const word = ({ code, details }: Refusal): string =>
    (details?.file ? `${details.file}: ` : "") +
    t(`refusals.${code}`, { replace: details, context: details?.context as undefined });
  const body: RefusalBody = {
    code: refusal.code,
    message: word(refusal),
    fields: fields && Object.fromEntries(Object.entries(fields).map(([field, reason]) => [field, word(reason)])),
    details: refusal.details,
  };
  return { status, body };
}
