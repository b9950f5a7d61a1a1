// Hosts that libraries bring into the bundle, each with why no request goes there.
const IN_A_MESSAGE = 'A link in an error or a warning.';
const OPENED_BY_USER =
  "The store's subscriptions page, opened outside the app.";

export const HOSTS_NEVER_CALLED: Record<string, string> = {
  'bit.ly': IN_A_MESSAGE,
  'docs.expo.dev': IN_A_MESSAGE,
  'github.com': IN_A_MESSAGE,
  'openiap.dev': IN_A_MESSAGE,
  'react.dev': IN_A_MESSAGE,
  'react.i18next.com': IN_A_MESSAGE,
  'reactnative.dev': IN_A_MESSAGE,
  'reactnavigation.org': IN_A_MESSAGE,
  'redux-toolkit.js.org': IN_A_MESSAGE,
  'redux.js.org': IN_A_MESSAGE,
  'apps.apple.com': OPENED_BY_USER,
  'play.google.com': OPENED_BY_USER,
  'classic-assets.eascdn.net': 'Serves assets only inside Expo Go.',
  'clients3.google.com': "netinfo's reachability check, which is switched off.",
  'kit.openiap.dev': "expo-iap's hosted verification, which is not used.",
  'www.w3.org': "SVG's namespace.",
  e: 'A base against which expo-asset parses paths.',
  localhost: 'A base against which axios parses paths.',
};
