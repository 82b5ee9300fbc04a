import { expect, expectAccessible, test } from "./support/fixtures";

test("11. both sides rate, each average updates, and a second rating is rejected", async ({ cast, openAs }) => {
  const { professional, manager, allocation } = await cast.worked();
  const phone = await openAs(professional, { path: "/my-shifts" });
  await phone.getByRole("tab", { name: "History" }).click();
  await phone.getByRole("button", { name: /^Rate Hospital Aurora/ }).click();
  await phone.getByRole("textbox", { name: "Comment" }).fill("Equipe acolhedora");
  await phone.getByRole("button", { name: "Send rating" }).click();
  await expect(phone.getByText("Choose from 1 to 5 stars.")).toBeVisible();
  await phone.getByRole("radio", { name: "4 stars" }).click();
  await expectAccessible(phone);
  await phone.getByRole("button", { name: "Send rating" }).click();
  await expect(phone.getByRole("tab", { name: "History" })).toBeVisible();
  await expect(phone.getByRole("button", { name: /^Rate Hospital Aurora/ })).toBeHidden();

  await phone.goto(new URL(`/shifts/${allocation.shiftId}`, phone.url()).href);
  await phone.getByRole("img", { name: "4.0 out of 5, from 1 rating" }).click();
  await expect(phone.getByText("Equipe acolhedora")).toBeVisible();

  const desk = await openAs(manager, { path: `/rate/${allocation.id}` });
  await desk.getByRole("radio", { name: "5 stars" }).click();
  await desk.getByRole("button", { name: "Send rating" }).click();
  await expect(desk.getByText("This shift has already been rated.")).toBeVisible();
  await expect(desk.getByRole("button", { name: "Send rating" })).toBeHidden();
  const again = await manager.refusal("post", `/allocations/${allocation.id}/ratings`, { stars: 1 });
  expect(again).toMatchObject({ status: 409, code: "already_rated" });
  await desk.getByRole("button", { name: "See ratings" }).click();
  await expect(desk.getByRole("img", { name: "5.0 out of 5, from 1 rating" })).toBeVisible();
});
