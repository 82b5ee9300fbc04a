import type { Notification } from "@/shared/contracts/notifications";
import { intoCards } from "@/shared/rules/inbox";

export interface InboxRow {
  id: string;
  section: string;
  /** More than one for the row that folds and unfolds them. */
  messages: [Notification, ...Notification[]];
}

/** A shift that nobody will come to outranks everything else that waits. */
const isPressing = ({ notice }: Notification): number => Number(notice === "absence_reported");

interface Layout {
  sectionOf: (message: Notification) => string;
  unfoldedIds: string[];
}

/** What needs an answer, and then the rest. Within a section, many messages of one notice share a row. */
export function inboxRows(
  waiting: Notification[],
  rest: Notification[],
  { sectionOf, unfoldedIds }: Layout,
): InboxRow[] {
  // The two lists are read apart, so for a moment a message that was just dealt with can be in both.
  const dealtWith = new Set(rest.map(({ id }) => id));
  const first = waiting.filter(({ id }) => !dealtWith.has(id)).sort((a, b) => isPressing(b) - isPressing(a));
  const keyOf = (message: Notification): string => `${sectionOf(message)} ${message.notice}`;
  const single = (message: Notification): InboxRow => ({
    id: message.id,
    section: sectionOf(message),
    messages: [message],
  });
  return intoCards([...first, ...rest], keyOf).flatMap((messages) => {
    if (messages.length === 1) return [single(messages[0])];
    const fold = { id: keyOf(messages[0]), section: sectionOf(messages[0]), messages };
    return unfoldedIds.includes(fold.id) ? [fold, ...messages.map(single)] : [fold];
  });
}
