import { readFileSync } from "node:fs";
import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { writeOds, writeXlsx } from "hucre";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { Refused } from "@/server/services/refused";
import { textsIn } from "@/server/translator";
import { languages } from "@/shared/locales/translator";
import { daysAfter, scheduleRefusal } from "@/shared/rules/schedule";
import { specialties } from "@/shared/rules/vocabulary";
import { writeWorkbook } from "./export";
import { planImport } from "./plan";
import { readRotaFile } from "./read-file";
import { columnName } from "./reading/cells";
import { readSheet } from "./reading/read-sheet";

const now = new Date("2027-03-01T12:00:00-03:00");
const aurora = { id: "aurora", name: "Hospital Aurora", timeZone: "America/Sao_Paulo", legend: null };
const manaus = { id: "manaus", name: "Clínica Samaúma", timeZone: "America/Manaus", legend: null };
const team = ["Ana Souza", "Bruno Lima", "João D'Ávila", "Maria de Souza e Silva"].map((name) => ({ id: name, name }));
const usual = { specialty: "nursing", payCents: 45_000, month: "2027-04" };
const legend = { D: "07:00-19:00", N: "19:00-07:00", F: null };

async function plan(file, given = {}, sites = [aurora]) {
  return planImport(await readRotaFile(Buffer.from(file)), { ...usual, ...given } as never, { sites, team }, now);
}
const brief = ({ shifts }) =>
  shifts.map((one) => `${one.siteDate} ${one.hours} x${one.slots} ${one.people.map(({ name }) => name)}`.trim());
const faults = ({ problems }) =>
  problems.map(({ at, refusal }) => `${columnName(at.column)}${at.line} ${refusal.code}`);
const outcome = (planned) => [...brief(planned), ...faults(planned)];
const codeOf = (file) => plan(file).then(faults, (error) => error.refusal.code);
const workbook = (rows, more = {}) => writeXlsx({ sheets: [{ name: "Plan1", rows, ...more }] });
const merge = (startRow, startCol, endRow, endCol) => ({ startRow, startCol, endRow, endCol });

describe("the same rota, however it is written", () => {
  const wanted = ["2027-04-29 07:00-19:00 x1 ANA SOUZA", "2027-04-30 19:00-07:00 x2 JOÃO D'ÁVILA"];
  const shapes = {
    list: ([first, last]) => [
      ["Data", "Horário", "Profissional", "Valor"],
      [first, "07h às 19h", "Ana Souza", "289,90"],
      [last, "19:00-07:00", "João D'Ávila", "289,90"],
      [last, "19–7", "vago", "R$ 289,90"],
    ],
    posts: ([first, last]) => [
      ["Data", "Dia", "Diurno (07h às 19h)", "Noturno 19–07", "Total"],
      [first, "qui", "Ana Souza", "-", "1"],
      [last, "sex", "", "João D'Ávila / vago", "2"],
      ["Total", "", "1", "2", "3"],
    ],
    people: ([first, last]) => [
      ["Nº", "Nome", "COREN", first, last, "Total"],
      ["", "", "", "Q", "S", ""],
      ["1", "Ana Souza", "123456", "D", "F", "12"],
      ["2", "João D'Ávila", "654321", "", "N", "12"],
      ["3", "VAGO", "", "", "N", "12"],
      ["", "", "", "1", "2", ""],
      ["Legenda: D = 07h às 19h, N = 19h às 07h, F = folga"],
    ],
  };
  const dates = [
    ["29/04/2027", "30/04/2027"],
    ["29-04", "30-04"],
    ["29.4.27", "30.4.27"],
    ["2027-04-29", "2027-04-30"],
    ["29/abr", "30/abr"],
    ["qui 29/04", "sex 30/04"],
    ["quinta-feira, 29 de abril de 2027", "sexta-feira, 30 de abril de 2027"],
    ["Apr 29, 2027", "Apr 30, 2027"],
    ["46506", "46507"],
    ["29", "30"],
  ];
  const csv = (rows, separator = ";", ending = "\n") =>
    rows.map((row) => row.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator)).join(ending);
  const titles = [["Hospital Aurora, UTI adulto"], ["Escala de plantões, revista em 20/03/2027"], []];
  const savings = {
    commas: (rows) => csv(rows, ",", "\r\n"),
    pasted: (rows) => csv(rows, "\t"),
    "Windows-1252": (rows) => iconv.encode(csv(rows), "windows-1252"),
    "UTF-8 with a mark": (rows) => `\ufeffsep=;\n${csv(rows)}`,
    "UTF-16": (rows) => iconv.encode(csv(rows, "\t"), "utf-16"),
    "decomposed accents": (rows) => csv(rows).normalize("NFD"),
    capitals: (rows) => csv(rows).toUpperCase(),
    "small letters": (rows) => csv(rows).toLowerCase(),
    "empty rows": (rows) => csv(rows.flatMap((row) => [row, ["", ""]])),
    "titles and a margin": (rows) => csv([...titles, ...rows.map((row) => ["", ...row])]),
    workbook: (rows) => workbook([...titles, ...rows]),
    LibreOffice: (rows) => writeOds({ sheets: [{ name: "Plan1", rows }] }),
  };

  it.each(Object.entries(shapes))("reads %s", async (_, rowsOn) => {
    const read = async (file) => outcome(await plan(file)).map((line) => line.toUpperCase().replace(" X", " x"));
    for (const pair of dates) expect(await read(csv(rowsOn(pair as never))), pair[0]).toEqual(wanted);
    for (const [way, save] of Object.entries(savings)) {
      expect(await read(await save(rowsOn(dates[0] as never))), way).toEqual(wanted);
    }
  });
});

