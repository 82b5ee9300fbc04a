import { addHours } from "date-fns/addHours";
import { playBank } from "@/server/demo/pretend-bank";
import { issueResetCode } from "@/server/services/accounts/password-reset";
import type { Context } from "@/server/services/context";
import { documentPhoto, fixAt, password, usualShift, type Cast } from "./cast";

/** Five minutes into the usual shift. */
export const sceneTime = "2027-02-10T19:05:00-03:00";

export const bankAccount = { bankCode: "341", branch: "4321", account: "12345-6", agreement: "654321" };
export const endToEndId = (serial) => `E12345678209901011200${`${serial}`.padStart(11, "0")}`;

/** Unlike anyone else's, so that it can be looked for in what others are told. */
const homePoint = { lat: -23.561234, lng: -46.681234 };
const reason = "As agreed by phone";
const hoursFrom = (start, hours) => ({
  startsAt: new Date(start).toISOString(),
  endsAt: addHours(start, hours).toISOString(),
});

/** Work that is over, with a payout in each state that a route acts on. */
async function pastWork(cast: Cast, pair) {
  const { manager, professional } = pair;
  let start = new Date("2027-02-09T10:00:00-03:00");
  const worked = async () => (await cast.worked({ ...pair, ...hoursFrom((start = addHours(start, 2)), 1) })).allocation;
  const approved = async () => {
    const allocation = await worked();
    await manager.post(`/allocations/${allocation.id}/approve`);
    return (await manager.get(`/payouts?allocationId=${allocation.id}`)).items[0];
  };
  const codeShown = async () => {
    const { id } = await approved();
    const withholdings = [{ kind: "iss", amountCents: 100 }];
    const transfer = await manager.post("/transfers", { payoutIds: [id], withholdings });
    return { id, transferId: transfer.id, attemptId: transfer.attempts[0].id };
  };
  const paidByCode = async (serial) => {
    const { id, attemptId } = await codeShown();
    return manager.post(`/payouts/${id}/pix-code/payment`, { attemptId, endToEndId: endToEndId(serial) });
  };

  await cast.controls.post("/pix", { pixKey: professional.profile.pixKey, outcomes: ["processing"] });
  const { id: silentId } = await approved();
  await cast.setClock(addHours(start, 1));
  const silentPayout = await manager.get(`/payouts/${silentId}`);

  await manager.put("/payments/rail", { rail: "pix_code" });
  const byCode = {
    shownPayout: await codeShown(),
    paidPayout: await paidByCode(1),
    missingPayout: await paidByCode(2),
  };
  await professional.post(`/payouts/${byCode.missingPayout.id}/not-received`, { reason });

  await manager.put("/bank-details", { ...bankAccount, account: "67890-1" });
  const bankFile = await manager.post("/bank-files", { payoutIds: [(await approved()).id] });
  const remittance = await manager.get(`/bank-files/${bankFile.id}/remittance`);
  const bankReturn = playBank(`${remittance}`, () => ({ codes: "00" }));

  const pendingPayout = await approved();
  const disputed = await manager.post(`/allocations/${(await worked()).id}/dispute`, { reason });
  return { ...byCode, silentPayout, bankFile, bankReturn, pendingPayout, disputed, checkedOut: await worked() };
}

/** Work under way at `sceneTime`, and shifts still to come. */
async function presentWork(cast: Cast, pair) {
  const { manager, professional } = pair;
  const earlier = await cast.confirmed({ ...pair, ...hoursFrom("2027-02-10T18:00:00-03:00", 1) });
  const { allocation: arriving } = await cast.confirmed(pair);
  await cast.setClock(earlier.shift.startsAt);
  const checkedIn = await professional.post(`/allocations/${earlier.allocation.id}/check-in`, fixAt());
  await cast.setClock(sceneTime);
  const asked = { kind: "check_in", at: usualShift.startsAt, reason };
  const timeRequest = await professional.post(`/allocations/${arriving.id}/time-requests`, asked);

  const onDay = (day) => hoursFrom(`2027-02-${day}T07:00:00-03:00`, 12);
  const appliedShift = await cast.publishedShift(manager, onDay(12));
  return {
    arriving,
    checkedIn,
    timeRequest,
    appliedShift,
    application: await professional.post(`/shifts/${appliedShift.id}/applications`),
    openShift: await cast.publishedShift(manager, onDay(13)),
    draft: await manager.post("/shifts", { ...usualShift, ...onDay(14), siteId: manager.site.id }),
  };
}

/** One organisation and one professional with a record in every state, and the people who must not reach them. */
export async function setScene({ cast, ctx }: { cast: Cast; ctx: Context }) {
  const pair = { manager: await cast.manager(), professional: await cast.professional({ homePoint }) };
  const { manager, professional } = pair;
  const people = {
    nobody: cast.nobody,
    ...pair,
    reviewer: await cast.reviewer(),
    otherProfessional: await cast.professional({ name: "Bruno Dias" }),
    otherManager: await cast.manager({ name: "Clara Nunes", legalName: "Clínica Boreal Ltda" }),
    newProfessional: await cast.newcomer("professional"),
    newManager: await cast.newcomer("org_manager"),
  };
  const { reviewer } = people;
  const work = { ...(await pastWork(cast, pair)), ...(await presentWork(cast, pair)) };

  await people.otherManager.put("/bank-details", bankAccount);
  const colleague = await cast.newcomer("org_manager");
  await colleague.post("/invites/accept", { code: (await manager.post("/invites")).code });
  const suspended = { professional: await cast.professional(), manager: await cast.manager() };
  await reviewer.post(`/review/professionals/${suspended.professional.id}/suspend`, { reason });
  await reviewer.post(`/review/organisations/${suspended.manager.organisation.id}/suspend`, { reason });
  const pendingCredential = await cast.submitCredential(professional, { councilUf: "RJ" });
  const { items: cases } = await reviewer.get("/review/cases");

  for (const person of Object.values(people)) if (person.account) await person.signIn();
  const deleted = await cast.professional({ name: "Davi Rocha" });
  await deleted.delete("/me", { password });

  return {
    ...work,
    ...pair,
    people: { ...people, deleted },
    colleague,
    suspended,
    pendingCredential,
    document: (await reviewer.get(`/review/credentials/${pendingCredential.id}`)).documents[0],
    photo: await documentPhoto(),
    invite: await manager.post("/invites"),
    resetCode: (await issueResetCode(ctx, professional.email)).code,
    hoursBatch: (await manager.get("/approvals/summary")).unflagged,
    payoutCase: cases.find(({ kind }) => kind === "payout_not_received"),
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
