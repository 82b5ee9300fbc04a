import { expect, test } from "vitest";
import { fixAt } from "../support/cast";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const ratingsOf = (allocation) => `/allocations/${allocation.id}/ratings`;
const nextWeek = { startsAt: "2027-02-17T19:00:00-03:00", endsAt: "2027-02-18T07:00:00-03:00" };

test("each side rates once, and each average follows", async () => {
  const { manager, professional, allocation } = await world.cast.worked();
  expect(await professional.post(ratingsOf(allocation), { stars: 4, comment: " Boa equipe " })).toMatchObject({
    stars: 4,
    comment: "Boa equipe",
    targetType: "organisation",
    targetId: manager.organisation.id,
  });
  expect(await manager.get(`/allocations/${allocation.id}`)).toMatchObject({ rated: false });
  await manager.post(ratingsOf(allocation), { stars: 5 });
  for (const side of [professional, manager]) {
    const refusal = await side.refusal("post", ratingsOf(allocation), { stars: 1 });
    expect(refusal).toMatchObject({ status: 409, code: "already_rated" });
  }
  expect((await professional.get("/me")).professional).toMatchObject({ ratingAvg: 5, ratingCount: 1 });

  const second = await world.cast.worked({ manager, professional, ...nextWeek });
  await professional.post(ratingsOf(second.allocation), { stars: 1 });
  expect((await manager.get("/me")).organisation).toMatchObject({ ratingAvg: 2.5, ratingCount: 2 });
});

test("racing ratings from one side count once", async () => {
  const { manager, professional, allocation } = await world.cast.worked();
  await manager.signIn();
  const answers = await Promise.all(
    [1, 2, 3, 4, 5].map((stars) => manager.send("post", ratingsOf(allocation), { stars })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  const ratingAvg = answers.find(({ status }) => status === 200).body.stars;
  expect((await professional.get("/me")).professional).toMatchObject({ ratingAvg, ratingCount: 1 });
});

test("nobody rates before check-out", async () => {
  const { professional, shift, allocation } = await world.cast.confirmed();
  const rate = () => professional.refusal("post", ratingsOf(allocation), { stars: 5 });
  expect(await rate()).toMatchObject({ status: 409, code: "not_worked_yet" });
  await world.cast.setClock(shift.startsAt);
  await professional.post(`/allocations/${allocation.id}/check-in`, fixAt());
  expect(await rate()).toMatchObject({ status: 409, code: "not_worked_yet" });
});

test("strangers and bad values are refused", async () => {
  const { professional, allocation } = await world.cast.worked();
  for (const stranger of [await world.cast.manager(), await world.cast.professional()])
    expect(await stranger.refusal("post", ratingsOf(allocation), { stars: 1 })).toMatchObject({ status: 404 });
  for (const stars of [0, 6, 4.5, "5", undefined])
    expect((await professional.refusal("post", ratingsOf(allocation), { stars })).fields).toHaveProperty("stars");
  const tooLong = await professional.refusal("post", ratingsOf(allocation), { stars: 5, comment: "a".repeat(501) });
  expect(tooLong.fields).toHaveProperty("comment");
  expect((await professional.post(ratingsOf(allocation), { stars: 5, comment: "a".repeat(500) })).stars).toBe(5);
});

test("public ratings come newest first and name no author", async () => {
  const { manager, professional, allocation } = await world.cast.worked();
  await professional.post(ratingsOf(allocation), { stars: 2, comment: "Sem local de descanso" });
  await manager.post(ratingsOf(allocation), { stars: 5, comment: "Pontual" });
  const second = await world.cast.worked({ manager, professional, ...nextWeek });
  await professional.post(ratingsOf(second.allocation), { stars: 5, comment: " " });
  const reader = await world.cast.professional({ name: "Bia Ramos" });

  const path = `/organisations/${manager.organisation.id}/ratings?limit=1`;
  const first = await reader.get(path);
  expect(first).toMatchObject({ name: "Hospital Aurora Ltda", ratingAvg: 3.5, items: [{ stars: 5, comment: null }] });
  expect((await reader.get(`${path}&cursor=${first.nextCursor}`)).items).toEqual([
    { id: expect.any(String), stars: 2, comment: "Sem local de descanso", createdAt: expect.any(String) },
  ]);

  const ofProfessional = `/professionals/${professional.id}/ratings`;
  expect(await reader.get(ofProfessional)).toMatchObject({ name: null, items: [{ comment: "Pontual" }] });
  expect(await manager.get(ofProfessional)).toMatchObject({ name: "Ana Souza", ratingCount: 1 });
  expect(await manager.get(`/professionals/${reader.id}/ratings`)).toMatchObject({ ratingAvg: null, items: [] });
  expect(await manager.refusal("get", `/professionals/${manager.id}/ratings`)).toMatchObject({ status: 404 });
});
