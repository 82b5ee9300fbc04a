import { expect, test } from "vitest";
import { feedFromSaved, type FeedKey } from "@/lib/offline/saved-feed";

const shift = (id, day, fields = {}) => {
  const startsAt = `2027-02-${day}T22:00:00.000Z`;
  return { id, startsAt, specialty: "nursing", night: true, payCents: 100, distanceM: 2000, clash: null, ...fields };
};
const key = (choices = {}): FeedKey => ({ radiusKm: 20, specialties: ["nursing"], ...choices });
const list = (savedAtMs, choices, items, hasMore = false) => ({ savedAtMs, key: key(choices), items, hasMore });
const shown = (saved, choices) => feedFromSaved(saved, key(choices), new Date("2027-02-09")).map(({ id }) => id);

test("a filter is answered from the newest list, not from its own older one", () => {
  const older = list(1, { period: "night" }, [shift("filled", 11), shift("kept", 12)]);
  const newer = list(2, {}, [
    shift("tonight", 10),
    shift("kept", 12, { payCents: 200 }),
    shift("day", 13, { night: false }),
  ]);
  expect(shown([newer, older], { period: "night" })).toEqual(["tonight", "kept"]);
  expect(shown([newer, older], { sort: "pay" })).toEqual(["kept", "tonight", "day"]);
});

test("an older list still counts for what a newer one does not reach", () => {
  const older = list(1, {}, [shift("day", 10, { night: false }), shift("gone", 11), shift("later", 20)]);
  const firstPage = list(2, { period: "night" }, [shift("new", 12)], true);
  expect(shown([older, firstPage], {})).toEqual(["day", "new", "later"]);
});

test("shifts saved under a wider radius or another specialty stay out", () => {
  const wide = list(1, { radiusKm: 50 }, [shift("far", 10, { distanceM: 30_000 }), shift("near", 11)]);
  const doctors = list(2, { specialties: ["doctor"] }, [shift("doctor", 12, { specialty: "doctor" })]);
  expect(shown([wide, doctors], {})).toEqual(["near"]);
});
