import { create, isAxiosError, type AxiosRequestConfig } from "axios";
import { useConnection, watchForSlowness } from "@/lib/api/connection";
import { Refused, Unreachable } from "@/lib/api/errors";
import { tokenTransportHeaders } from "@/lib/device/token-store";
import { translator } from "@/lib/i18n/language";
import { noteServerTime } from "@/lib/server-clock";
import { refusalBody } from "@/shared/contracts/fields";
import { serverTimeHeader } from "@/shared/contracts/service";

/** An HTTP answer from anyone, as axios or a native transfer hands it over. */
export interface RawAnswer {
  status: number;
  headers: Record<string, unknown>;
  body: string | ArrayBuffer;
}

export interface Request extends Pick<
  AxiosRequestConfig,
  "method" | "url" | "params" | "data" | "timeout" | "onUploadProgress"
> {
  headers?: Record<string, string>;
  responseType?: "text" | "arraybuffer";
  signal?: AbortSignal;
  /** Nobody is waiting for it, so it never raises the retry banner. */
  background?: boolean;
}

const http = create({ timeout: 45_000, responseType: "text", withCredentials: true, validateStatus: null });

export function headerOf(answer: RawAnswer, name: string): string {
  return String(Object.entries(answer.headers).find(([key]) => key.toLowerCase() === name)?.[1] ?? "");
}

function unreachable(): Unreachable {
  useConnection.setState({ online: false });
  return new Unreachable();
}

function jsonOf({ body }: RawAnswer): unknown {
  try {
    return JSON.parse(typeof body === "string" ? body : new TextDecoder().decode(body));
  } catch {
    throw unreachable();
  }
}

/**
 * The JSON of a successful answer from our server (nothing for 204 or a file). Throws `Refused` for its refusals, and
 * `Unreachable` for whatever else answered in its place, such as a Wi-Fi login page with status 200.
 */
export function readAnswer(answer: RawAnswer, expects: "json" | "file" = "json"): unknown {
  const serverTimeMs = Date.parse(headerOf(answer, serverTimeHeader));
  if (Number.isNaN(serverTimeMs)) throw unreachable();
  const failed = answer.status >= 400;
  const json = failed || (expects === "json" && answer.status !== 204) ? jsonOf(answer) : undefined;
  const refusal = failed ? refusalBody.safeParse(json) : undefined;
  if (refusal?.error) throw unreachable();
  noteServerTime(serverTimeMs);
  useConnection.setState({ online: true });
  if (refusal) throw new Refused(answer.status, refusal.data);
  return json;
}

/** Sends one request, whatever the phone says of its network. Retry on the banner restarts it within the same promise. */
export async function send(request: Request): Promise<RawAnswer> {
  const { background, signal, headers, ...config } = request;
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener("abort", abort);
  const endWait = background ? undefined : watchForSlowness(abort);
  try {
    const response = await http.request<string | ArrayBuffer>({
      ...config,
      headers: { "Accept-Language": translator.language, ...tokenTransportHeaders, ...headers },
      signal: attempt.signal,
    });
    return { status: response.status, headers: { ...response.headers }, body: response.data };
  } catch (error) {
    if (signal?.aborted || !isAxiosError(error)) throw error;
    if (!attempt.signal.aborted) throw unreachable();
  } finally {
    endWait?.();
    signal?.removeEventListener("abort", abort);
  }
  return send(request);
}
