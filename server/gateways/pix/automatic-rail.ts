import type { PixKeyType } from "@/shared/rules/vocabulary";

export interface Transfer {
  /** 20 capitals and digits. However often it is sent, one id moves money at most once. */
  id: string;
  amountCents: number;
  pixKeyType: PixKeyType;
  pixKey: string;
  /** The expected holder of the key. */
  payeeCpf: string;
  /** The organisation whose account pays. */
  payerCnpj: string;
}

export type TransferState =
  | { status: "paid"; reference: string; amountCents?: number }
  | { status: "processing" }
  /** Only when the money has not moved and never will under this id. `code` is the instant-payment system's. */
  | { status: "rejected"; code: string };

/** A bank that sends Pix by API. Whenever the outcome is not known, a call throws. */
export interface AutomaticRail {
  /** Anyone can register an organisation, so the rail moves money only for those that it knows. */
  paysFor(cnpj: string): boolean;
  send(transfer: Transfer): Promise<TransferState | { status: "already_exists" }>;
  ask(transfer: Transfer): Promise<TransferState | { status: "not_found" }>;
}