describe("what coordinators' files hold", () => {
  // prettier-ignore
  it.each([
    ["dates and times in one cell", "Início;Fim\n30/04/2027 19:00;01/05/2027 07:00", ["2027-04-30 19:00-07:00 x1"]],
    ["four columns for them", "Data início;Hora início;Data fim;Hora fim\n30/04/2027;19:00;01/05/2027;7h", ["2027-04-30 19:00-07:00 x1"]],
    ["an end two days on", "Início;Fim\n01/04/2027 19:00;03/04/2027 07:00", ["B2 rota_end_date"]],
    ["a start and a length", "Dia;Entrada;Duração\n5;7h;24h\n6;19h;12", ["2027-04-05 07:00-07:00 x1", "2027-04-06 19:00-07:00 x1"]],
    ["midnight as 24:00", "Data;De;Até\n05/04;18:00;24:00", ["2027-04-05 18:00-00:00 x1"]],
    ["one heading over two times", "Data;Horário;;Vagas\n05/04;07:00;13:00;2", ["2027-04-05 07:00-13:00 x2"]],
    ["codes in a list", "Data;Turno;Nome\n05/04;N;Ana Souza\n06/04;F;Ana Souza", ["2027-04-05 19:00-07:00 x1 Ana Souza"]],
    ["more slots than a shift holds", "Data;Horário;Vagas\n05/04;7-19;15\n05/04;7-19;10", ["2027-04-05 07:00-19:00 x20", "2027-04-05 07:00-19:00 x5"]],
    ["an unquoted decimal comma", "Data,Horário,Valor\n05/04,7-19,289,90", ["D2 rota_extra_cell"]],
    ["a month-first date", "Data;Horário\n04/14/2027;7-19", ["A2 date_not_in_calendar"]],
    ["bad cells", "Data;Horário;Vagas;Valor\namanhã;7-19;1;9\n05/04;7-25;-1;1,200", ["A2 date_format", "B3 hours_format", "C3 not_a_count", "D3 money_ambiguous"]],
    ["a row cut short", "Data;Início;Fim;Valor\n05/04;07:00", ["C2 time_format"]],
    ["Dia as a post", "Data;Dia;Noite\n05/04;Ana e Bruno;Maria de Souza e Silva", ["2027-04-05 07:00-19:00 x2 Ana,Bruno", "2027-04-05 19:00-07:00 x1 Maria de Souza e Silva"]],
    ["an empty corner", ";UTI 2 - 07h-13h;Plantão 12h - 19h às 07h\n05/04;1;2", ["2027-04-05 07:00-13:00 x1", "2027-04-05 19:00-07:00 x2"]],
    ["a heading merged in a CSV file", "Data;07-19;;19-07;\n05/04;Ana;Bia;;Caio", ["2027-04-05 07:00-19:00 x2 Ana,Bia", "E2 rota_unknown_code"]],
    ["days that pass the month's end", "Nome;29;30;1\nAna;;N;D", ["2027-04-30 19:00-07:00 x1 Ana", "2027-05-01 07:00-19:00 x1 Ana"]],
    ["a column for a 31st that April lacks", "Nome;30;31\nAna;D;F\nBia;;D", ["2027-04-30 07:00-19:00 x1 Ana", "C3 date_not_in_calendar"]],
    ["two fortnights", "Nome;1;2\nAna;D;\n\nNome;16;17\nAna;;7-13", ["2027-04-01 07:00-19:00 x1 Ana", "2027-04-17 07:00-13:00 x1 Ana"]],
    ["two months", "ABRIL\nNome;1\nAna;D\nMAIO\nNome;1\nAna;D", ["2027-04-01 07:00-19:00 x1 Ana", "2027-05-01 07:00-19:00 x1 Ana"]],
    ["each person's own hours", "Nome;Horário;1;2\nAna;07-19;P;\nBia;19-07;P;férias", ["2027-04-01 07:00-19:00 x1 Ana", "2027-04-01 19:00-07:00 x1 Bia"]],
    ["a legend as a table", "Nome;1;2\nAna;M;T\n\nM;Manhã;07:00 às 13:00\nT;13-19", ["2027-04-01 07:00-13:00 x1 Ana", "2027-04-02 13:00-19:00 x1 Ana"]],
    ["posts by dates", "Turno;05/04;06/04;07/04\nNoite 19-07;Ana;;2", ["2027-04-05 19:00-07:00 x1 Ana", "2027-04-07 19:00-07:00 x2"]],
    ["month-first dates under a title", "Abril de 2027\nData;Horário\n04/01/2027;7-19\n04/02/2027;7-19", ["A3 rota_month_first"]],
    ["slots that may be none or unknown", "Data;Horário;Vagas\n05/04;7-19;n/a\n06/04;7-19;0", ["C2 not_a_count"]],
    ["notes beside the posts", "Data;07-19;Ramal\n05/04;Ana (troca c/ Bia);4410", ["2027-04-05 07:00-19:00 x1 Ana (troca c/ Bia)"]],
    ["two columns for each day", "Nome;1;;2;\n;Q;;S;\nAna;D;;;N", ["2027-04-01 07:00-19:00 x1 Ana", "2027-04-02 19:00-07:00 x1 Ana"]],
    ["cells that sound like headings", "Data;Turno;Horário;Obs\n05/04;Dia;07-19;\n06/04;Noite;19-07;Plantonista", ["2027-04-05 07:00-19:00 x1", "2027-04-06 19:00-07:00 x1"]],
    ["an unknown code", "Nome;1;2\nAna;;MT\nBia;MT;", ["C2 rota_unknown_code"]],
  ])("%s", async (_, file, wanted) => {
    expect(outcome(await plan(file, { legend: { ...legend, dia: legend.D, Noite: legend.N } }))).toEqual(wanted);
  });

  it("reads cells typed as dates, times and money, under merged cells", async () => {
    const time = (hours) => new Date(Date.UTC(1899, 11, 31, hours));
    const rows = [
      ["Data", "Início", "Término", "Valor"],
      [new Date("2027-04-30"), time(7), time(19), 289.89999999999998],
      [null, 19 / 24, 7 / 24, null],
    ];
    const columns = ["dd/mm/yyyy", "hh:mm", "General", "0.00"].map((numFmt) => ({ numFmt }));
    const planned = await plan(await workbook(rows, { columns, merges: [merge(1, 0, 2, 0), merge(1, 3, 2, 3)] }));
    expect(outcome(planned)).toEqual(["2027-04-30 07:00-19:00 x1", "2027-04-30 19:00-07:00 x1"]);
    expect(planned.shifts.map(({ payCents }) => payCents)).toEqual([28_990, 28_990]);
  });

  it("takes a formula's saved result, and never works it out", async () => {
    const cells = new Map([["1,2", { formula: "1+1", formulaResult: 3 }]]);
    const file = await workbook(
      [
        ["Data", "Horário", "Vagas"],
        ["05/04", "7-19", 3],
      ],
      { cells },
    );
    expect(outcome(await plan(file))).toEqual(["2027-04-05 07:00-19:00 x3"]);
  });

  it("takes specialties from a second row of headings, and from sections", async () => {
    const of = async (file) => (await plan(file, { legend })).shifts.map((one) => `${one.hours} ${one.specialty}`);
    const wanted = ["07:00-19:00 doctor", "07:00-19:00 nursing_technician", "19:00-07:00 nursing_technician"];
    expect(await of("Data;Diurno 07-19;;Noturno 19-07;\n;Médico;Téc.;Médico;Téc.\n05/04;1;1;;1")).toEqual(wanted);
    expect(await of("Nome;1;2\nMÉDICOS\nAna;D\nTÉCNICOS DE ENFERMAGEM\nBia;D;N")).toEqual(wanted);
  });

  it("times each shift on its own site's clock", async () => {
    const file = "Data;Horário;Unidade\n05/04;19-07;hospital aurora\n05/04;19-07;CLINICA SAMAUMA\n05/04;19-07;Anexo";
    const planned = await plan(file, { siteId: "aurora" }, [aurora, manaus]);
    expect(planned.shifts.map(({ startsAt }) => startsAt.toISOString().slice(11, 16))).toEqual(["22:00", "23:00"]);
    expect(faults(planned)).toEqual(["C4 rota_unknown_site"]);
  });
});

