import { describe, expect, test } from "vitest";
import {
  type Coverage,
  coverageRefusal,
  coveringCredential,
  defaultSpecialties,
  grantableSpecialties,
} from "@/shared/rules/coverage";
import { categories, councilTypes, specialties, type Specialty } from "@/shared/rules/vocabulary";

const date = "2027-02-10";
const nurse: Coverage = {
  status: "approved",
  specialties: ["nursing", "nursing_technician"],
  validUntil: "2027-12-31",
};

// Model-labelled. A pair that is not listed covers only what needs no council.
const regulated: Record<string, Specialty[]> = {
  "COREN ENF": ["nursing", "nursing_technician"],
  "COREN TE": ["nursing_technician"],
  "OTHER F": ["physiotherapy"],
};

describe.each(councilTypes)("%s", (councilType) => {
  test.each([...categories, null])("with category %s", (category) => {
    const own = councilType === "CRM" ? ["doctor"] : (regulated[`${councilType} ${category}`] ?? []);
    const covered = new Set([...own, "elderly_caregiver", "other"]);
    const granted = defaultSpecialties({ councilType, category });

    expect(new Set(granted)).toEqual(covered);
    expect(new Set(grantableSpecialties({ councilType, category }))).toEqual(
      councilType === "OTHER" ? new Set([...covered, "physiotherapy"]) : covered,
    );
    for (const specialty of specialties) {
      const refusal = coverageRefusal([{ ...nurse, specialties: granted }], specialty, date);
      expect(refusal?.code, specialty).toBe(covered.has(specialty) ? undefined : "credential_mismatch");
    }
  });
});

test("someone with no credential is not verified", () => {
  expect(coverageRefusal([], "other", date)).toEqual({ code: "not_verified" });
});

test.each(["pending", "rejected", "expired", "suspended"] as const)(
  "a credential that is %s covers nothing",
  (status) => {
    const technician: Coverage = { ...nurse, specialties: ["nursing_technician"] };
    expect(coverageRefusal([{ ...nurse, status }], "nursing", date)?.code).toBe("not_verified");
    expect(coverageRefusal([{ ...nurse, status }, technician], "nursing", date)?.code).toBe("credential_mismatch");
    expect(coverageRefusal([{ ...nurse, status }, nurse], "nursing", date)).toBeUndefined();
  },
);

test("an approval holds through its last date and no further", () => {
  expect(coverageRefusal([nurse], "nursing", "2027-12-31")).toBeUndefined();
  expect(coverageRefusal([nurse], "nursing", "2028-01-01")?.code).toBe("credential_mismatch");
});

test("any approval covers the specialties that need no council, named or not", () => {
  expect(coverageRefusal([nurse], "elderly_caregiver", date)).toBeUndefined();
});

test("the site's state is preferred, and another state still serves", () => {
  const held = [
    { ...nurse, councilUf: "RJ" },
    { ...nurse, councilUf: "SP" },
    { ...nurse, councilUf: "MG", validUntil: "2027-01-31" },
  ];
  expect(coveringCredential(held, "nursing", date, "SP")?.councilUf).toBe("SP");
  expect(coveringCredential(held, "nursing", date, "MG")?.councilUf).toBe("RJ");
  expect(coveringCredential(held, "doctor", date, "SP")).toBeUndefined();
});
