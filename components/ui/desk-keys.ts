import type { KeyboardEvent } from "react";
import { Platform } from "react-native";

const isWeb = Platform.OS === "web";
const ROW = "[data-desk=row]";
const DETAIL = "[role=complementary]";

/** Top to bottom. A long list recycles its cells, so the document's order is not the order on screen. */
function rowsIn(desk: HTMLElement): HTMLElement[] {
  const top = (row: HTMLElement): number => row.getBoundingClientRect().top;
  return Array.from(desk.querySelectorAll<HTMLElement>(ROW))
    .filter((row) => !row.closest(DETAIL))
    .sort((one, other) => top(one) - top(other));
}

function moveByArrow(event: KeyboardEvent<HTMLElement>): void {
  const { currentTarget: desk, key } = event;
  const target = event.target as HTMLElement;
  if (!key.startsWith("Arrow") || event.defaultPrevented || event.altKey || event.ctrlKey || event.metaKey) return;
  // React passes on the keys of a sheet too, although it is drawn outside the desk.
  if (!desk.contains(target) || target.closest("input, textarea, [role=slider]")) return;

  const rows = rowsIn(desk);
  const here = rows.find((row) => row.parentElement?.contains(target)) ?? rows.find((row) => row.ariaCurrent);
  let next: HTMLElement | null | undefined;
  if (target.closest(DETAIL)) {
    if (key === "ArrowLeft") next = here ?? rows[0];
  } else if (key === "ArrowRight") {
    next = desk.querySelector<HTMLElement>(`${DETAIL} [tabindex]`);
  } else if (key !== "ArrowLeft") {
    next = here ? rows[rows.indexOf(here) + (key === "ArrowDown" ? 1 : -1)] : rows[0];
    next?.click();
  }
  if (!next) return;
  event.preventDefault();
  next.focus({ preventScroll: true });
  next.scrollIntoView({ block: "nearest" });
}

/** Up and down choose a row of the list, right goes to its detail, and left comes back. */
export const deskKeys: object | false = isWeb && { onKeyDown: moveByArrow };

/** Marks a control as a row that the arrows reach. */
export const asDeskRow: object | false = isWeb && { dataSet: { desk: "row" } };