describe("what a file leaves out", () => {
  const nothing = { month: undefined, specialty: undefined, payCents: undefined };

  it("is asked for, once", async () => {
    const planned = await plan("Data;Horário\n05/04;7-19\n06/04;7-19", nothing, [aurora, manaus]);
    expect(outcome(planned)).toEqual([
      "A2 rota_needs_month",
      "B2 rota_needs_site",
      "B2 rota_needs_specialty",
      "B2 rota_needs_pay",
    ]);
  });

  it("asks about a trade that is not one of ours, a missing date and a second sheet", async () => {
    const aide = "Data;Horário;Função\n05/04;7-19;Auxiliar de enfermagem";
    expect(faults(await plan(aide))).toEqual(["C2 rota_unknown_specialty"]);
    expect((await plan(aide, { specialties: { "auxiliar de enfermagem": "other" } })).shifts).toMatchObject([
      { specialty: "other" },
    ]);

    const undated = "Data;Horário\n05/04;7-19\n;19-7";
    expect(faults(await plan(undated))).toEqual(["A3 rota_needs_date"]);
    expect(outcome(await plan(undated, { dateFromAbove: true }))).toEqual([
      "2027-04-05 07:00-19:00 x1",
      "2027-04-05 19:00-07:00 x1",
    ]);

    const sheets = ["Abril 2027", "Maio 2027"].map((name) => ({
      name,
      rows: [
        ["Nome", 1],
        ["Ana", "7-19"],
      ],
    }));
    const months = await writeXlsx({ sheets: [{ name: "Capa", rows: [["Escalas"]] }, ...sheets] });
    expect((await plan(months)).questions.sheets).toEqual(["Abril 2027", "Maio 2027"]);
    expect(outcome(await plan(months, { sheet: "Maio 2027", month: undefined }))).toEqual([
      "2027-05-01 07:00-19:00 x1 Ana",
    ]);
  });

  it("takes the month from a title, and doubts one that the weekdays contradict", async () => {
    const file = "Escala de abril/2027\nNome;1;2\n;qui;sex\nAna;7-19";
    expect(await plan(file, { month: undefined })).toMatchObject({
      questions: { month: "2027-04" },
      problems: [],
      warnings: [],
    });
    expect((await plan(file, { month: "2027-05" })).warnings).toMatchObject([
      { refusal: { code: "rota_other_weekday" } },
    ]);
  });

  it("lets December run into January, and counts what has ended", async () => {
    expect(brief(await plan("Data;Horário\n01/01;7-19", { month: "2027-12" }))).toEqual(["2028-01-01 07:00-19:00 x1"]);
    expect(await plan("Data;Horário\n28/02;19-7\n01/03;7-19")).toMatchObject({
      ended: 1,
      shifts: [{ siteDate: "2027-03-01" }],
    });
  });

  it("matches a name only to the one member who has it", async () => {
    const readings = await readRotaFile(Buffer.from("Data;07-19\n05/04;joao d'avila, Ana Souza, Bruno, Zé"));
    const twins = [...team, { id: "twin", name: "Ana Souza" }];
    const given = { ...usual, names: { bruno: "Bruno Lima", Zé: null } };
    const { shifts, questions } = await planImport(readings, given as never, { sites: [aurora], team: twins }, now);
    expect(shifts).toMatchObject([{ slots: 4, professionalIds: ["João D'Ávila", "Bruno Lima"] }]);
    expect(questions.names.map(({ name }) => name)).toEqual(["Ana Souza", "Bruno", "Zé"]);
  });
});

