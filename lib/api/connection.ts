import { create } from "zustand";

interface Connection {
  /** Whether the latest request was answered by our server. What the phone says of its network is only a hint. */
  online: boolean;
  /** One function for each request that has waited too long. Calling it sends that request again. */
  slowRequests: (() => void)[];
}

export const useConnection = create<Connection>(() => ({ online: true, slowRequests: [] }));

const slowAfterMs = 15_000;

/** Offers `resend` on the retry banner once 15 s have passed. Returns the function that ends the wait. */
export function watchForSlowness(resend: () => void): () => void {
  const timer = setTimeout(
    () => useConnection.setState(({ slowRequests }) => ({ slowRequests: [...slowRequests, resend] })),
    slowAfterMs,
  );
  return () => {
    clearTimeout(timer);
    useConnection.setState(({ slowRequests }) => ({ slowRequests: slowRequests.filter((other) => other !== resend) }));
  };
}

export function resendSlowRequests(): void {
  for (const resend of useConnection.getState().slowRequests) resend();
}

/** Calls `listener` whenever our server answers again after a break. Returns the function that stops it. */
export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe((now, before) => {
    if (now.online && !before.online) listener();
  });
}
