// Writes the fixture of a database at the first released schema. Once that is released, the fixture is never written again.
import { writeFile } from "node:fs/promises";
import { readSettings } from "@/server/settings";
import { startStandIn } from "@/server/stand-in/start-stand-in";
import { Cast, dayBefore } from "./cast";
import { startCluster } from "./cluster";
import { firstSchemaFile } from "./first-schema";
import { sceneTime, setScene } from "./scene";

const cluster = await startCluster();
try {
  const url = await cluster.createDatabase("first_schema");
  const server = await startStandIn(readSettings("stand-in", { PORT: "0" }), url);
  const cast = new Cast(server.url);
  await cast.setClock(dayBefore);
  const { manager, professional, checkedOut } = await setScene({ cast, ctx: server.ctx });
  await manager.post(`/allocations/${checkedOut.id}/ratings`, { stars: 5, comment: "Pontual e atenciosa." });
  await professional.post(`/allocations/${checkedOut.id}/ratings`, { stars: 4 });
  await cast.setClock(sceneTime);
  await server.close();

  const { stdout } = await cluster.tool("pg_dump", "--no-owner", "--no-comments", "--rows-per-insert=1000", url);
  // What is left is plain SQL, which the embedded database can read too.
  const statements = stdout.split("\n").filter((line) => !/^(--|\\|$)/.test(line));
  await writeFile(
    firstSchemaFile,
    `-- Made-up people, written by \`npm run fixture:first-schema\`.\n${statements.join("\n")}\n`,
  );
} finally {
  await cluster.remove();
}
