// Hermes lacks Intl.PluralRules, without which i18next picks wrong plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { alerts } from './ar/alerts';
import { chart } from './ar/chart';
import { common } from './ar/common';
import { gold } from './ar/gold';
import { prices } from './ar/prices';
import { rates } from './ar/rates';
import { settings } from './ar/settings';
import { subscription } from './ar/subscription';

const translation = {
  alerts,
  chart,
  common,
  gold,
  prices,
  rates,
  settings,
  subscription,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'ar',
  resources: { ar: { translation } },
  initAsync: false,
  // React and the notification tray both show strings as plain text.
  interpolation: { escapeValue: false },
});

/** The app has one language, so this serves inside and outside React alike. */
export const t = i18n.t;
