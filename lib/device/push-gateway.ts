import type { Subject, Wording } from "@/shared/contracts/live";

/** What a tapped alert hands back. A reminder is in no inbox, and has no `batchId`. */
export interface Opened extends Subject {
  batchId?: string;
}

export interface PushMessage extends Subject, Wording {
  batchId: string;
}

/** How alerts reach the app. A push vendor would be one more implementation. Each `on` returns the way to stop. */
export interface PushGateway {
  /** Answers the token to be stored as the user's `pushToken`. */
  register(): Promise<string>;
  onMessage(handler: (message: PushMessage) => void): () => void;
  onOpen(handler: (opened: Opened) => void): () => void;
}
