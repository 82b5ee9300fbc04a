import { describe, expect, test } from "vitest";
import { pretendReturnRoute } from "@/server/demo/bank-return";
import { sampleAccounts } from "@/server/demo/pretend-bank";
import { asUpload, makeFile, overwritten, owingByFile, returnOf, typedAccount } from "@/tests/support/bank-files";
import { approved, endToEndId } from "@/tests/support/payouts";
import { upgradedRelease } from "@/tests/support/released";
import { withStandIn } from "@/tests/support/stand-in";

const world = withStandIn();

const stepsOf = (manager, payouts) =>
  Promise.all(payouts.map(async ({ id }) => (await manager.get(`/payouts/${id}`)).next?.step ?? "paid"));
const resultsOf = ({ lines }) => lines.map(({ result }) => result);
const apply = async (manager, content) => resultsOf(await manager.post("/bank-returns", asUpload(content)));
const casesOf = async (manager, payout) => (await manager.get(`/payouts/${payout.id}`)).openCases;

async function filed(people = [{}], account = typedAccount) {
  const owing = await owingByFile(world.cast, people, { account });
  return { ...owing, file: await makeFile(owing.manager, owing.payouts) };
}

describe("bank details", () => {
  test("are read as typed, and a bad one is named beside its field", async () => {
    const manager = await world.cast.manager();
    expect(await manager.get("/bank-details")).toMatchObject({ details: null });
    const refusal = await manager.refusal("put", "/bank-details", { ...typedAccount, account: "678901" });
    expect(refusal).toMatchObject({ status: 422, fields: { account: expect.stringContaining("hyphen") } });

    const atCaixa = await manager.refusal("put", "/bank-details", { ...typedAccount, bankCode: "104" });
    expect(atCaixa).toMatchObject({
      status: 422,
      fields: { bankCode: expect.stringMatching(/not supported.*Pix code/) },
    });

    await manager.put("/bank-details", typedAccount);
    expect((await manager.get("/bank-details")).details).toEqual({
      bankCode: "001",
      bankName: expect.stringMatching(/Banco do Brasil/i),
      branch: "1234-5",
      account: "67890-X",
      agreement: "000123456",
      nextFileNumber: 1,
      problem: null,
    });
  });

  test("come before the first file, and can continue the bank's numbering", async () => {
    const { manager, payouts } = await owingByFile(world.cast, [{}, {}], { account: null });
    const refusal = await manager.refusal("post", "/bank-files", { payoutIds: [payouts[0].id] });
    expect(refusal).toMatchObject({ status: 409, code: "bank_details_needed" });

    await manager.put("/bank-details", { ...typedAccount, nextFileNumber: 41 });
    await makeFile(manager, [payouts[0]]);
    await manager.put("/bank-details", typedAccount);
    await makeFile(manager, [payouts[1]]);
    expect((await manager.get("/bank-files")).items).toMatchObject([
      { number: 42, count: 1, totalCents: 24_000, status: "waiting" },
      { number: 41 },
    ]);
  });
});

