import { expect, test, vi } from "vitest";
import { usualShift } from "@/tests/support/cast";
import { withStandIn } from "@/tests/support/stand-in";

const world = withStandIn();

test("an organisation that the automatic rail does not know moves no money through it, and pays by code", async () => {
  vi.spyOn(world.ctx.gateways.pixRail, "paysFor").mockReturnValue(false);
  const { manager, allocation } = await world.cast.worked();
  expect((await manager.refusal("put", "/payments/rail", { rail: "automatic" })).code).toBe("no_automatic_rail");
  expect(await manager.get("/payments/rail")).toEqual({ rail: "pix_code", available: ["pix_code", "bank_file"] });

  const { payoutToPayId } = await manager.post(`/allocations/${allocation.id}/approve`);
  await world.cast.setClock(usualShift.endsAt);
  expect(await manager.get(`/payouts/${payoutToPayId}`)).toMatchObject({ status: "pending", next: { step: "pay" } });
  expect((await world.cast.controls.get("/pix/transfers")).items).toEqual([]);
});
