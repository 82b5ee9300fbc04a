import { z } from "zod";

/** A change to one field of a working request. An `odd` value may be legal; any other must be refused. */
export interface Spoiling {
  path: (string | number)[];
  value: unknown;
  odd?: boolean;
}

const impossibleDates = ["2027-02-30", "2027-13-01", "0000-01-01", "+275760-09-13"];
const impossibleInstants = [
  ...impossibleDates.map((date) => `${date}T10:00:00Z`),
  "2027-02-10T25:00:00Z",
  "2027-02-10",
];
const spoiledCursors = ["spoiled", "2027-02-30T00:00:00Z 1", "\0 \0", "1e999 x"].map((text) =>
  Buffer.from(text).toString("base64url"),
);
const unknownId = "00000000-0000-4000-8000-000000000000";

const typesOf = (schema) => (schema.anyOf ?? [schema]).flatMap(({ type }) => type ?? []);
const withoutNull = (schema) => schema.anyOf?.find(({ type }) => type !== "null") ?? schema;

function badStrings({ format, enum: choices }, field) {
  const anyText = ["a\0b", "x".repeat(9000)];
  if (format === "date") return [...anyText, ...impossibleDates];
  if (format === "date-time") return [...anyText, ...impossibleInstants];
  if (field === "cursor") return [...anyText, ...spoiledCursors];
  return format || choices ? [...anyText, "", "other_thing"] : anyText;
}

function oddStrings({ format }) {
  if (format === "uuid") return [unknownId];
  if (format === "date") return ["2000-01-01", "2099-12-31"];
  if (format === "date-time") return ["2000-01-01T00:00:00+23:59", "2099-12-31T23:59:59.999999999-23:59"];
  return ["", " ", "%_\\", "'; select 1; --", "👩🏽‍⚕️\u202e", "$t(x) {{y}}", "__proto__"];
}

/** Queries and forms hold only text, so a value there is mistyped only when it cannot be read as its type. */
function valuesFor(declared, field, asText): { bad: unknown[]; odd: unknown[] } {
  const schema = withoutNull(declared);
  const types = typesOf(declared);
  const ofOtherTypes = { string: "text", number: 7.5, boolean: true, array: [[]], object: {}, null: null };
  const mistyped = asText
    ? []
    : Object.entries(ofOtherTypes).flatMap(([type, value]) => (types.includes(type) ? [] : [value]));
  switch (schema.type) {
    case "string":
      // Half a character cannot be written in a query or a form.
      return {
        bad: [...mistyped, ...badStrings(schema, field), ...(asText ? [] : ["a\ud800b"])],
        odd: oddStrings(schema),
      };
    case "integer":
    case "number": {
      const { minimum, maximum } = schema;
      const beyond = [
        minimum === undefined ? [] : [minimum - 1, -1e300],
        maximum === undefined ? [] : [maximum + 1, 1e300],
      ];
      const unreadable = asText ? ["text", "NaN", "Infinity"] : [];
      return {
        bad: [...mistyped, ...beyond.flat(), ...unreadable],
        odd: [minimum ?? -1e300, maximum ?? 1e300, 0, 1e-320, 2 ** 31],
      };
    }
    case "array":
      return { bad: asText ? ["other_thing", "a\0b"] : mistyped, odd: [[]] };
    default:
      return { bad: asText ? ["other_thing"] : mistyped, odd: [] };
  }
}

function spoilingsWithin(declared, sample, path, asText): Spoiling[] {
  const schema = withoutNull(declared);
  const parts = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return Object.entries(parts).flatMap(([field, part]) => {
    const at = [...path, field];
    const { bad, odd } = valuesFor(part, field, asText);
    const given = sample?.[field];
    return [
      ...(schema.required?.includes(field) ? [undefined] : []).concat(bad).map((value) => ({ path: at, value })),
      ...odd.map((value) => ({ path: at, value, odd: true })),
      ...(Array.isArray(given) ? [{ path: at, value: Array(2000).fill(given[0]), odd: true }] : []),
      ...(typeof given === "object" ? spoilingsWithin(part, given, at, asText) : []),
    ];
  });
}

/** Missing, mistyped, huge and odd values for each field of a contract's query or body. */
export function spoilingsOf(schema, sample, asText): Spoiling[] {
  return schema
    ? spoilingsWithin(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), sample, [], asText)
    : [];
}

export function spoil(sample, { path: [field, ...deeper], value }: Spoiling) {
  const changed = deeper.length > 0 ? spoil(sample[field], { path: deeper, value }) : value;
  return Object.assign(Array.isArray(sample) ? [...sample] : { ...sample }, { [field]: changed });
}
