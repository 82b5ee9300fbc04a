import { groupedBy } from "@/shared/rules/grouped";

const foldedFrom = 4;

/** How many cards the inbox shows for so many messages of one notice: a few stand alone, and more fold into one. */
export function cardsFor(alike: number): number {
  return alike < foldedFrom ? alike : 1;
}

/** The inbox's cards, each with the messages that it holds. Those that share a key are alike. */
export function intoCards<Message>(
  messages: readonly Message[],
  keyOf: (message: Message) => string,
): [Message, ...Message[]][] {
  const folded = groupedBy(messages, keyOf).filter((alike) => cardsFor(alike.length) < alike.length);
  const cardOf = new Map(folded.flatMap((alike) => alike.map((message) => [message, alike] as const)));
  return messages.flatMap((message) => {
    const card = cardOf.get(message) ?? [message];
    return card[0] === message ? [card] : [];
  });
}
