import type { AutomaticRail, Transfer, TransferState } from "@/server/gateways/pix/automatic-rail";
import { readPixKey } from "@/shared/rules/pix-key";

const refusalCodes = { refused_key: "AC03", transient: "AB03", no_funds: "AM04", rejected: "DS04" };

export const simulatedOutcomes = [
  "paid",
  "processing",
  "refused_key",
  "transient",
  "no_funds",
  "rejected",
  /** The money moves, and the answer is lost. */
  "lost_reply",
  /** The bank never hears of it. */
  "lost_request",
] as const;
export type SimulatedOutcome = (typeof simulatedOutcomes)[number];

/** A bank in memory. It pays every transfer unless it was told otherwise about the key. */
export class PixSimulator implements AutomaticRail {
  /** The money that really moved. */
  readonly moved: Transfer[] = [];
  private readonly states = new Map<string, TransferState>();
  private readonly scripts = new Map<string, SimulatedOutcome[]>();

  readonly paysCompanies = true;

  paysFor(): boolean {
    return true;
  }

  /** The next transfers to this key, written in any usual way, end as listed. */
  script(pixKey: string, outcomes: SimulatedOutcome[]): void {
    this.scripts.set(pixKey, [...outcomes]);
  }

  reset(): void {
    this.moved.length = 0;
    this.states.clear();
    this.scripts.clear();
  }

  async send(transfer: Transfer): ReturnType<AutomaticRail["send"]> {
    if (this.states.has(transfer.id)) return { status: "already_exists" };
    const outcome = this.nextOutcome(transfer);
    if (outcome === "lost_request") throw new Error("The request was lost");
    const state = this.carryOut(transfer, outcome);
    this.states.set(transfer.id, state);
    if (outcome === "lost_reply") throw new Error("The reply was lost");
    return state;
  }

  async ask({ id }: Transfer): ReturnType<AutomaticRail["ask"]> {
    return this.states.get(id) ?? { status: "not_found" };
  }

  private nextOutcome({ pixKeyType, pixKey }: Transfer): SimulatedOutcome {
    for (const [written, outcomes] of this.scripts) {
      if (readPixKey(pixKeyType, written).value !== pixKey) continue;
      if (outcomes.length <= 1) this.scripts.delete(written);
      return outcomes.shift() ?? "paid";
    }
    return "paid";
  }

  private carryOut(transfer: Transfer, outcome: Exclude<SimulatedOutcome, "lost_request">): TransferState {
    if (outcome === "processing") return { status: "processing" };
    if (outcome !== "paid" && outcome !== "lost_reply") return { status: "rejected", code: refusalCodes[outcome] };
    this.moved.push(transfer);
    return { status: "paid", reference: `E${transfer.id.padStart(31, "0")}`, amountCents: transfer.amountCents };
  }
}
