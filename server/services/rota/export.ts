import { eq } from "drizzle-orm";
import type { TFunction } from "i18next";
import { organisations } from "@/drizzle/organisations";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { readRota, type ShiftOnRota } from "@/server/services/rota/read-rota";
import { writeWallChart } from "@/server/services/rota/wall-chart";
import { textsIn } from "@/server/translator";
import type { RotaQuery } from "@/shared/contracts/rota";
import type { Language } from "@/shared/locales/translator";
import { periodOf } from "@/shared/rules/rota";
import { timesOf } from "@/shared/rules/typed-hours";

const columns = [
  { name: "date", width: 12, numFmt: "dd/mm/yyyy" },
  { name: "start", width: 9 },
  { name: "end", width: 9 },
  { name: "site", width: 30 },
  { name: "specialty", width: 26 },
  { name: "slots", width: 8 },
  { name: "pay", width: 14, numFmt: '"R$" #,##0.00' },
  { name: "people", width: 50 },
  { name: "description", width: 40 },
  { name: "requirements", width: 40 },
] as const;

type ExportedShift = Pick<
  ShiftOnRota,
  "siteDate" | "hours" | "specialty" | "slots" | "payCents" | "people" | "description" | "requirements"
> & { site: { name: string } };

/** A workbook reads `_x000D_` as an escaped character, and the library does not guard a text that spells one. */
const literal = (text: string): string => text.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_");

/** The first of the three shapes. Texts are written as text cells, so one that starts with "=" is no formula. */
export async function writeWorkbook(shifts: ExportedShift[], t: TFunction): Promise<Buffer> {
  const { writeXlsx } = await import("hucre/xlsx");
  const data = shifts.map((shift) => {
    const [start, end] = timesOf(shift.hours);
    return {
      date: new Date(shift.siteDate),
      start,
      end,
      site: shift.site.name,
      specialty: t(`common.specialty.${shift.specialty}`),
      slots: shift.slots,
      pay: shift.payCents / 100,
      // The semicolon after each name tells the import that a comma or an "e" is part of it.
      people: shift.people
        .slice(0, shift.slots)
        .flatMap(({ name }) => (name ? [`${name.replaceAll(";", " ")};`] : []))
        .join(" "),
      description: literal(shift.description),
      requirements: literal(shift.requirements),
    };
  });
  const headed = columns.map(({ name, ...look }) => ({ key: name, header: t(`rota.export.columns.${name}`), ...look }));
  return Buffer.from(
    await writeXlsx({ sheets: [{ name: t("rota.title"), columns: headed, data, freezePane: { rows: 1 } }] }),
  );
}

export async function exportRota(
  ctx: Context,
  actor: Actor,
  query: RotaQuery & { format: "xlsx" | "pdf" },
  language: Language,
): Promise<{ content: Buffer; contentType: string; fileName: string }> {
  const t = textsIn(language);
  const { shifts } = await readRota(ctx, actor, query);
  const period = periodOf(query.span, query.date);
  const fileName = `${t("rota.export.fileName")}-${period.from.slice(0, query.span === "month" ? 7 : 10)}.${query.format}`;
  if (query.format === "xlsx") {
    const contentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
    return { content: await writeWorkbook(shifts, t), contentType, fileName };
  }
  const { organisation } = onlyRow(
    await ctx.db
      .select({ organisation: organisations.legalName })
      .from(organisations)
      .where(eq(organisations.id, orgIdOf(actor))),
  );
  const chart = { organisation, span: query.span, period, shifts, language, issuedAt: ctx.clock.now() };
  return { content: await writeWallChart(chart), contentType: "application/pdf", fileName };
}
