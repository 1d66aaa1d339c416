import AsyncStorage from '@react-native-async-storage/async-storage';
import { I18nManager } from 'react-native';

import { createEnvironment } from '../../../testing/environment';
import { deviceLayoutDirection } from '../../services/layoutDirection';
import { loadSession } from '../session';
import { SESSION_KEY } from '../storageKeys';

async function createSession() {
  const { services } = await createEnvironment({ isSignedIn: false });
  return { services, direction: services.layoutDirection, session: await loadSession(services) };
}

test('a language of the same direction does not reload the app', async () => {
  const { direction, session } = await createSession();
  await session.setLanguage('es');
  expect(direction.reloadApp).not.toHaveBeenCalled();
});

test('Arabic is stored before the app reloads', async () => {
  const { direction, session } = await createSession();
  let storedLanguage;
  direction.reloadApp.mockImplementation(async () => {
    storedLanguage = JSON.parse(await AsyncStorage.getItem(SESSION_KEY)).language;
  });
  await session.setLanguage('ar');
  expect(storedLanguage).toBe('ar');
  expect(direction.setRightToLeft).toHaveBeenLastCalledWith(true);
});

test('a reload that does not change the direction is not repeated', async () => {
  const { services, direction, session } = await createSession();
  await session.setLanguage('ar');
  await loadSession(services);
  expect(direction.reloadApp).toHaveBeenCalledTimes(1);
});

test('each later change of direction reloads again', async () => {
  const { direction, session } = await createSession();
  for (const language of ['ar', 'en', 'ar'] as const) {
    await session.setLanguage(language);
    direction.isRightToLeft = language === 'ar';
  }
  expect(direction.reloadApp).toHaveBeenCalledTimes(3);
});

test('an English session that launches right-to-left reloads left-to-right', async () => {
  const { services } = await createEnvironment();
  services.layoutDirection.isRightToLeft = true;
  await loadSession(services);
  expect(services.layoutDirection.setRightToLeft).toHaveBeenCalledWith(false);
  expect(services.layoutDirection.reloadApp).toHaveBeenCalledTimes(1);
});

test('left-to-right overrides a right-to-left system language', () => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  deviceLayoutDirection.setRightToLeft(false);
  expect(allowRTL).toHaveBeenCalledWith(false);
});
