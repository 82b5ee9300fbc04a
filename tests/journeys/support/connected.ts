import type { Page } from "@playwright/test";

/** The app asks for what it missed each time that its live connection opens. */
const connected = (page: Page) => page.waitForResponse(/\/notifications\?limit=/);

export async function openConnected(openAs, person, opening): Promise<Page> {
  let connection;
  const page = await openAs(person, {
    ...opening,
    async prepare(page) {
      await opening.prepare?.(page);
      connection = connected(page);
    },
  });
  await connection;
  return page;
}
