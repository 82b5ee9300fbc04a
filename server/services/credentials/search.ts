import { and, eq, inArray, isNull, like, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { professionals, users } from "@/drizzle/accounts";
import { credentials } from "@/drizzle/credentials";
import type { Context } from "@/server/services/context";
import { readCpf } from "@/shared/rules/cpf";
import { visibleText } from "@/shared/rules/typed-text";

/** Every word of the search, whatever its accents and letter case, is somewhere in this `plainCopyOf` a name. */
export function hasWords(plain: PgColumn, search: string): SQL {
  const unaccented = visibleText(search)
    .normalize("NFD")
    .replace(/\p{Mark}/gu, "");
  const words = unaccented.toLowerCase().split(/\s+/);
  return sql.join(
    words.map((word) => like(plain, `%${word.replace(/[\\%_]/g, "\\$&")}%`)),
    sql` and `,
  );
}

/** Finds a professional by e-mail, CPF, registration number or name, in a query that has `users`. */
export function matchesPerson(ctx: Context, search?: string): SQL | undefined {
  if (!search) return undefined;
  if (search.includes("@")) return and(eq(users.authSubject, search.toLowerCase()), isNull(users.deletedAt));
  const digits = search.replace(/\D/g, "");
  if (!digits) return hasWords(users.plainName, search);

  const cpf = readCpf(search).value ?? "";
  const number = digits.replace(/^0+/, "").padStart(4, "0");
  const withCpf = ctx.db.select({ id: professionals.userId }).from(professionals).where(eq(professionals.cpf, cpf));
  const withNumber = ctx.db
    .select({ id: credentials.userId })
    .from(credentials)
    .where(eq(credentials.councilNumber, number));
  return inArray(users.id, withCpf.union(withNumber));
}
