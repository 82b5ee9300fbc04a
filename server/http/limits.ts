import type { Request, Response } from "express";
import { dropEnded } from "@/server/cluster/referee";
import { referee } from "@/server/cluster/shared-limits";
import { clientAddress } from "@/server/http/client-address";
import type { Actor } from "@/server/services/actor";
import { Refused } from "@/server/services/refused";

const windowMs = 60_000;
const userRequestsAMinute = 600;
/** Generous, because a whole hospital signs in and refreshes from one address. */
const addressRequestsAMinute = 1200;
/** A process takes this much of an allowance at a time, so that few requests wait for a message to the primary. */
const shareSize = 10;

interface Share {
  left: number;
  endsAtMs: number;
  /** The whole allowance has been handed out. */
  spent?: boolean;
  asking?: Promise<void>;
}

const shares = new Map<string, Share>();

function shareOf(key: string): Share {
  const nowMs = Date.now();
  const held = shares.get(key);
  if (held && held.endsAtMs > nowMs) return held;
  const share = { left: 0, endsAtMs: nowMs + windowMs };
  shares.delete(key);
  dropEnded(shares, nowMs);
  shares.set(key, share);
  return share;
}

/** Signed-in requests count against their user, and only the rest against their address. */
export async function countRequest(request: Request, response: Response, actor?: Actor): Promise<void> {
  const key = actor?.userId ?? clientAddress(request);
  const share = shareOf(key);
  while (share.left === 0) {
    if (share.spent) {
      response.setHeader("Retry-After", Math.ceil((share.endsAtMs - Date.now()) / 1000));
      throw new Refused(429, { code: "too_fast" });
    }
    await (share.asking ??= referee.count(key, shareSize, windowMs).then(({ before, endsAtMs }) => {
      const spent = before >= (actor ? userRequestsAMinute : addressRequestsAMinute);
      Object.assign(share, { left: spent ? 0 : shareSize, spent, endsAtMs, asking: undefined });
    }));
  }
  share.left--;
}
