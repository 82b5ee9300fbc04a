// The rota for the ward's wall: a calendar for each site, readable in black and white, with names and without pay.
import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";
import type { TFunction } from "i18next";
import type { ShiftOnRota } from "@/server/services/rota/read-rota";
import { textsIn } from "@/server/translator";
import { formatDate, formatMonth, formatSiteDay, formatSiteMoment } from "@/shared/locales/format";
import type { Language } from "@/shared/locales/translator";
import { groupedBy } from "@/shared/rules/grouped";
import type { DateRange } from "@/shared/rules/months";
import { weeksIn, type RotaSpan } from "@/shared/rules/rota";
import { shortHours } from "@/shared/rules/typed-hours";

interface Chart {
  organisation: string;
  span: RotaSpan;
  period: DateRange;
  shifts: ShiftOnRota[];
  language: Language;
  issuedAt: Date;
}

type Pdf = PDFKit.PDFDocument;
type Line = { text: string; font: "plain" | "bold" };

const margin = 24;
const headHeight = 40;
const dateHeight = 14;
const padding = 3;
const textSize = 8;

const fontFile = (name: string): string => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
const dayWidth = (pdf: Pdf): number => (pdf.page.width - 2 * margin) / 7;

function heightOf(pdf: Pdf, { text, font }: Line): number {
  return pdf
    .font(font)
    .fontSize(textSize)
    .heightOfString(text, { width: dayWidth(pdf) - 2 * padding });
}

function linesOf(shift: ShiftOnRota, withSpecialty: boolean, t: TFunction): Line[] {
  const heading = [
    shortHours(shift.hours),
    withSpecialty && t(`rota.specialtyShort.${shift.specialty}`),
    shift.status === "draft" && t("rota.draft"),
  ];
  const people = shift.people.map(
    ({ name, standing }) => (name ?? t("common.deletedPerson")) + (standing === "confirmed" ? "" : " (?)"),
  );
  const free = shift.slots - shift.people.length;
  return [
    {
      text: [...heading, free > 0 && t("rota.free", { count: free }).toUpperCase()].filter(Boolean).join(" · "),
      font: "bold",
    },
    ...people.map((text): Line => ({ text, font: "plain" })),
  ];
}

/** Draws as many of each day's lines as the page has room for, and takes them off its list. */
function drawWeek(pdf: Pdf, days: { label: string; lines: Line[] }[], leastHeight: number): void {
  const [top, width, limit] = [pdf.y, dayWidth(pdf), pdf.page.height - margin - padding];
  const lefts = days.map((_, weekday) => margin + weekday * width);
  let bottom = top + leastHeight;
  days.forEach(({ label, lines }, weekday) => {
    const left = lefts[weekday] ?? margin;
    pdf.rect(left, top, width, dateHeight).fill("#E2E8F0").fillColor("black");
    pdf
      .font("bold")
      .fontSize(9)
      .text(label, left + padding, top + 2, { lineBreak: false });
    let y = top + dateHeight + padding;
    for (let line = lines[0]; line && y + heightOf(pdf, line) <= limit; lines.shift(), line = lines[0]) {
      y = pdf.text(line.text, left + padding, y, { width: width - 2 * padding }).y;
    }
    bottom = Math.max(bottom, y + padding);
  });
  for (const left of lefts)
    pdf
      .rect(left, top, width, bottom - top)
      .lineWidth(0.5)
      .stroke("#5E6D83");
  pdf.y = bottom;
}

async function drawSite(
  pdf: Pdf,
  { organisation, span, period, language, issuedAt }: Chart,
  shifts: ShiftOnRota[],
): Promise<void> {
  const t = textsIn(language);
  const site = shifts[0]?.site;
  const [specialty, another] = new Set(shifts.map((shift) => shift.specialty));
  const when =
    span === "month"
      ? formatMonth(period.from.slice(0, 7), language)
      : `${formatDate(period.from, language)} – ${formatDate(period.to, language)}`;
  const subtitle = [
    organisation,
    specialty && !another && t(`common.specialty.${specialty}`),
    t("rota.export.unconfirmed"),
    site && t("rota.export.printed", { replace: { when: formatSiteMoment(issuedAt, site.timeZone, language) } }),
  ];

  function newPage(): void {
    const oneLine = { width: pdf.addPage().page.width - 2 * margin, height: 1, ellipsis: true };
    pdf.font("bold").fontSize(16).fillColor("black");
    pdf.text([t("rota.title"), when, site?.name].filter(Boolean).join(" · "), margin, margin, oneLine);
    pdf
      .font("plain")
      .fontSize(9)
      .text(subtitle.filter(Boolean).join(" · "), margin, margin + 22, oneLine);
    pdf.y = margin + headHeight;
  }

  newPage();
  const weeks = weeksIn(span, period.from);
  const pageRoom = pdf.page.height - 2 * margin - headHeight;
  for (const week of weeks) {
    const days = week.map((date) => ({
      label: date ? formatSiteDay(date, "UTC", language) : "",
      lines: shifts.filter(({ siteDate }) => siteDate === date).flatMap((shift) => linesOf(shift, Boolean(another), t)),
    }));
    const heights = days.map(({ lines }) => lines.reduce((sum, line) => sum + heightOf(pdf, line), 0));
    const needed = Math.min(Math.max(...heights, 4 * textSize) + dateHeight + 2 * padding, pageRoom);
    do {
      if (pdf.y + needed > pdf.page.height - margin + 1) newPage();
      drawWeek(pdf, days, needed);
      // A hospital's month has thousands of lines, and other requests must not wait for them.
      await setImmediate();
    } while (days.some(({ lines }) => lines.length > 0));
  }
}

export async function writeWallChart(chart: Chart): Promise<Buffer> {
  const { default: PdfDocument } = await import("pdfkit");
  const t = textsIn(chart.language);
  const pdf = new PdfDocument({
    size: "A4",
    layout: "landscape",
    margin: 0,
    autoFirstPage: false,
    font: "",
    lang: chart.language,
    info: { Title: t("rota.title"), Creator: t("common.appName"), CreationDate: chart.issuedAt },
  });
  pdf.registerFont("plain", fontFile("DejaVuSansCondensed")).registerFont("bold", fontFile("DejaVuSansCondensed-Bold"));
  const bySite = groupedBy(chart.shifts, ({ siteId }) => siteId);
  for (const shifts of bySite.length > 0 ? bySite : [[]]) await drawSite(pdf, chart, shifts);
  pdf.end();
  return buffer(pdf);
}
