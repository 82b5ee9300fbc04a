import { randomBytes } from "node:crypto";
import jsQR from "jsqr";
import sharp from "sharp";
import type { Cast } from "./cast";

/** A well-formed id for a Pix made at this instant. The default is later than any test's clock, so it dates to today. */
export const endToEndId = (at = "2099-01-01T12:00:00Z") =>
  `E12345678${new Date(at).toISOString().replace(/\D/g, "").slice(0, 12)}${randomBytes(6).toString("hex").slice(1)}`;

/** A worked shift, approved, after the rail's first turn. `wait` moves the clock on by minutes and reads the payout. */
export async function approved(cast: Cast, { rail = undefined, outcomes = [], ...fields } = {}) {
  const job = await cast.worked(fields);
  const { manager, professional, allocation } = job;
  if (rail) await manager.put("/payments/rail", { rail });
  await cast.controls.post("/pix", { pixKey: professional.profile.pixKey, outcomes });
  await manager.post(`/allocations/${allocation.id}/approve`);
  const [{ id, createdAt }] = (await manager.get(`/payouts?allocationId=${allocation.id}`)).items;
  const path = `/payouts/${id}`;
  let now = Date.parse(createdAt);
  const wait = async (minutes) => {
    await cast.setClock((now += minutes * 60_000));
    return manager.get(path);
  };
  return { ...job, path, wait, payout: await wait(0) };
}

export async function transfers(cast: Cast) {
  return (await cast.controls.get("/pix/transfers")).items;
}

/** What an independent reader finds in a picture. */
export async function scanQr(picture) {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data ?? "";
}

/** A BR Code's fields by number: each is two digits of id, two of length, and the value. */
export function brCodeFields(text) {
  const fields = {};
  for (let rest = text; rest;) {
    const end = 4 + Number(rest.slice(2, 4));
    fields[rest.slice(0, 2)] = rest.slice(4, end);
    rest = rest.slice(end || rest.length);
  }
  return fields;
}
