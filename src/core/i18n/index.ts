import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import { createInstance } from 'i18next';
import moment from 'moment-timezone';
import 'moment/locale/es';
import 'moment/locale/pt-br';
import 'moment/locale/tr';

import { en } from './locales/en';
import { es } from './locales/es';
import { pt } from './locales/pt';
import { tr } from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The type makes a key that is missing from a translation a compile error. */
export const resources: Record<'en' | 'es' | 'pt' | 'tr', typeof en> = { en, es, pt, tr };

export const i18n = createInstance();

i18n.on('languageChanged', language => moment.locale(language === 'pt' ? 'pt-br' : language));

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources,
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
