import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";
import { eq } from "drizzle-orm";
import sharp from "sharp";
import { beforeEach, describe, expect, test } from "vitest";
import { history } from "@/drizzle/history";
import { formWith } from "../support/cast";
import {
  absurdPng,
  certificatePdf,
  handWrittenPdf,
  inflatingPdf,
  phonePhoto,
  plainPicture,
} from "../support/documents";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const registration = { councilType: "CRM", councilNumber: "CRM/SP 123456", councilUf: "SP" };
const form = (...files) => formWith(registration, "document", ...files);
const half = (file) => file.subarray(0, Math.floor(file.length / 2));
const noise = () => sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } });
const sample = (name) => readFile(new URL(`../fixtures/documents/${name}`, import.meta.url));

let owner;
beforeEach(async () => {
  owner = await world.cast.professional({ verified: false });
});

const documentsOf = async ({ id }) => (await owner.get("/credentials")).items.find((each) => each.id === id).documents;

describe("an ordinary file", () => {
  test.each([
    ["a hand-written PDF", () => handWrittenPdf, "application/pdf", 1],
    ["a PDF of three pages", () => certificatePdf({ pages: 3 }), "application/pdf", 3],
    ["a PDF locked only against editing", () => certificatePdf({ ownerPassword: "x" }), "application/pdf", 1],
    ["a PNG of one pixel", () => plainPicture(1, 1).png().toBuffer(), "image/png", 1],
    ["a WebP", () => noise().webp().toBuffer(), "image/jpeg", 1],
    ["a scanner's TIFF", () => noise().greyscale().tiff().toBuffer(), "image/jpeg", 1],
    ["a TIFF of a card's two sides", () => sample("front-and-back.tiff"), "application/pdf", 2],
    ["a PDF after a blank line", () => sample("blank-first-line.pdf"), "application/pdf", 1],
    ["a CMYK JPEG", () => noise().toColourspace("cmyk").jpeg().toBuffer(), "image/jpeg", 1],
  ])("%s is kept, and its last page can be drawn", async (_, file, contentType, pages) => {
    const credential = await owner.post("/credentials", form(await file()));
    const [document] = await documentsOf(credential);
    expect(document).toMatchObject({ contentType, pages });

    const path = `/credentials/${credential.id}/documents/${document.id}/page`;
    expect((await owner.get(`${path}?page=${pages}`)).dataUri).toMatch(/^data:image\/jpeg;base64,/);
    expect(await owner.refusal("get", `${path}?page=${pages + 1}`)).toMatchObject({ status: 404 });
  });

  test("is judged by its content, whatever its name and declared type", async () => {
    const body = form();
    body.append("document", new Blob([handWrittenPdf], { type: "image/jpeg" }), "Certidão São João.JPG");
    const { id } = await owner.post("/credentials", body);
    const answer = await owner.send("get", `/credentials/${id}/document`);
    expect(answer.headers.get("content-type")).toBe("application/pdf");
    expect(answer.body).toEqual(handWrittenPdf);
  });

  test("a PDF's text is drawn even when it embeds no font", async () => {
    const credential = await owner.post("/credentials", form(await certificatePdf()));
    const [{ id }] = await documentsOf(credential);
    const { dataUri } = await owner.get(`/credentials/${credential.id}/documents/${id}/page`);
    const [red] = (await sharp(Buffer.from(dataUri.split(",")[1], "base64")).stats()).channels;
    expect([red.min < 50, red.max]).toEqual([true, 255]);
  });

  test.each([
    ["as its maker drew it", (pdf) => pdf],
    ["when the viewer has to draw it", (pdf) => pdf.replace("/AP<</N 7 0 R>>", " ".repeat(15))],
    ["when a merge has dropped the form around it", (pdf) => pdf.replace("/AcroForm", "/Leftover")],
  ])("a form's filled field is shown %s", async (_, change) => {
    const pdf = Buffer.from(change(`${await sample("filled-form.pdf")}`));
    const credential = await owner.post("/credentials", form(pdf));
    const [{ id }] = await documentsOf(credential);
    const { dataUri } = await owner.get(`/credentials/${credential.id}/documents/${id}/page`);
    const field = sharp(Buffer.from(dataUri.split(",")[1], "base64")).extract({
      left: 150,
      top: 850,
      width: 1500,
      height: 150,
    });
    expect((await field.greyscale().raw().toBuffer()).filter((shade) => shade < 80).length).toBeGreaterThan(5000);
  });

  test("a photo is stored upright and without its location", async () => {
    const photo = await phonePhoto();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    const { id } = await owner.post("/credentials", form(photo, handWrittenPdf));
    const { exif, xmp, width, height } = await sharp(await owner.get(`/credentials/${id}/document`)).metadata();
    expect({ exif, xmp, width, height }).toEqual({ exif: undefined, xmp: undefined, width: 300, height: 400 });
  });
});

