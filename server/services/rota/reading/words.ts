// What coordinators call things, in Portuguese and English. Every pattern is matched against plain text.
import { once, type Cell, type Row } from "@/server/services/rota/reading/cells";
import type { Specialty } from "@/shared/rules/vocabulary";

/** The first that matches holds. */
const headingPatterns = {
  weekday: /^(dia d[ae] semana|d(ia)? ?sem(ana)?|sem(ana)?|weekday|day of (the )?week)$/,
  start: /^((data|hora|horario)( e)?( hora)? (d[ae] )?)?(inicio|inicial|entrada|comeco)\b|^(de|das|from)$|^start/,
  end: /^((data|hora|horario)( e)?( hora)? (d[ae] )?)?(termino|final|fim|saida)\b(?! de semana)|^(ate|as|to)$|^ends?\b/,
  date: /^(datas?|date|dt)( d[oe] (plantao|turno)| plantao)?$|^shift date$/,
  day: /^(dias?|day)( do (mes|plantao))?$/,
  hours: /^(horarios?|horas?|hours|time)( d[oe] (plantao|turno|trabalho))?$/,
  period: /^(turno|periodo|plantao|codigo|sigla|shift|code)$/,
  length: /^(duracao|carga horaria|c ?h|length|duration)$/,
  slots: /^((n|no|num|numero|qtde?|quantidade) (de )?)?(vagas?|slots?|places)$|^(qtde?|quant|quantidade)( |$)/,
  hourlyPay: /^(valor|r) ((da|por) )?(hora|h)$|^hourly/,
  aside: /\b(total|totais|soma)\b|^(obs|observac|notas?$|notes?$|coren$|crm$|matricula|assinatura|telefone|feriado)/,
  pay: /^(valor|remuneracao|pagamento|preco|honorarios?|diaria|pay|amount)\b|^r$/,
  specialty: /^(funcao|cargo|categoria|especialidade|profissao|specialty|role)\b/,
  site: /^(nome d[oa] )?(local|unidade|hospital|estabelecimento|site)( de (trabalho|saude))?$/,
  names:
    /^(nomes?|names?)\b|^(profissiona(l|is)|plantonistas?|colaborador(a|es)?|funcionari[oa]s?|servidor(a|es)?|equipe|professionals?|people|staff)$/,
  description: /^(descricao|description)$/,
  requirements: /^(requisitos|requirements)$/,
};

export type Heading = keyof typeof headingPatterns;
export type Columns = Partial<Record<Heading, number>>;

const wordsOf = (plain: string): string =>
  plain
    .replace(/\(.*?\)/g, "")
    .replace(/[^a-z\d]+/g, " ")
    .trim();

export const headingOf = once(({ plain }: Cell): Heading | undefined => {
  // A heading with figures in it, such as "Dia (07-19)", names a post.
  if (/\d/.test(plain)) return undefined;
  const words = wordsOf(plain);
  return (Object.keys(headingPatterns) as Heading[]).find((heading) => headingPatterns[heading].test(words));
});

/** The first column under each heading that the row has. */
export function columnsOf(row: Row | undefined): Columns {
  const columns: Columns = {};
  row?.cells.forEach((cell, column) => {
    const heading = headingOf(cell);
    if (heading) columns[heading] ??= column;
  });
  return columns;
}

/** The first that matches holds. Null marks a trade that sounds like one of ours and is not. */
const specialtyPatterns: [RegExp, Specialty | null][] = [
  [/\baux(iliar(es)?)?\b|\btec\w* (de|em) (?!enf)/, null],
  [/\b(tec|tecs|tecnic[oa]s?|technicians?)\b|^te$/, "nursing_technician"],
  [/\b(enf|enfa|enfo|enfermeir[oa]s?|enfermagem|nursing|nurses?)\b/, "nursing"],
  [/\b(fisio|physio)/, "physiotherapy"],
  [/\b(cuidador|caregiver)/, "elderly_caregiver"],
  [/(?<!clinica )\b(medic[oa]s?|medicina|doctors?)\b/, "doctor"],
  [/^(outr[oa]s?|other)$/, "other"],
];

export const specialtyIn = once(({ plain }: Cell): Specialty | undefined => {
  const words = plain.replace(/[^a-z]+/g, " ").trim();
  return specialtyPatterns.find(([pattern]) => pattern.test(words))?.[1] ?? undefined;
});

/** From Sunday. */
const weekdayNames = [
  "dom(?:ingo)?|sun(?:day)?",
  "seg(?:unda)?|mon(?:day)?",
  "ter(?:ca)?|tue(?:sday)?",
  "qua(?:rta)?|wed(?:nesday)?",
  "qui(?:nta)?|thu(?:rsday)?",
  "sex(?:ta)?|fri(?:day)?",
  "sab(?:ado)?|sat(?:urday)?",
];
const weekdayInitials = ["ds", "sm", "t", "qw", "qt", "sf", "s"];
const weekdayPatterns = weekdayNames.map(
  (names, weekday) => new RegExp(`^(?:${names}|[${weekdayInitials[weekday]}]|${weekday + 1}a)(?:[- ]feira)?\\.?$`),
);

export const anyWeekday = new RegExp(`\\b(?:${weekdayNames.join("|")})(?:[- ]feira)?\\b\\.?`, "g");

/** The weekdays that a cell may stand for, from 0 for Sunday: "Q" is Wednesday or Thursday. */
export const weekdaysOf = once(({ plain }: Cell): number[] =>
  weekdayPatterns.flatMap((pattern, weekday) => (pattern.test(plain) ? [weekday] : [])),
);

const monthNames = [
  "jan(?:eiro|uary)?",
  "fev(?:ereiro)?|feb(?:ruary)?",
  "mar(?:co|ch)?",
  "abr(?:il)?|apr(?:il)?",
  "maio?|may",
  "jun(?:ho|e)?",
  "jul(?:ho|y)?",
  "ago(?:sto)?|aug(?:ust)?",
  "set(?:embro)?|sept?(?:ember)?",
  "out(?:ubro)?|oct(?:ober)?",
  "nov(?:embro|ember)?",
  "dez(?:embro)?|dec(?:ember)?",
];
const monthPatterns = monthNames.map((names) => new RegExp(`^(?:${names})$`));

export const anyMonth = monthNames.join("|");

/** From 1, given the month's name or number. */
export function monthNumber(word: string): number {
  return /^\d+$/.test(word) ? Number(word) : monthPatterns.findIndex((pattern) => pattern.test(word)) + 1;
}

export const isFreeSlot = (plain: string): boolean =>
  /^\(?(vag[oa]s?( \d+)?|(em )?aberto|a (definir|cobrir|contratar)|descoberto|furo|open|vacant|\?+)\)?$/.test(plain);

export const isNoShift = (plain: string): boolean =>
  /^([-_./*]*|0|n\/a|(day )?off|sem plantao|(folga|ferias|licenca|atestado|afastad[oa]|afastamento|descanso)\b.*)$/.test(
    plain,
  );

export const isTotal = (plain: string): boolean => /^(sub ?)?(total|totais|soma)\b/.test(plain);
