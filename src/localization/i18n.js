import {createInstance} from 'i18next';
import en from './en';
import fr from './fr';

const RESOURCES = {en: {translation: en}, fr: {translation: fr}};
const FALLBACK_LANGUAGE = 'en';

// i18next would expand {{x}} and $t(x) inside a player's text. These Unicode
// noncharacters stand in for "{" and "$" until interpolation has finished.
const BRACE_PLACEHOLDER = '\uFDD0';
const DOLLAR_PLACEHOLDER = '\uFDD1';

const maskSyntax = text =>
  text.replaceAll('{', BRACE_PLACEHOLDER).replaceAll('$', DOLLAR_PLACEHOLDER);

const unmaskSyntax = text =>
  text.replaceAll(BRACE_PLACEHOLDER, '{').replaceAll(DOLLAR_PLACEHOLDER, '$');

const getLanguage = languageTag => languageTag.split('-')[0];

/** Keeps the system's region where the language matches, because dates follow it. */
export const resolveLanguageTag = (locale, systemLanguageTags) => {
  const languages = locale === 'system' ? Object.keys(RESOURCES) : [locale];
  return (
    systemLanguageTags.find(tag => languages.includes(getLanguage(tag))) ??
    languages[0]
  );
};

export const createI18n = () => {
  const i18n = createInstance();
  i18n
    .use({type: 'postProcessor', name: 'unmask', process: unmaskSyntax})
    .init({
      resources: RESOURCES,
      lng: FALLBACK_LANGUAGE,
      fallbackLng: FALLBACK_LANGUAGE,
      initAsync: false,
      interpolation: {escape: maskSyntax},
      postProcess: 'unmask',
    });
  return i18n;
};
