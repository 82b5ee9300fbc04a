import { useRead } from "@/hooks/requests";
import { resendSlowRequests, useConnection } from "@/lib/api/connection";
import { health, type Mode } from "@/shared/contracts/service";

/** Whether our server is answering. */
export function useOnline(): boolean {
  return useConnection((connection) => connection.online);
}

/** The way to retry, while some request has waited more than 15 s. */
export function useSlowRetry(): (() => void) | undefined {
  return useConnection((connection) => connection.slowRequests.length > 0) ? resendSlowRequests : undefined;
}

/** How the server was started, once that is known. */
export function useServerMode(): Mode | undefined {
  return useRead(health, "me", {}, { offline: true, staleTime: Infinity }).data?.mode;
}
