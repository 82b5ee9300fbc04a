// The files in tours/ list every screen of the demo, with its other states and its sheets, and how each is reached.
import type { Visitor } from "./visitor";

export interface Stop {
  /** As its file in app/ names it. */
  route: string;
  /** For a route with an `[id]`: the list whose first record it opens, or how to make the address. */
  from?: string | ((visitor: Visitor) => Promise<string>);
  /** Further views of the screen, in order. A sheet that one leaves open is closed before the next. */
  views?: Record<string, (visitor: Visitor) => Promise<unknown>>;
}

export interface Tour {
  who: string;
  account?: string;
  /** Signs up instead. */
  newcomer?: "professional" | "org_manager";
  atDesk?: boolean;
  stops: Stop[];
}

export const tap =
  (...keys: string[]) =>
  async (visitor: Visitor) => {
    for (const key of keys) await visitor.tap(key);
  };
export const openFirst = (text) => (visitor: Visitor) =>
  visitor.page.getByRole("button", { name: text }).first().click();