test.each([
  ["an empty file", () => Buffer.alloc(0), 422, "file_empty"],
  ["11 MB", () => Buffer.concat([handWrittenPdf, Buffer.alloc(11 * 2 ** 20)]), 413, "file_too_large"],
  ["a web page", () => Buffer.from("<html><script>alert(1)</script></html>"), 422, "file_type"],
  ["an SVG", () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 422, "file_type"],
  ["half a PDF", async () => half(await certificatePdf({ pages: 3 })), 422, "file_damaged"],
  ["a PDF of only its marks", () => Buffer.from("%PDF-1.7\nnothing here\n%%EOF"), 422, "file_damaged"],
  ["a PDF with a password", () => certificatePdf({ userPassword: "x" }), 422, "file_locked"],
  ["a PDF of 51 pages", () => certificatePdf({ pages: 51 }), 422, "file_too_many_pages"],
  ["half a JPEG", async () => half(await noise().jpeg().toBuffer()), 422, "file_damaged"],
  ["half a PNG", async () => half(await noise().png().toBuffer()), 422, "file_damaged"],
  ["a PDF whose second page inflates hugely", () => inflatingPdf({ after: 1 }), 422, "file_too_heavy"],
  [
    "a PDF that only a script can lay out",
    () => Buffer.from(`${handWrittenPdf}`.replace("/Catalog", "/Catalog/NeedsRendering true/AcroForm<</XFA[]>>")),
    422,
    "file_scripted",
  ],
  ["625 megapixels", () => absurdPng(), 422, "picture_too_big"],
])("%s is refused beside the field, and nothing is stored", async (_, file, status, code) => {
  const refusal = await owner.refusal("post", "/credentials", form(await phonePhoto(), await file()));
  expect(refusal).toMatchObject({ status, code, fields: { document: refusal.message } });
  expect((await owner.get("/credentials")).items).toHaveLength(1);
});

test("a refusal names the file, among several", async () => {
  const body = form(await phonePhoto());
  body.append("document", new Blob([half(handWrittenPdf)]), "Certidão {{x}}.pdf");
  const { fields } = await owner.refusal("post", "/credentials", body);
  expect(fields.document).toMatch(/^Certidão \{\{x\}\}\.pdf: This file is damaged/);
});

test("only the owner and reviewers read a document, and each reviewer's view is logged", async () => {
  const { cast, ctx } = world;
  const { id } = owner.credential;
  await cast.approveCredential(owner.credential);
  const { manager } = await cast.confirmed({ professional: owner });
  const [colleague, reviewer] = [await cast.professional(), await cast.reviewer()];
  const [document] = await documentsOf(owner.credential);

  for (const path of [`/credentials/${id}/document`, `/credentials/${id}/documents/${document.id}/page`]) {
    const statuses = [];
    for (const reader of [owner, reviewer, manager, colleague, cast.nobody])
      statuses.push((await reader.send("get", path)).status);
    expect(statuses).toEqual([200, 200, 404, 404, 401]);
  }
  const throughOwn = `/credentials/${colleague.credential.id}/document?documentId=${document.id}`;
  expect(await colleague.refusal("get", throughOwn)).toMatchObject({ status: 404 });

  const views = await ctx.db.select().from(history).where(eq(history.action, "viewed"));
  expect(views.map(({ actorId }) => actorId)).toEqual([reviewer.id, reviewer.id]);
});

test("a file is served so that it cannot run as a page", async () => {
  const { headers } = await owner.send("get", `/credentials/${owner.credential.id}/document`);
  expect(Object.fromEntries(headers)).toMatchObject({
    "content-disposition": expect.stringMatching(/^attachment/),
    "content-security-policy": "sandbox",
    "x-content-type-options": "nosniff",
    "cache-control": expect.stringContaining("no-store"),
  });
});
