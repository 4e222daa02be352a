import * as v from 'valibot';
import {MODES, getMode} from './modes';
import {matchesCatalog, profileSchema} from './profileSchema';
import {
  colorSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './schemaTypes';

export const LOCALES = ['en', 'fr', 'system'];

export const DEFAULT_SETTINGS = {
  themeId: 'daylight',
  locale: 'system',
  animations: true,
  haptics: true,
  keepAwake: true,
};

const SETTING_SCHEMAS = new Map([
  ['themeId', idSchema],
  ['locale', v.picklist(LOCALES)],
  ['animations', v.boolean()],
  ['haptics', v.boolean()],
  ['keepAwake', v.boolean()],
]);

const fieldValuesSchema = v.record(
  v.string(),
  v.union([v.string(), v.boolean()]),
);

const lastSetupSchema = v.pipe(
  v.object({
    mode: v.picklist(MODES.map(mode => mode.id)),
    usedAt: timestampSchema,
    values: fieldValuesSchema,
    players: v.array(
      v.object({
        name: v.string(),
        color: colorSchema,
        profile: v.nullable(profileSchema),
        values: fieldValuesSchema,
      }),
    ),
  }),
  v.check(({mode, players}) =>
    players.every(({profile}) =>
      matchesCatalog(profile, getMode(mode).catalog),
    ),
  ),
);

const knownPlayerSchema = v.object({
  name: nameSchema,
  color: colorSchema,
  usedAt: timestampSchema,
});

// Every record is a map, so one damaged entry costs only itself and records merge by key.
const ENTRY_SCHEMA_GETTERS = {
  settings: key => SETTING_SCHEMAS.get(key) ?? v.never(),
  session: () => idSchema,
  lastSetups: () => lastSetupSchema,
  knownPlayers: () => knownPlayerSchema,
  customProfiles: () => profileSchema,
};

export const PREFERENCE_RECORD_NAMES = Object.keys(ENTRY_SCHEMA_GETTERS);

/** Returns every record of `records`, each with only its valid entries. */
export const sanitizePreferences = records =>
  Object.fromEntries(
    Object.entries(ENTRY_SCHEMA_GETTERS).map(([name, getEntrySchema]) => [
      name,
      Object.fromEntries(
        Object.entries(records?.[name] ?? {}).filter(([key, value]) =>
          v.is(getEntrySchema(key), value),
        ),
      ),
    ]),
  );
