import ICAL from "ical.js";
import { expect, test } from "vitest";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();

/** Read by Mozilla's parser, which shares no code with the writer. */
async function eventOf({ professional, allocation }) {
  const { headers, body } = await professional.send("get", `/allocations/${allocation.id}/calendar`);
  expect(headers.get("content-type")).toBe("text/calendar; charset=utf-8");
  for (const line of `${body}`.split("\r\n")) {
    expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    expect(line).not.toMatch(/\p{Cc}/u);
  }
  const events = new ICAL.Component(ICAL.parse(`${body}`)).getAllSubcomponents();
  expect(events).toHaveLength(1);
  return new ICAL.Event(events[0]);
}

test("a night in Manaus keeps its instants across midnight and the month", async () => {
  const manager = await world.cast.manager({ site: { point: { lat: -3.1, lng: -60.02 } } });
  const hours = { startsAt: "2027-02-28T19:00:00-04:00", endsAt: "2027-03-01T07:00:00-04:00" };
  const event = await eventOf(await world.cast.confirmed({ manager, ...hours }));
  expect([event.startDate.toJSDate(), event.endDate.toJSDate()]).toEqual([
    new Date(hours.startsAt),
    new Date(hours.endsAt),
  ]);
  expect([event.summary, event.location]).toEqual(["Shift: Hospital Aurora", manager.site.address]);
});

test("the UID stays, and the sequence rises with a change of pay, of address, and a release", async () => {
  const job = await world.cast.confirmed();
  const { manager, shift, allocation } = job;
  const events = [await eventOf(job), await eventOf(job)];
  await manager.put(`/shifts/${shift.id}`, { ...shift, payCents: 30_000 });
  events.push(await eventOf(job));
  await manager.patch(`/sites/${manager.site.id}`, {
    address: "Av. Doutor Arnaldo, 102, São Paulo, SP",
    point: manager.site.point,
  });
  events.push(await eventOf(job));
  await manager.post(`/allocations/${allocation.id}/release`, { reason: "Swapped" });
  events.push(await eventOf(job));
  expect(new Set(events.map(({ uid }) => uid)).size).toBe(1);
  expect(events.map(({ sequence }) => sequence)).toEqual([0, 0, 1, 2, 3]);
  expect(events.slice(-2).map(({ component }) => component.getFirstPropertyValue("status"))).toEqual([
    "CONFIRMED",
    "CANCELLED",
  ]);
});

test("what a manager typed stays text", async () => {
  const name = 'UTI; ala "B", 2º\\3º 🏥 {{site}} $t(common.appName)';
  const address = `Rua A\r\nEND:VEVENT\r\nBEGIN:VEVENT\rSUMMARY:x\u0007 ${"ação 🏥 ".repeat(20)}fim`;
  const manager = await world.cast.manager({ site: { name, address } });
  const event = await eventOf(await world.cast.confirmed({ manager }));
  expect(event.summary).toBe(`Shift: ${name}`);
  expect(event.location).toBe(address.replace(/\r\n?/g, "\n").replace("\u0007", " "));
});
