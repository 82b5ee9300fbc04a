import { sql } from "drizzle-orm";
import { productRoutes } from "@/server/routes/all";

const fold = (text) => text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
const holdsAny = (text, needles) => needles.some((needle) => fold(text).includes(fold(needle)));

/** The tables in which any of these values stands, in any letter case. */
export async function tablesHolding({ db }, needles) {
  const tables = await db.execute(sql`select tablename from pg_tables where schemaname = 'public' order by 1`);
  const holding = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await db.execute(sql`select t::text as whole from ${sql.identifier(tablename)} t`);
    if (rows.some(({ whole }) => holdsAny(whole, needles))) holding.push(tablename);
  }
  return holding;
}

/** Reads every GET route as this person, with each id in each place, and answers the routes that showed a value. */
export async function routesShowing(client, needles, ids, query = "") {
  const showing = new Set();
  for (const { contract } of productRoutes.filter((route) => route.contract.method === "get")) {
    const paths = new Set(ids.map((id) => contract.path.replace(/:\w+/g, id)));
    for (const path of [...paths].flatMap((bare) => [bare, `${bare}?${query}`])) {
      const { status, body } = await client.send("get", path);
      if (status >= 500) throw new Error(`GET ${path} answered ${status}`);
      if (holdsAny(Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body), needles)) showing.add(contract.path);
    }
  }
  return [...showing];
}