describe("bad files", () => {
  const sample = readFileSync("tests/fixtures/rota/dates-by-posts.xlsx");
  const withSheet = (xml) =>
    zipSync({ ...unzipSync(sample), "xl/worksheets/sheet1.xml": Buffer.from(xml) }, { level: 1 });
  const many = (count) =>
    `Data;Horário;Valor\n${Array.from({ length: count }, (_, pay) => `05/04;7-19;${pay + 1}\n`).join("")}`;

  it.each([
    ["nothing", () => "", "rota_not_recognised"],
    ["another table", () => "Produto;Preço\nGaze;3,50", "rota_not_recognised"],
    ["a bank statement", () => "Data;Histórico;Valor\n05/04/2027;Pix;450,00", "rota_not_recognised"],
    ["a picture", () => readFileSync("assets/icon.png"), "rota_not_recognised"],
    ["headings alone", () => "Data;Horário\n", "rota_empty"],
    ["half a workbook", () => sample.subarray(0, 3000), "rota_damaged"],
    ["an open quotation mark", () => 'Data;Horário;Nome\n05/04;7-19;"Ana\n06/04;7-19;Bia', "rota_open_quote"],
    [
      "a password",
      () => writeXlsx({ sheets: [{ name: "A", rows: [] }], encryption: { password: "x", spinCount: 1 } }),
      "rota_locked",
    ],
    ["30 MB once inflated", () => withSheet(" ".repeat(30 * 2 ** 20)), "rota_too_large"],
    [
      "one cell a million rows down",
      () =>
        withSheet('<worksheet><sheetData><row r="1000000"><c r="S1000000"><v>1</v></c></row></sheetData></worksheet>'),
      "rota_too_large",
    ],
    ["a million cells on a line", () => "1;".repeat(1_000_000), "rota_too_large"],
    ["5,001 shifts", () => many(5001), "rota_too_many"],
  ])("refuses %s", async (_, make, code) => {
    expect(await codeOf(await make())).toBe(code);
  });

  it("takes 5,000 shifts", async () => {
    expect((await plan(many(5000))).shifts).toHaveLength(5000);
  });

  function expectSound({ shifts, problems }) {
    for (const shift of shifts) {
      expect(scheduleRefusal(shift)).toBeUndefined();
      expect(shift.endsAt > now && Number.isInteger(shift.payCents) && shift.payCents > 0).toBe(true);
      expect(shift.slots >= Math.max(1, shift.people.length) && shift.slots <= 20).toBe(true);
    }
    for (const { at } of problems) expect(at.line >= 1 && at.column >= 0).toBe(true);
  }

  it("makes only sound shifts of any cells", async () => {
    const headers = [
      ["Data", "Horário", "Vagas", "Valor"],
      ["Início", "Fim"],
      ["Data", "07-19", "Noite"],
      ["Nome", 30, 31, 1],
    ];
    // prettier-ignore
    const likely = [...headers.flat(), "05/04", "31/04/2027", "0/0/0", "29/02/27 19:00", "7-19", "24:00", "D", "N", "vago", "Ana", "Total", "Legenda: X 1-2", "maio 2027", "__proto__", "constructor", 46_500, 0.5, 2, null];
    const cell = fc.oneof(
      { weight: 8, arbitrary: fc.constantFrom(...likely) },
      fc.string({ unit: "grapheme" }),
      fc.double(),
    );
    let made = 0;
    const holds = fc.asyncProperty(
      fc.constantFrom(...headers),
      fc.array(fc.array(cell, { maxLength: 5 })),
      async (header, body) => {
        const reading = await readSheet({
          name: "",
          rows: [header, ...body].map((values, index) => ({ line: index + 1, values })),
        });
        if (!reading) return;
        const planned = await planImport([reading], { ...usual, legend } as never, { sites: [aurora], team }, now);
        made += planned.shifts.length;
        expectSound(planned);
      },
    );
    await fc.assert(holds, { seed: 18, numRuns: 1500 });
    expect(made).toBeGreaterThan(200);
  });

  it("reads or refuses a file with any of its bytes changed", async () => {
    const files = ["excel-pt.csv", "people-by-days.xlsx"].map((name) => readFileSync(`tests/fixtures/rota/${name}`));
    const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
    const holds = fc.asyncProperty(fc.constantFrom(...files), changes, async (original, changed) => {
      const file = Buffer.from(original);
      for (const [place, byte] of changed) file[place % file.length] = byte;
      await plan(file, { legend }).then(expectSound, (error) => expect(error).toBeInstanceOf(Refused));
    });
    await fc.assert(holds, { seed: 18, numRuns: 80 });
  });
});

