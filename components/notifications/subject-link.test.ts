import { readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { subjectLink } from "@/components/notifications/subject-link";
import { notificationKinds, recordTypes, roles } from "@/shared/rules/vocabulary";

const groups = { professional: "(professional)", org_manager: "(organisation)", reviewer: "(reviewer)" };

const screensIn = (group: string) =>
  readdirSync(`app/${group}`, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx"))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ""));

test.each(roles)("every message to a %s opens a screen that exists and is theirs", (role) => {
  const links = notificationKinds.flatMap((kind) =>
    recordTypes.flatMap((recordType) => subjectLink(role, { kind, recordType, recordId: "[id]" })?.split("?")[0] ?? []),
  );
  const screens = [...screensIn(groups[role]), ...screensIn("(account)")];
  expect(links.length).toBeGreaterThan(0);
  expect([...new Set(links)].filter((link) => !screens.includes(link))).toEqual([]);
});
