import type { FeedShift } from "@/shared/contracts/feed";
import { arrangeFeed, type FeedChoices } from "@/shared/rules/feed";
import type { Specialty } from "@/shared/rules/vocabulary";

/** All that decides a feed but the position, which stays out so that a saved list is found wherever the phone is. */
export interface FeedKey extends FeedChoices {
  radiusKm: number;
  specialties: Specialty[];
}

export interface SavedFeed {
  key: FeedKey;
  savedAtMs: number;
  items: FeedShift[];
  hasMore: boolean;
}

function arranged(shifts: FeedShift[], key: FeedKey, now: Date): FeedShift[] {
  const inReach = shifts.filter(
    ({ distanceM, specialty }) => distanceM <= key.radiusKm * 1000 && key.specialties.includes(specialty),
  );
  return arrangeFeed(inReach, key, now);
}

/**
 * The feed as far as the phone knows it. Each saved list, oldest first, replaces what was known of the stretch that it
 * covers: a shift that it would have held, and does not, has been filled or cancelled since.
 */
export function feedFromSaved(saved: SavedFeed[], key: FeedKey, now: Date): FeedShift[] {
  const known = new Map<string, FeedShift>();
  for (const list of [...saved].sort((a, b) => a.savedAtMs - b.savedAtMs)) {
    for (const shift of list.items) known.set(shift.id, shift);
    const listed = new Set(list.items);
    for (const shift of arranged([...known.values()], list.key, new Date(list.savedAtMs))) {
      if (list.hasMore && shift === list.items.at(-1)) break;
      if (!listed.has(shift)) known.delete(shift.id);
    }
  }
  return arranged([...known.values()], key, now);
}