it("imports an export as the same shifts", async () => {
  const time = fc
    .tuple(fc.nat(23), fc.constantFrom(0, 7, 30))
    .map((parts) => parts.map((part) => `${part}`.padStart(2, "0")).join(":"));
  const words = fc.oneof(
    fc.constantFrom(
      "",
      "=1+1",
      "@SUM(A1)",
      "Total",
      "Legenda: D 1-2",
      "Nome",
      "Data",
      "Horário",
      "07-19",
      "<b>&amp;</b>",
      "_x000D_",
      "a\nb",
    ),
    fc.string({ unit: "grapheme" }).map((text) => text.trim()),
  );
  const names = [...team.map(({ name }) => name), "Souza, Ana", "Ana e Silva", "=cmd|x", "+55 Ana"];
  const shift = fc
    .record({
      siteDate: fc.nat(60).map((days) => daysAfter("2027-12-01", days)),
      hours: fc.tuple(time, time).map((pair) => pair.join("-")),
      site: fc.constantFrom(aurora, manaus),
      specialty: fc.constantFrom(...specialties),
      slots: fc.integer({ min: 1, max: 20 }),
      payCents: fc.integer({ min: 1, max: 10_000_000 }),
      names: fc.subarray(names),
      description: words,
      requirements: words,
    })
    .map((one) => ({ ...one, siteId: one.site.id, people: one.names.slice(0, one.slots).map((name) => ({ name })) }));
  const terms = (one) => [one.siteDate, one.hours, one.siteId, one.specialty, one.payCents].join();
  const whole = (one) =>
    JSON.stringify([terms(one), one.slots, one.people.map(({ name }) => name), one.description, one.requirements]);
  const holds = fc.asyncProperty(
    fc.uniqueArray(shift, { minLength: 1, selector: terms }),
    fc.constantFrom(...languages),
    async (shifts, language) => {
      const file = await writeWorkbook(shifts as never, textsIn(language));
      expect(`${Buffer.from(unzipSync(file)["xl/worksheets/sheet1.xml"]!)}`).not.toMatch(/<f[ >]/);
      const planned = await planImport(await readRotaFile(file), {}, { sites: [aurora, manaus], team }, now);
      expect(faults(planned)).toEqual([]);
      expect(planned.shifts.map(whole).sort()).toEqual(shifts.map(whole).sort());
    },
  );
  await fc.assert(holds, { seed: 18, numRuns: 60 });
});
