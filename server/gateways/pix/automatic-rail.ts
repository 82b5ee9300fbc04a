import type { PayeeKeyType } from "@/shared/rules/pix-key";

export interface Transfer {
  /** 20 capitals and digits. However often it is sent, one id moves money at most once. */
  id: string;
  amountCents: number;
  pixKeyType: PayeeKeyType;
  pixKey: string;
  /** The expected holder of the key is one or the other. */
  payeeCpf?: string;
  payeeCnpj?: string;
  /** The organisation whose account pays. */
  payerCnpj: string;
}

export type TransferState =
  | { status: "paid"; reference: string; amountCents?: number; paidOn?: string }
  | { status: "processing" }
  /** Only when the money has not moved and never will under this id. `code` is the instant-payment system's. */
  | { status: "rejected"; code: string };

/** A bank that sends Pix by API. Whenever the outcome is not known, a call throws. */
export interface AutomaticRail {
  /** Anyone can register an organisation, so the rail moves money only for those that it knows. */
  paysFor(cnpj: string): boolean;
  /** Without it, a transfer always has `payeeCpf` and never a `cnpj` key. */
  readonly paysCompanies?: boolean;
  send(transfer: Transfer): Promise<TransferState | { status: "already_exists" }>;
  ask(transfer: Transfer): Promise<TransferState | { status: "not_found" }>;
}
