import { and, eq, isNull, sql } from "drizzle-orm";
import { sites } from "@/drizzle/organisations";
import { rotaLegends } from "@/drizzle/rota";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { transact, type Context } from "@/server/services/context";
import { badValue, notFound } from "@/server/services/refused";
import type { Setting } from "@/server/services/rota/answers";
import { addDrafts, stillWanted } from "@/server/services/rota/drafts";
import { planImport, type Plan } from "@/server/services/rota/plan";
import { readRotaFile } from "@/server/services/rota/read-file";
import { namesOf } from "@/server/services/rota/read-rota";
import { columnName } from "@/server/services/rota/reading/cells";
import type { Problem } from "@/server/services/rota/reading/entries";
import { memberIds } from "@/server/services/teams/standing";
import { textsIn } from "@/server/translator";
import type * as contracts from "@/shared/contracts/rota-imports";
import type { Written } from "@/shared/contracts/route";
import type { Language } from "@/shared/locales/translator";

export interface Upload {
  file: Buffer;
  answers: contracts.ImportAnswers;
  language: Language;
}

const mostProblemsListed = 100;
const longestQuote = 60;

async function settingOf(ctx: Context, actor: Actor): Promise<Setting> {
  const openSites = await ctx.db
    .select({ id: sites.id, name: sites.name, timeZone: sites.timeZone, legend: rotaLegends.codes })
    .from(sites)
    .leftJoin(rotaLegends, eq(rotaLegends.siteId, sites.id))
    .where(and(eq(sites.orgId, orgIdOf(actor)), isNull(sites.archivedAt)));
  const names = await namesOf(ctx, actor, await memberIds(ctx, orgIdOf(actor)));
  return { sites: openSites, team: [...names].flatMap(([id, name]) => (name ? [{ id, name }] : [])) };
}

async function planOf(ctx: Context, actor: Actor, { file, answers }: Upload): Promise<Plan> {
  const setting = await settingOf(ctx, actor);
  if (answers.siteId && !setting.sites.some(({ id }) => id === answers.siteId)) throw notFound();
  return planImport(await readRotaFile(file), answers, setting, ctx.clock.now());
}

function remarkOn({ at, refusal }: Problem, language: Language): contracts.Remark {
  const t = textsIn(language);
  const cell = `${columnName(at.column)}${at.line}`;
  const reason = t(`refusals.${refusal.code}`, { replace: refusal.details });
  const replace = {
    line: at.line,
    cell,
    text: [...at.cell.text.slice(0, 200)].slice(0, longestQuote).join(""),
    reason,
  };
  const message = t(at.cell.text ? "rota.import.problemAt" : "rota.import.problemAtBlank", { replace });
  return { line: at.line, cell, code: refusal.code, message };
}

export async function previewImport(
  ctx: Context,
  actor: Actor,
  upload: Upload,
): Promise<Written<typeof contracts.previewImport, "output">> {
  const { shifts, problems, warnings, ended, questions } = await planOf(ctx, actor, upload);
  const missing = await stillWanted(ctx, orgIdOf(actor), shifts);
  return {
    shifts: shifts.map((shift, index) => Object.assign(shift, { newSlots: missing[index]?.slots ?? 0 })),
    problems: problems.slice(0, mostProblemsListed).map((problem) => remarkOn(problem, upload.language)),
    problemCount: problems.length,
    warnings: warnings.map((warning) => remarkOn(warning, upload.language)),
    ended,
    questions,
  };
}

export async function importRota(
  ctx: Context,
  actor: Actor,
  upload: Upload,
): Promise<Written<typeof contracts.importRota, "output">> {
  const { shifts, problems, legends } = await planOf(ctx, actor, upload);
  if (problems[0]) {
    const { line, cell, code: cause, message: first } = remarkOn(problems[0], upload.language);
    throw badValue(
      { code: "rota_has_problems", details: { problems: problems.length, line, cell, cause, first } },
      "file",
    );
  }
  const drafts = await transact(ctx, async (tx) => {
    const made = await addDrafts(tx, actor, shifts);
    for (const [siteId, codes] of legends) {
      await tx.db
        .insert(rotaLegends)
        .values({ siteId, codes })
        .onConflictDoUpdate({
          target: rotaLegends.siteId,
          set: { codes: sql`${rotaLegends.codes} || excluded.codes` },
        });
    }
    return made;
  });
  return { items: drafts.map((draft) => Object.assign(draft, { status: "draft" } as const)), nextCursor: null };
}
