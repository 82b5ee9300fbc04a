import { createRequire } from "node:module";
import { expect, it } from "vitest";

const load = createRequire(import.meta.url);
const { refuseEmptiedImports, refuseStaleNames } = load("../../metro.unused.js");
const compile = (code) =>
  load("@babel/core").transformSync(code, { configFile: false, plugins: [refuseEmptiedImports] });

it.each([
  ['import { FlatList as List } from "react-native";', "FlatList"],
  ['import { Link } from "expo-router";', "Link"],
  ['import { Animated } from "react-native"; Animated.spring();', "spring"],
  ['import { z } from "zod"; z.toJSONSchema();', "toJSONSchema"],
])("the app's build fails on %s", (code, name) => {
  expect(() => compile(code)).toThrow(`metro.unused.js empties ${name} `);
});

it("the app's build takes other imports, and fails on a listed file that is gone", () => {
  expect(compile('import { Animated } from "react-native"; Animated.timing();').code).toContain("timing");
  expect(() => refuseStaleNames([{ folder: "axios", files: ["adapters/pigeon"] }])).toThrow("adapters/pigeon");
});