describe("a remittance", () => {
  test("holds its payouts, which can then be paid no other way", async () => {
    const { manager, payouts, file } = await filed([{}, {}]);
    expect(file).toMatchObject({ count: 2, totalCents: 48_000, waitingCount: 2, createdByName: "Marcos Lima" });
    expect(file.remittance).toMatch(/^([ -~]{240}\r\n){8}$/);
    expect(await stepsOf(manager, payouts)).toEqual(["upload_return", "upload_return"]);
    expect(await manager.refusal("post", `/payouts/${payouts[0].id}/pix-code`)).toMatchObject({ status: 409 });
  });

  test("is made whole or not at all", async () => {
    const { manager, payouts } = await owingByFile(world.cast, [{}, {}]);
    const stranger = await owingByFile(world.cast);
    await manager.post(`/payouts/${payouts[1].id}/pix-code`);
    const make = (other) => manager.refusal("post", "/bank-files", { payoutIds: [payouts[0].id, other.id] });

    expect(await make(payouts[1])).toMatchObject({ status: 409, code: "bank_file_payout_taken" });
    expect(await make(stranger.payouts[0])).toMatchObject({ status: 404 });
    expect(await stepsOf(manager, payouts)).toEqual(["pay", "record_payment"]);
    expect(await makeFile(manager, [payouts[0], payouts[0]])).toMatchObject({ number: 1, count: 1 });
  });

  test("asked for twice at once is made once", async () => {
    const { manager, payouts } = await owingByFile(world.cast);
    const make = () => manager.send("post", "/bank-files", { payoutIds: [payouts[0].id] });
    const answers = await Promise.all([make(), make(), make()]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    const { id } = answers.find(({ status }) => status === 200).body;
    expect(answers.find(({ status }) => status === 409).body.details.fileId).toBe(id);
  });

  test("downloads the same after the account, the key and the name have changed", async () => {
    const { manager, professionals, file } = await filed();
    const [professional] = professionals;
    await manager.put("/bank-details", { ...typedAccount, bankCode: "237" });
    const newKey = { pixKeyType: "email", pixKey: "new@example.com", password: professional.password };
    await professional.put("/me/pix-key", newKey);
    await professional.patch("/me", { name: "Ana Souza Prado" });
    await world.cast.setClock("2027-02-11T23:59:00-03:00");

    const again = await manager.send("get", `/bank-files/${file.id}/remittance`);
    expect(`${again.body}`).toBe(file.remittance);
    expect(again.headers.get("content-disposition")).toContain("PX000001.REM");
  });

  test("has one line for a person, net of her withholdings", async () => {
    const { manager, professionals, payouts } = await owingByFile(world.cast);
    const nextDay = { startsAt: "2027-02-11T07:00:00-03:00", endsAt: "2027-02-11T19:00:00-03:00" };
    payouts.push((await approved(world.cast, { manager, professional: professionals[0], ...nextDay })).payout);
    const withholdings = [{ kind: "inss", amountCents: 5280 }];
    await manager.put("/payments/withholdings", { payoutIds: payouts.map(({ id }) => id), withholdings });

    const file = await makeFile(manager, payouts);
    expect(file).toMatchObject({ count: 1, totalCents: 42_720, lines: [{ payoutCount: 2, amountCents: 42_720 }] });
    expect(await apply(manager, returnOf(file.remittance, "00"))).toEqual(["settles"]);
    expect(await stepsOf(manager, payouts)).toEqual(["paid", "paid"]);
  });

  test("is dated by its first download, which a colleague sees, and is replaced once that day has passed", async () => {
    const { manager, payouts } = await owingByFile(world.cast);
    const colleague = await world.cast.newcomer("org_manager", { name: "Rita Paz" });
    await colleague.post("/invites/accept", await manager.post("/invites"));
    const made = await manager.post("/bank-files", { payoutIds: [payouts[0].id] });
    const path = `/bank-files/${made.id}`;
    const dateIn = async (at) => `${await manager.get(`${at}/remittance`)}`.slice(2 * 242 + 93, 2 * 242 + 101);
    expect(made.downloadedAt).toBeNull();

    await world.cast.setClock("2027-02-14T13:00:00Z");
    expect(await dateIn(path)).toBe("14022027");
    expect(await colleague.get(path)).toMatchObject({
      downloadedAt: "2027-02-14T13:00:00.000Z",
      downloadedByName: "Marcos Lima",
    });

    await world.cast.setClock("2027-02-15T13:00:00Z");
    expect(await manager.refusal("get", `${path}/remittance`)).toMatchObject({ status: 409, code: "bank_file_stale" });
    const fresh = await manager.post(`${path}/replace`);
    expect([fresh.number, await dateIn(`/bank-files/${fresh.id}`)]).toEqual([2, "15022027"]);
    expect(await manager.refusal("post", `${path}/replace`)).toMatchObject({ code: "bank_file_voided" });
  });

  test("that nobody has downloaded is replaced when a key in it changes", async () => {
    const { manager, professionals, payouts } = await owingByFile(world.cast);
    const path = `/bank-files/${(await manager.post("/bank-files", { payoutIds: [payouts[0].id] })).id}`;
    const { password } = professionals[0];
    await professionals[0].put("/me/pix-key", { pixKeyType: "email", pixKey: "new@example.com", password });

    expect(await manager.refusal("get", `${path}/remittance`)).toMatchObject({ code: "bank_file_key_replaced" });
    const fresh = await manager.post(`${path}/replace`);
    expect(`${await manager.get(`/bank-files/${fresh.id}/remittance`)}`).toContain("new@example.com");
  });

  test("names someone who deleted their account only until they are paid", async () => {
    const { manager, professionals, file } = await filed([{ name: "Zuleica Quintanilha" }]);
    const path = `/bank-files/${file.id}`;
    await professionals[0].delete("/me", { password: professionals[0].password });
    expect(`${await manager.get(`${path}/remittance`)}`).toBe(file.remittance);

    const paid = returnOf(file.remittance, "00");
    expect(await apply(manager, paid)).toEqual(["settles"]);
    expect(await manager.refusal("get", `${path}/remittance`)).toMatchObject({ code: "bank_file_names_deleted" });
    const shown = [await manager.get(path), await manager.post("/bank-returns/preview", asUpload(paid))];
    expect(JSON.stringify(shown)).not.toMatch(/zuleica/i);
  });

  test("is hidden from another organisation, whose return cannot settle it", async () => {
    const { manager, payouts, file } = await filed();
    const other = await world.cast.manager();
    expect((await other.get("/bank-files")).items).toEqual([]);
    expect(await other.refusal("get", `/bank-files/${file.id}/remittance`)).toMatchObject({ status: 404 });
    expect(await other.refusal("post", `/bank-files/${file.id}/void`)).toMatchObject({ status: 404 });

    const readdressed = overwritten(returnOf(file.remittance, "00"), 1, 19, other.organisation.cnpj);
    const { lines } = await other.post("/bank-returns", asUpload(readdressed));
    expect(lines).toMatchObject([{ result: "not_ours", payout: null }]);
    expect(await stepsOf(manager, payouts)).toEqual(["upload_return"]);
  });
});

describe("a return", () => {
  test("does what its preview said, and the preview does nothing", async () => {
    const { manager, professionals, payouts, file } = await filed([{}, {}, {}, {}, {}, {}]);
    const upload = asUpload(returnOf(file.remittance, "00", "BD", "PJ", "HF", "PA", "PH"));
    const before = await manager.get(`/bank-files/${file.id}`);
    const inbox = await professionals[0].get("/notifications");

    const preview = await manager.post("/bank-returns/preview", upload);
    expect(resultsOf(preview)).toEqual(["settles", "waits", "rejects", "rejects", "rejects", "rejects"]);
    expect(await manager.get(`/bank-files/${file.id}`)).toEqual(before);
    expect(await professionals[0].get("/notifications")).toEqual(inbox);

    expect(await manager.post("/bank-returns", upload)).toEqual(preview);
    const steps = ["paid", "upload_return", "correct_key", "pay", "pay", "review"];
    expect(await stepsOf(manager, payouts)).toEqual(steps);
    expect(preview.lines.map(({ payout }) => payout.step ?? "paid")).toEqual(steps);
    expect(await manager.get(`/allocations/${payouts[0].allocationId}`)).toMatchObject({ status: "paid" });
    expect(await manager.get(`/bank-files/${file.id}`)).toMatchObject({ paidCount: 1, waitingCount: 1 });
  });

  test("twice, at once or out of order, settles once", async () => {
    const { manager, professionals, payouts, file } = await filed();
    const paid = returnOf(file.remittance, "00");
    const results = await Promise.all([apply(manager, paid), apply(manager, paid)]);
    expect(results.flat().sort()).toEqual(["known", "settles"]);
    expect(await apply(manager, returnOf(file.remittance, "BD"))).toEqual(["known"]);

    expect(await manager.get(`/payouts/${payouts[0].id}`)).toMatchObject({ status: "paid", openCases: [] });
    const { items } = await professionals[0].get("/notifications");
    expect(items.filter(({ notice }) => notice === "payout_paid")).toHaveLength(1);
  });

  test("that waits for a signature at Sicoob leaves the payment on the way, whatever she does to her key", async () => {
    const { manager, professionals, payouts, file } = await filed([{}], sampleAccounts[756]);
    expect(await apply(manager, returnOf(file.remittance, "PD"))).toEqual(["waits"]);
    const { password } = professionals[0];
    await professionals[0].put("/me/pix-key", { pixKeyType: "email", pixKey: "new@example.com", password });
    expect(await stepsOf(manager, payouts)).toEqual(["upload_return"]);
    expect((await manager.get(`/bank-files/${file.id}`)).lines).toMatchObject([
      { meanings: [{ code: "PD", meaning: "awaiting_signature" }] },
    ]);
  });

  test("troubles a reviewer only with what the preview counts for one, and pays no unknown code again", async () => {
    const { manager, payouts, file } = await filed([{}, {}, {}, {}]);
    const upload = asUpload(returnOf(file.remittance, "01", "AP", "Q9", "PH"));
    const { lines } = await manager.post("/bank-returns/preview", upload);
    expect(lines.map(({ forReviewer }) => forReviewer)).toEqual([false, false, true, true]);
    expect(lines[2]).toMatchObject({ result: "unclear", meanings: [{ code: "Q9", meaning: null }] });

    await manager.post("/bank-returns", upload);
    expect(await stepsOf(manager, payouts)).toEqual(["pay", "pay", "upload_return", "review"]);
    const cases = await Promise.all(payouts.map((payout) => casesOf(manager, payout)));
    expect(cases.map(({ length }) => length)).toEqual([0, 0, 1, 1]);
  });

  test.each([
    ["a refusal", "PJ"],
    ["another payment", { codes: "00", bankReference: "SECOND" }],
  ])("with %s after paid opens a case, and the paid file is not offered again", async (_, reply) => {
    const { manager, payouts, file } = await filed();
    await apply(manager, returnOf(file.remittance, "00"));
    expect(await manager.refusal("get", `/bank-files/${file.id}/remittance`)).toMatchObject({
      code: "bank_file_answered",
    });
    expect(await apply(manager, returnOf(file.remittance, reply))).toEqual(["contradicts"]);
    expect(await manager.get(`/payouts/${payouts[0].id}`)).toMatchObject({
      status: "paid",
      openCases: ["payout_mismatch"],
    });
  });

  test("dates the payment as the bank does, whenever it is uploaded", async () => {
    const { manager, professionals, file } = await filed();
    await world.cast.setClock("2027-03-02T12:00:00Z");
    await apply(manager, returnOf(file.remittance, { codes: "00", paidOn: "2027-02-11" }));
    expect((await professionals[0].get("/earnings")).byPayment.months).toMatchObject([{ month: "2027-02" }]);
  });

  test.each(["237", "341"])(
    "from %s that refuses a batch and lists nothing frees that file, and no later one",
    async (bank) => {
      const { manager, payouts, file } = await filed([{}], sampleAccounts[bank]);
      const refusal = overwritten(returnOf(file.remittance), 2, 231, "HA");
      expect(await manager.post("/bank-returns", asUpload(refusal))).toMatchObject({
        batches: [{ fileNumber: 1, meanings: [{ code: "HA", meaning: "batch_refused" }] }],
        lines: [{ result: "rejects", forReviewer: false, payout: { step: "pay" } }],
      });

      await world.cast.setClock("2027-02-11T20:00:00-03:00");
      await makeFile(manager, payouts);
      expect(await apply(manager, refusal)).toEqual(["known"]);
      const numberedByTheBank = overwritten(refusal, 1, 152, "193000000002");
      expect(await apply(manager, numberedByTheBank)).toEqual([]);
      const ofAnotherSystem = overwritten(refusal, 1, 152, "210000000099");
      expect(await manager.post("/bank-returns", asUpload(ofAnotherSystem))).toMatchObject({
        batches: [{ fileNumber: null, meanings: [{ code: "HA" }] }],
        lines: [],
      });
      expect(await stepsOf(manager, payouts)).toEqual(["upload_return"]);
    },
  );

  test("of an earlier file does not fail the payout's next attempt", async () => {
    const { manager, payouts, file } = await filed();
    await apply(manager, returnOf(file.remittance, "HF"));
    const second = await makeFile(manager, payouts);
    expect(await apply(manager, returnOf(file.remittance, "HF"))).toEqual(["known"]);
    expect(await apply(manager, returnOf(second.remittance, "00"))).toEqual(["settles"]);
  });

  test("with another amount opens one case and does not settle", async () => {
    const { manager, payouts, file } = await filed();
    const short = returnOf(file.remittance, { codes: "00", paidCents: 23_999 });
    expect(await apply(manager, short)).toEqual(["amount_differs"]);
    expect(await apply(manager, short)).toEqual(["known"]);
    expect(await stepsOf(manager, payouts)).toEqual(["review"]);
    expect(await casesOf(manager, payouts[0])).toEqual(["payout_mismatch"]);
  });

  test("that is bad changes nothing, and names the cause and the line", async () => {
    const { manager, payouts, file } = await filed([{}, {}]);
    const paid = returnOf(file.remittance, "00", "00");
    for (const [content, message] of [
      [overwritten(paid, 1, 19, "12ABC34501DE35"), /^Line 1 .* another organisation, with CNPJ 12.ABC.345\/01DE-35/],
      [paid.replace(/^001/gm, "756"), /from Sicoob, but file 1 was made for Banco do Brasil/],
      [paid.slice(0, 5 * 242), /cut short at line 5/],
      [file.remittance, /^Line 1 says that this is a remittance/],
      ["nome;valor\nAna;240,00", /^Line 1 is not the header/],
      [overwritten(paid, 5, 130, "R$"), /amount on line 5/],
    ]) {
      const refusal = await manager.refusal("post", "/bank-returns", asUpload(content));
      expect(refusal).toMatchObject({ status: 422, message: expect.stringMatching(message) });
    }
    expect(await manager.refusal("post", "/bank-returns", asUpload(paid.repeat(600)))).toMatchObject({ status: 413 });
    expect(await stepsOf(manager, payouts)).toEqual(["upload_return", "upload_return"]);
  });
});

describe("voiding", () => {
  test("frees the payouts and withdraws the file", async () => {
    const { manager, payouts, file } = await filed();
    await manager.post(`/bank-files/${file.id}/void`);
    expect(await manager.post(`/bank-files/${file.id}/void`)).toMatchObject({ status: "voided", downloadable: false });
    expect(await stepsOf(manager, payouts)).toEqual(["pay"]);
    expect(await manager.refusal("get", `/bank-files/${file.id}/remittance`)).toMatchObject({
      code: "bank_file_voided",
    });
  });

  test("once the bank has the file needs its cancellation there, and frees only what it did not pay", async () => {
    const { manager, payouts, file } = await filed([{}, {}]);
    const path = `/bank-files/${file.id}/void`;
    await apply(manager, returnOf(file.remittance, "00", "BD"));
    expect(await manager.refusal("post", path)).toMatchObject({ code: "bank_file_was_sent" });
    expect(await manager.post(path, { cancelledAtBank: true })).toMatchObject({
      status: "voided",
      cancelledAtBank: true,
    });
    expect(await stepsOf(manager, payouts)).toEqual(["paid", "pay"]);
  });

  test("a voided file that comes back paid settles, or opens a case for what was paid another way", async () => {
    const { manager, payouts, file } = await filed([{}, {}, {}]);
    await manager.post(`/bank-files/${file.id}/void`);
    const { pixCode } = await manager.post(`/payouts/${payouts[1].id}/pix-code`);
    const payment = { attemptId: pixCode.attemptId, endToEndId: endToEndId() };
    await manager.post(`/payouts/${payouts[1].id}/pix-code/payment`, payment);
    const second = await makeFile(manager, [payouts[2]]);

    expect(await apply(manager, returnOf(file.remittance, "00", "00", "00"))).toEqual([
      "settles",
      "paid_twice",
      "settles",
    ]);
    expect(await stepsOf(manager, payouts)).toEqual(["paid", "paid", "paid"]);
    expect(await casesOf(manager, payouts[1])).toEqual(["payout_mismatch"]);
    expect(await manager.refusal("get", `/bank-files/${second.id}/remittance`)).toMatchObject({
      code: "bank_file_outdated",
    });
  });
});

test("a file that was at the bank before the upgrade is finished by its return, even at a bank now unsupported", async () => {
  const atCaixa = ["bank_files set payer = payer", "bank_details set account = account"]
    .map((change) => `update ${change} || '{"bankCode": "104"}';`)
    .join("");
  const { people, ids, bankReturn } = await upgradedRelease(atCaixa);
  const path = `/bank-files/${ids.bankFile}`;
  expect(await people.manager.get(path)).toMatchObject({
    status: "waiting",
    downloadedByName: null,
    withheld: "stale",
  });
  expect(await apply(people.manager, bankReturn.replace(/^341/gm, "104"))).toEqual(["settles"]);
  expect(await people.manager.get(path)).toMatchObject({ status: "closed", paidCount: 1, totalCents: 24_000 });

  expect((await people.manager.get("/bank-details")).details.problem).toBe("unsupported");
  const another = await people.manager.refusal("post", "/bank-files", { payoutIds: [ids.pendingPayout] });
  expect(another).toMatchObject({ status: 409, code: "bank_not_supported" });
});

test("the pretend bank answers a file, and is not served outside the demo", async () => {
  const { manager, file } = await filed([{}, {}]);
  expect(await manager.refusal("get", `/demo/bank-files/${file.id}/return`)).toMatchObject({ status: 404 });

  const actor = { userId: manager.id, role: "org_manager", orgId: manager.organisation.id };
  const call = { ctx: world.ctx, actor, params: { id: file.id }, query: { answer: "mixed" } };
  const { content } = (await pretendReturnRoute.handle(call as never)) as { content: string };
  expect(await apply(manager, content)).toEqual(["rejects", "settles"]);
});
