import AsyncStorage from '@react-native-async-storage/async-storage';

import { type Language, LANGUAGES } from '../i18n/languages';
import type { LayoutDirectionService } from '../services/layoutDirection';
import { DIRECTION_RELOAD_KEY } from './storageKeys';

/**
 * Reloads the app in the direction of `language`, if it runs in the other one. Expo Go resets the
 * direction on every load, so a stored marker limits the reloads to one for each change.
 */
export async function applyLayoutDirection(
  service: LayoutDirectionService,
  language: Language,
): Promise<void> {
  const { isRightToLeft = false } = LANGUAGES[language];
  service.setRightToLeft(isRightToLeft);
  if (service.isRightToLeft === isRightToLeft) return AsyncStorage.removeItem(DIRECTION_RELOAD_KEY);
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  if ((await AsyncStorage.getItem(DIRECTION_RELOAD_KEY)) === direction) return;
  await AsyncStorage.setItem(DIRECTION_RELOAD_KEY, direction);
  await service.reloadApp();
}
