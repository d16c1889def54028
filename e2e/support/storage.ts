import type { Page } from '@playwright/test';

// Given as text, since tsx adds helpers to a function that the page would not have.
const HELPERS = `
  const settled = (request) => new Promise((resolve, reject) => {
    request.onsuccess = request.oncomplete = () => resolve(request.result);
    request.onerror = reject;
  });
  const database = await settled(indexedDB.open('toolkit'));`;

/** Stores format-1 records of a kind that the open app has not loaded yet. */
export async function seedRecords(page: Page, kind: string, records: { id: string }[]) {
  const rows = records.map((data) => ({ kind, id: data.id, text: JSON.stringify({ v: 1, data }) }));
  await page.evaluate(`(async () => { ${HELPERS}
    const transaction = database.transaction('records', 'readwrite');
    for (const row of ${JSON.stringify(rows)}) transaction.objectStore('records').put(row);
    await settled(transaction);
  })()`);
}

/** Every record, and every file's path and bytes, one character a byte. */
export function everythingStored(page: Page) {
  return page.evaluate<string>(`(async () => { ${HELPERS}
    const rows = await settled(database.transaction('records').objectStore('records').getAll());
    const found = [JSON.stringify([rows, localStorage, sessionStorage, await caches.keys()])];
    const walk = async (folder, path) => {
      for await (const [name, entry] of folder.entries()) {
        if (entry.kind === 'directory') await walk(entry, path + name + '/');
        else {
          const bytes = new Uint8Array(await (await entry.getFile()).arrayBuffer());
          found.push(path + name, Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
        }
      }
    };
    await walk(await navigator.storage.getDirectory(), '');
    return found.join('\\n');
  })()`);
}
