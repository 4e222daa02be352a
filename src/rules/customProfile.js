import {NAME_MAX_LENGTH} from './limits';
import {defineIntegerOption, defineTextOption} from './modes/defineMode';
import {MOVE_MAX, SIDEKICK_COUNT_MAX} from './modes/matchless';
import {COMBAT_POINTS_MAX} from './modes/throne';
import {listErrors, parseFields} from './setup';

const NAME_OPTION = defineTextOption('name', NAME_MAX_LENGTH);

/** By catalog: the fields of a profile that the player describes. */
export const CUSTOM_PROFILE_OPTIONS = {
  characters: [
    NAME_OPTION,
    defineIntegerOption('startHealth', {defaultValue: '50', min: 1}),
    defineIntegerOption('startCp', {
      defaultValue: '2',
      min: 0,
      max: COMBAT_POINTS_MAX,
    }),
  ],
  decks: [
    NAME_OPTION,
    defineIntegerOption('startHealth', {defaultValue: '15', min: 1}),
    defineIntegerOption('move', {defaultValue: '2', min: 0, max: MOVE_MAX}),
    defineTextOption('sidekickName', NAME_MAX_LENGTH),
    defineIntegerOption('sidekickCount', {
      min: 0,
      max: SIDEKICK_COUNT_MAX,
      blankValue: null,
    }),
    defineIntegerOption('sidekickHealth', {min: 1, blankValue: 1}),
  ],
};

const validateFields = ({name, sidekickName, sidekickCount}) => ({
  ...(name === null && {name: {code: 'missingName'}}),
  ...(sidekickCount > 0 &&
    sidekickName === null && {sidekickName: {code: 'missingName'}}),
});

const PROFILE_BUILDERS = {
  characters: (fields, {faces}) => ({...fields, isBoss: false, faces}),
  decks: (
    {sidekickName, sidekickCount, sidekickHealth, ...fields},
    {color},
  ) => ({
    ...fields,
    color,
    sidekicks: Array.from(
      {length: sidekickCount ?? (sidekickName === null ? 0 : 1)},
      () => ({
        name: sidekickName,
        health: sidekickHealth,
      }),
    ),
  }),
};

/** `form` is {values, faces, color}. Returns {profile, errors}; the profile still needs an id. */
export const parseCustomProfile = (catalog, form) => {
  const {parsed, errors} = parseFields(
    CUSTOM_PROFILE_OPTIONS[catalog],
    form.values,
    {validate: validateFields},
  );
  const errorList = listErrors(errors, null);
  return {
    profile:
      errorList.length === 0
        ? {set: '', ...PROFILE_BUILDERS[catalog](parsed, form)}
        : null,
    errors: errorList,
  };
};
