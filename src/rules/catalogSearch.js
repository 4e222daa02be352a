import {getSearchKey} from './textInput';

const listNames = ({name, nameFr}) => [name, nameFr];

const getSearchText = profile =>
  [
    profile.set,
    profile.setFr,
    profile.isBoss && 'boss',
    ...[
      profile,
      ...(profile.sidekicks ?? []),
      ...(profile.variants ?? []),
    ].flatMap(listNames),
  ]
    .filter(Boolean)
    .map(getSearchKey)
    .join(' ');

/**
 * Every word of `query` must occur in a name, in either language, or in the set.
 * Matches on the entry's own name come first, because sets are named after heroes.
 */
export const searchProfiles = (profiles, query) => {
  const words = query.split(/\s+/).map(getSearchKey);
  const containsQuery = text => words.every(word => text.includes(word));
  const matches = profiles.filter(profile =>
    containsQuery(getSearchText(profile)),
  );
  const nameMatches = matches.filter(profile =>
    containsQuery(getSearchKey(listNames(profile).join(''))),
  );
  return [
    ...nameMatches,
    ...matches.filter(profile => !nameMatches.includes(profile)),
  ];
};
