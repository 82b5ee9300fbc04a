import type { Refusal, RefusalCode, RefusalDetails } from "@/shared/rules/refusal";

/** A service's "no". The HTTP layer words it in the caller's language. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly refusal: Refusal,
    readonly fields?: Record<string, Refusal>,
  ) {
    super(refusal.code);
  }
}

export function signedOut(code: RefusalCode = "signed_out"): Refused {
  return new Refused(401, { code });
}

export function forbidden(code: RefusalCode = "forbidden", details?: RefusalDetails): Refused {
  return new Refused(403, { code, details });
}

/** Absent and someone else's get the same answer. */
export function notFound(): Refused {
  return new Refused(404, { code: "not_found" });
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row == null) throw notFound();
  return row;
}

/** The record's state forbids it. */
export function conflict(code: RefusalCode, details?: RefusalDetails): Refused {
  return new Refused(409, { code, details });
}

/** A bad value, shown beside `field` when it has one. */
export function badValue(refusal: Refusal, field?: string, status = 422): Refused {
  return new Refused(status, refusal, field ? { [field]: refusal } : undefined);
}
