import { formatDate, formatMonth } from "@/shared/locales/format";
import { monthRange } from "@/shared/rules/months";
import { datesIn } from "@/shared/rules/rota";

const posts = ["Manhã (07h às 13h)", "Tarde (13h às 19h)", "Noite (19h às 07h)"];

/** A month of three posts a day, as a coordinator would save it from Excel. The names take turns, with some gaps. */
export function sampleRota(month: string, names: string[]): string {
  // With fewer than five turns, someone would work without rest.
  const turns = [...names, ...Array<string>(Math.max(1, 5 - names.length)).fill("VAGO")];
  const days = datesIn(monthRange(month)).map((date, day) => [
    formatDate(date, "pt-BR"),
    ...posts.map((_, post) => turns[(day * posts.length + post) % turns.length]),
  ]);
  const rows = [[`Escala de ${formatMonth(month, "pt-BR")}`], [], ["Data", ...posts], ...days];
  return rows.map((row) => row.join(";")).join("\r\n");
}
