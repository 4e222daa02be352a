import {PREFERENCE_RECORD_NAMES, sanitizePreferences} from 'rules/preferences';

const parseRecord = json => {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
};

export const createPreferenceRepository = ({database, keyValueStore}) => {
  let savedRecords = {};

  const isUnchanged = (name, record) =>
    record === savedRecords[name] ||
    JSON.stringify(record) === JSON.stringify(savedRecords[name]);

  return {
    /** A damaged record reads as empty and stays stored until that record next changes. */
    loadPreferences: async () => {
      const jsonByName = await keyValueStore.getMany(PREFERENCE_RECORD_NAMES);
      savedRecords = sanitizePreferences(
        Object.fromEntries(
          PREFERENCE_RECORD_NAMES.map(name => [
            name,
            parseRecord(jsonByName[name]),
          ]),
        ),
      );
      return savedRecords;
    },

    savePreferences: async records => {
      const changedEntries = Object.entries(records)
        .filter(([name, record]) => !isUnchanged(name, record))
        .map(([name, record]) => [name, JSON.stringify(record)]);
      if (changedEntries.length > 0) {
        // connect() rejects if a newer version owns the stored data.
        await database.connect();
        await keyValueStore.setMany(Object.fromEntries(changedEntries));
      }
      savedRecords = records;
    },
  };
};
