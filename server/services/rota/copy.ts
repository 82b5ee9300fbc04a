import type { Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { conflict } from "@/server/services/refused";
import { addDrafts, type Wanted } from "@/server/services/rota/drafts";
import { readRota } from "@/server/services/rota/read-rota";
import type { RotaCopy } from "@/shared/contracts/rota";
import { copiedDates, maxRotaShifts } from "@/shared/rules/rota";
import { scheduleAt } from "@/shared/rules/schedule";
import { timesOf } from "@/shared/rules/typed-hours";

export async function copyRota(
  ctx: Context,
  actor: Actor,
  copy: RotaCopy,
): Promise<{ created: number; existing: number; ended: number }> {
  const { shifts } = await readRota(ctx, actor, copy);
  const copies = copiedDates(copy.span, copy.date, copy.rhythm).flatMap(({ source, target }) =>
    shifts
      .filter(({ siteDate, site }) => siteDate === source && !site.archivedAt)
      .map(({ siteId, specialty, payCents, slots, description, requirements, hours, site, people }): Wanted => {
        const professionalIds = copy.withPeople ? people.flatMap(({ id, name }) => (id && name ? [id] : [])) : [];
        const schedule = scheduleAt(target, ...timesOf(hours), site.timeZone);
        return {
          siteId,
          specialty,
          payCents,
          slots,
          description,
          requirements,
          professionalIds,
          siteDate: target,
          ...schedule,
        };
      }),
  );
  const wanted = copies.filter(({ endsAt }) => endsAt > ctx.clock.now());
  if (wanted.length > maxRotaShifts) throw conflict("rota_copy_too_many", { maximum: maxRotaShifts });
  const { length: created } = await transact(ctx, (tx) => addDrafts(tx, actor, wanted));
  return { created, existing: wanted.length - created, ended: copies.length - wanted.length };
}
