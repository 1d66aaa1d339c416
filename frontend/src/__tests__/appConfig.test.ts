import { expo } from '../../app.json';
import { LANGUAGES } from '../i18n/languages';

const getPluginOptions = (name) => expo.plugins.find((plugin) => plugin[0] === name)[1];
const loadPermissionTexts = (locale) => jest.requireActual(`../../${expo.locales[locale]}`).ios;

it('declares every language to the system', () => {
  const { supportedLocales } = getPluginOptions('expo-localization');
  expect(supportedLocales.map((locale) => locale.toLowerCase())).toEqual(Object.keys(LANGUAGES));
});

it.each(getPluginOptions('expo-localization').supportedLocales)(
  'has each permission text in %s',
  (locale) => {
    expect(Object.keys(loadPermissionTexts(locale))).toEqual(
      Object.keys(loadPermissionTexts('en')),
    );
  },
);

it('leaves the layout direction to the app', () => {
  const options = { ...expo.extra, ...getPluginOptions('expo-localization') };
  expect([options.supportsRTL, options.forcesRTL]).toEqual([undefined, undefined]);
});
