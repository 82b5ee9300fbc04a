import { eq, inArray, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { professionals, users } from "@/drizzle/accounts";
import { credentials } from "@/drizzle/credentials";
import type { Context } from "@/server/services/context";
import { readCpf } from "@/shared/rules/cpf";
import { visibleText } from "@/shared/rules/typed-text";

const accented = "áàâãäéèêëíìîïóòôõöúùûüçñ";

function unaccented(text: string): string {
  return text.normalize("NFD").replace(/\p{Mark}/gu, "");
}

/** Every word of the search is somewhere in the column, whatever its accents and letter case. */
export function hasWords(column: PgColumn, search: string): SQL {
  // The database's lower() knows only ASCII under the C locale, so accented capitals are listed too.
  const plain = sql`lower(translate(${column}, ${accented + accented.toUpperCase()}, ${unaccented(accented).repeat(2)}))`;
  const words = unaccented(visibleText(search)).toLowerCase().split(/\s+/);
  return sql.join(
    words.map((word) => sql`strpos(${plain}, ${word}) > 0`),
    sql` and `,
  );
}

/** Finds a professional by e-mail, CPF, registration number or name, in a query that has `users`. */
export function matchesPerson(ctx: Context, search?: string): SQL | undefined {
  if (!search) return undefined;
  if (search.includes("@")) return eq(users.authSubject, search.toLowerCase());
  const digits = search.replace(/\D/g, "");
  if (!digits) return hasWords(users.name, search);

  const cpf = readCpf(search).value ?? "";
  const number = digits.replace(/^0+/, "").padStart(4, "0");
  const withCpf = ctx.db.select({ id: professionals.userId }).from(professionals).where(eq(professionals.cpf, cpf));
  const withNumber = ctx.db
    .select({ id: credentials.userId })
    .from(credentials)
    .where(eq(credentials.councilNumber, number));
  return inArray(users.id, withCpf.union(withNumber));
}
