import { z } from "zod";
import type { Reading, Refusal } from "@/shared/rules/refusal";

export const id = z.guid();

/** An instant in an answer: a `Date` in the service, ISO 8601 on the wire. */
export const instant = z.codec(z.date(), z.string().meta({ format: "date-time" }), {
  decode: (date) => date.toISOString(),
  encode: (iso) => new Date(iso),
});

const inThisCentury = (iso: string): boolean => iso.startsWith("20");

/** An instant in a request: ISO 8601 with an offset on the wire, a `Date` in the service. */
export const sentInstant = z.iso
  .datetime({ offset: true })
  .refine(inThisCentury)
  .transform((iso) => new Date(iso));

export const calendarDate = z.iso.date().refine(inThisCentury);

export const calendarMonth = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

export const point = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

/** `true` or `false` in a query string or a multipart form. */
export const flag = z.union([z.boolean(), z.stringbool()]);

/** Reports a rule's refusal from inside a schema, beside `field` when the schema is an object's. */
export function reportRefusal(context: z.RefinementCtx, refusal: Refusal, field?: string): never {
  context.addIssue({ code: "custom", message: refusal.code, params: { refusal }, path: field ? [field] : [] });
  return z.NEVER;
}

/** Free text: trimmed, bounded, and without NUL or half characters, which PostgreSQL cannot store. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .superRefine((value, context) => {
      if (/[\0\ud800-\udfff]/u.test(value)) reportRefusal(context, { code: "bad_characters" });
    });
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1);
}

/** A value as people type it, read into its canonical form by one of the rules. */
export function typed<Value>(read: (typedText: string) => Reading<Value>): z.ZodType<Value, string> {
  return requiredText(300).transform((typedText, context) => {
    const reading = read(typedText);
    return reading.refusal ? reportRefusal(context, reading.refusal) : reading.value;
  });
}

export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const refusalBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type RefusalBody = z.output<typeof refusalBody>;
