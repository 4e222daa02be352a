import {getLocales} from 'react-native-localize';

export default {
  listLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
};
