import { expect, test } from "vitest";
import { decode } from "@/server/services/files/decode";

const module = new URL(
  `data:text/javascript,${encodeURIComponent(`
  const kept = [];
  export const keep = (megabytes) => { while (megabytes-- > 0) kept.push(Buffer.alloc(2 ** 20, 1)); return "kept"; };
  export const fail = () => { throw new Error("unreadable"); };
  export const settings = () => Object.keys(process.env);
`)}`,
);

const run = (name: string, input?: number) => decode({ module, name, input });

test("a file that takes too much memory is stopped, and those waiting behind it are read", async () => {
  expect(await Promise.all([run("keep", 1000), run("fail"), run("keep", 1)])).toEqual([
    { tooHeavy: true },
    { error: "unreadable" },
    { value: "kept" },
  ]);
});

test("memory left behind by earlier files does not count against the next", async () => {
  for (let file = 0; file < 3; file++) expect(await run("keep", 120)).toEqual({ value: "kept" });
});

test("the decoder is not given the server's settings", async () => {
  expect(await run("settings")).toEqual({ value: expect.not.arrayContaining(["VITEST"]) });
});
