import { describe, expect, test } from "vitest";
import { readAccount, readAgreement, readBankCode, readBranch } from "@/shared/rules/bank-account";

describe.each([
  {
    read: readBankCode,
    accepted: { "1": "001", "033": "033", "0341": "341", " 341 - Itaú ": "341" },
    refused: ["000", "3410", "Itaú", "34 1"],
    code: "bank_code_format",
  },
  {
    read: readBranch,
    accepted: { "1": "0001", "1.234": "1234", "1234-5": "1234-5", "01234 – 5": "1234-5", "1234x": "1234-X" },
    refused: ["12345", "1234-", "12a4", "1234-56"],
    code: "branch_format",
  },
  {
    read: readAccount,
    accepted: { "12345-6": "12345-6", "0012.345 6": "12345-6", "\u200e12345‑0\n": "12345-0", "12345x": "12345-X" },
    refused: ["123456", "0-0", "1234567890123-4", "12345-67", "013 12345-6"],
    code: "account_format",
  },
  {
    read: readAgreement,
    accepted: { "": "", "000123": "000123", "12.345-a": "12345A" },
    refused: ["1".repeat(21), "convênio"],
    code: "agreement_format",
  },
])("$read.name", ({ read, accepted, refused, code }) => {
  test.each(Object.entries(accepted))("reads %j as %j", (typed, value) => expect(read(typed)).toEqual({ value }));
  test.each(refused)("refuses %j", (typed) => expect(read(typed)).toEqual({ refusal: { code } }));
});
