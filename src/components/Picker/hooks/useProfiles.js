import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import characters from 'assets/catalogs/characters.json';
import decks from 'assets/catalogs/decks.json';
import {matchesCatalog} from 'rules/profileSchema';
import {selectCustomProfiles} from 'store/selectors';

const CATALOGS = {characters, decks};

/** The player's own entries, then the bundled ones. */
const useProfiles = catalog => {
  const customProfiles = useSelector(selectCustomProfiles);
  return useMemo(
    () => [
      ...Object.values(customProfiles).filter(profile =>
        matchesCatalog(profile, catalog),
      ),
      ...CATALOGS[catalog],
    ],
    [catalog, customProfiles],
  );
};

export default useProfiles;
