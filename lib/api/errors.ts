import { translator } from "@/lib/i18n/language";
import type { RefusalBody } from "@/shared/contracts/fields";

/** Our server answered, and said no. The message is already in the user's language. */
export class Refused extends Error {
  override readonly name = "Refused";
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly details: Record<string, unknown>;

  constructor(status: number, body: RefusalBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.details = body.details ?? {};
  }
}

/** No answer came from our server: no network, a timeout, a captive portal or a proxy. A write may still have acted. */
export class Unreachable extends Error {
  override readonly name = "Unreachable";

  constructor(message: string = translator.t("welcome.connection.unreachable")) {
    super(message);
  }
}

/** Whether the server has decided the request, so that sending it again would change nothing. */
export function isFinalRefusal(error: unknown): error is Refused {
  return error instanceof Refused && error.status < 500 && error.status !== 408 && error.status !== 429;
}

/** A sentence for any failure, fit to show. */
export function errorMessage(error: unknown): string {
  return error instanceof Refused || error instanceof Unreachable
    ? error.message
    : translator.t("welcome.crash.unexpected");
}
