import { buildStorageEntries } from '@salpim/api/test/medications';

/** Sets the browser's and the server's clocks to a minute in Seoul. Both keep running. */
export async function setSeoulTime(page, server, dateTime: string) {
  const time = new Date(`${dateTime}+09:00`);
  server.clock.setTime(time);
  await page.clock.install({ time });
}

/** Stores records on the phone. The app has them from the next `page.goto`. */
export async function storeMedications(page, records) {
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    buildStorageEntries(records),
  );
}

export const getButton = (page, name: string) => page.getByRole('button', { name, exact: true });

/** `name` is the medicine and its time, such as "Aspirin, 08:00". */
export const getDoseRow = (page, name: string) => page.getByRole('group', { name, exact: true });
