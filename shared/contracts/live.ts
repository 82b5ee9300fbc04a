import type { Notification } from "@/shared/contracts/notifications";
import { apiBasePath } from "@/shared/contracts/route";
import type { Language } from "@/shared/locales/translator";
import type { Topic } from "@/shared/rules/vocabulary";

/** socket.io over WebSocket alone, which needs no sticky sessions. The handshake's `auth` is `{ token }`. */
export const livePath = `${apiBasePath}/live`;

export type Wording = Pick<Notification, "title" | "body">;

/** What a message is about, which decides what a tap opens. */
export type Subject = Pick<Notification, "kind" | "recordType" | "recordId">;

/** It carries every language, so that one broadcast serves everyone who is sent it. */
export interface LiveMessage extends Subject {
  batchId: string;
  wording: Record<Language, Wording>;
}

/** What the server says. A client says nothing: every write goes through the HTTP API. */
export interface LiveEvents {
  changed: (topics: Topic[]) => void;
  notified: (message: LiveMessage) => void;
  /** The user has joined or left an organisation, so the client reads everything again. */
  moved: () => void;
}
