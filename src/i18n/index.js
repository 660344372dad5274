// Hermes has no Intl.PluralRules, and without it Arabic loses four of its six plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import * as ar from './ar';
import * as en from './en';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { ar: { translation: ar }, en: { translation: en } },
  interpolation: { escapeValue: false },
});

export default i18n;
