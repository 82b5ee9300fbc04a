import { execFile } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import { freePort } from "./free-port";

const run = promisify(execFile);
const debianFolder = "/usr/lib/postgresql";

function binFolder() {
  const versions = existsSync(debianFolder) ? readdirSync(debianFolder).sort((a, b) => Number(b) - Number(a)) : [];
  const folders = [
    ...(process.env.PATH ?? "").split(delimiter),
    ...versions.map((version) => join(debianFolder, version, "bin")),
  ];
  const programs = ["initdb", "pg_ctl", "psql", "pg_dump", "pg_restore"];
  const folder = folders.find((candidate) => programs.every((program) => existsSync(join(candidate, program))));
  if (!folder) throw new Error("Install PostgreSQL's server and client programs, or put their folder on the PATH.");
  return folder;
}

/** PostgreSQL refuses to run as root. */
async function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag) => Number((await run("id", [flag, "postgres"])).stdout);
  return { uid: await id("-u"), gid: await id("-g") };
}

/** A PostgreSQL server of the caller's own, on loopback in a temporary folder, with its usual durability. */
export async function startCluster() {
  const [bin, ids, port] = [binFolder(), await owner(), await freePort()];
  const folder = await mkdtemp(join(tmpdir(), "plantonista-postgres-"));
  if (ids) await chown(folder, ids.uid, ids.gid);
  const tool = (name, ...args) => run(join(bin, name), args, { cwd: folder, maxBuffer: 2 ** 28, ...ids });
  const control = (...args) => tool("pg_ctl", "--pgdata=data", "--log=log", "--wait", ...args);
  const start = () => control("start", "-o", `-p ${port} -h 127.0.0.1 -k ${folder}`);
  const urlOf = (user, database) => `postgres://${user}@127.0.0.1:${port}/${database}`;
  const administer = (statement) => tool("psql", urlOf("postgres", "postgres"), "--command", statement);

  await tool("initdb", "--pgdata=data", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync");
  await start();
  await administer("create user plantonista");
  return {
    tool,
    start,
    /** With no checkpoint and no goodbye, so that the next start recovers from the write-ahead log. */
    crash: () => control("stop", "--mode=immediate"),
    /** Owned by an ordinary user, as the operations page advises. */
    async createDatabase(name) {
      await administer(`create database ${name} owner plantonista`);
      return urlOf("plantonista", name);
    },
    async remove() {
      if (existsSync(join(folder, "data/postmaster.pid"))) await control("stop", "--mode=immediate");
      await rm(folder, { recursive: true });
    },
  };
}
