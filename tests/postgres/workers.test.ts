import { expect, onTestFinished, test } from "vitest";
import { databaseLine } from "../support/database-line";
import { listen } from "../support/listener";
import { hungServer, stalledUpload } from "../support/stalls";
import { eventually, withLiveDatabase } from "./live-server";

const { live, serve, session } = withLiveDatabase();
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test("workers share one allowance, one line of uploads and all news, and a dead one is replaced", async () => {
  const { cast, url, lines } = await serve({ WORKERS: "2" });
  const workers = () => lines().filter(({ msg }) => msg === "a worker is serving");
  const [eager, uploader] = [await cast.newcomer("professional"), await cast.professional({ verified: false })];

  const statuses = [];
  while (statuses.length < 650)
    statuses.push(...(await Promise.all(times(50, async () => (await eager.send("get", "/me")).status))));
  expect(statuses.filter((status) => status === 200).length).toBeLessThanOrEqual(600);
  expect(statuses.indexOf(429)).toBeGreaterThanOrEqual(550);
  await eventually(() =>
    expect(new Set(lines().flatMap(({ route, pid }) => (route === "/me" ? pid : []))).size).toBe(2),
  );

  const uploads = times(17, () => stalledUpload(uploader, [Buffer.alloc(1000)]));
  expect(await Promise.race(uploads.map(({ answer }) => answer))).toMatchObject({ status: 429, code: "server_busy" });

  // The first runs the timed rules, and dies holding some of those uploads' turns.
  process.kill(workers()[0].pid, "SIGKILL");
  for (const { abandon } of uploads) abandon();
  await (await session()).query("insert into failed_attempts values ('lapsed', 1, now())");
  await eventually(() => expect(workers().map(({ worker }) => worker)).toEqual([0, 1, 0]));
  const database = await session();
  await eventually(async () =>
    expect((await database.query("select from failed_attempts where key = 'lapsed'")).rowCount).toBe(0),
  );
  await cast.submitCredential(uploader);

  const listeners = [await listen(url, uploader.accessToken), await listen(url, uploader.accessToken)];
  await uploader.post("/auth/sign-out", { refreshToken: uploader.refreshToken });
  await eventually(() => expect(listeners.map(({ socket }) => socket.connected)).toEqual([false, false]));
});

test("twelve saves that wait for the geocoder hold no connection, and each still commits with its answer", async () => {
  const geocoder = await hungServer();
  onTestFinished(geocoder.close);
  const { cast } = await serve({ GEOCODER_URL: geocoder.url });
  const [manager, database] = [await cast.manager(), await session()];
  const save = (index) =>
    manager.send(
      "post",
      "/sites",
      { name: `Ala ${index}`, address: `Rua Augusta, ${index}, São Paulo, SP` },
      { "idempotency-key": `${index}` },
    );

  const saves = times(12, save);
  await eventually(() => expect(geocoder.waiting).toHaveLength(12));
  const held = "select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'";
  expect((await database.query(held)).rowCount).toBe(0);
  expect((await manager.get("/sites")).items).toHaveLength(1);

  geocoder.answerAll([]);
  const [first] = await Promise.all(saves);
  expect((await save(0)).body).toEqual(first.body);
  expect((await manager.get("/sites")).items).toHaveLength(13);
});

test("a database that goes silent gets requests a 503, and the server recovers by itself", async () => {
  const line = await databaseLine(live.DATABASE_URL);
  onTestFinished(line.close);
  const { cast } = await serve({ DATABASE_URL: line.url });
  const [person, gate, watcher] = [await cast.newcomer("professional"), await session(), await session()];
  await gate.query("begin; select from users for update");
  const midway = person.send("patch", "/me", { name: "Ana Perdida" });
  const waiting = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await eventually(async () => expect((await watcher.query(waiting)).rowCount).toBe(1));

  line.silent = true;
  await gate.query("rollback");
  const answers = await Promise.all([
    midway,
    cast.nobody.send("get", "/health/ready"),
    ...times(15, () => person.send("get", "/me")),
  ]);
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([503]));

  line.silent = false;
  await eventually(async () => expect((await person.get("/me")).user.name).toBe(person.name));
  expect(await person.patch("/me", { name: "Ana Lima" })).toMatchObject({ name: "Ana Lima" });
});
