/** Writes version 1 data straight into IndexedDB, from a page of the same origin that is not the app. */
const seedStorage = async (page, serverUrl, storage) => {
  await page.goto(`${serverUrl}font-licenses.txt`);
  await page.evaluate(async ({indexes, rows, keyValues}) => {
    const createDatabase = (name, fillDatabase) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open(name, 1);
        request.onupgradeneeded = () => fillDatabase(request.result);
        request.onsuccess = () => resolve(request.result.close());
        request.onerror = () => reject(request.error);
      });
    await createDatabase('pipkeep-games', database => {
      for (const [table, columns] of Object.entries(indexes)) {
        const store = database.createObjectStore(table, {keyPath: 'id'});
        columns.forEach(column => store.createIndex(column, column));
        rows[table].forEach(row => store.put(row));
      }
    });
    await createDatabase('pipkeep-preferences', database => {
      const store = database.createObjectStore('entries');
      Object.entries(keyValues).forEach(([key, value]) =>
        store.put(value, key),
      );
    });
  }, storage);
};

const countRows = (page, table) =>
  page.evaluate(
    storeName =>
      new Promise(resolve => {
        indexedDB.open('pipkeep-games').onsuccess = ({
          target: {result: database},
        }) => {
          database
            .transaction(storeName)
            .objectStore(storeName)
            .count().onsuccess = event => resolve(event.target.result);
          database.close();
        };
      }),
    table,
  );

module.exports = {countRows, seedStorage};
