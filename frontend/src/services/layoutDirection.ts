import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export interface LayoutDirectionService {
  /** The direction of the running app, which is fixed until it reloads. */
  isRightToLeft: boolean;
  /** Stores the direction for the next load. */
  setRightToLeft(isRightToLeft: boolean): void;
  reloadApp(): Promise<void>;
}

/**
 * expo-localization's `supportsRTL` and `forcesRTL` must stay unset in the app's configuration:
 * either one makes its native module overwrite these flags on every load.
 */
export const deviceLayoutDirection: LayoutDirectionService = {
  isRightToLeft: I18nManager.isRTL,
  setRightToLeft(isRightToLeft) {
    // While allowRTL is true, a right-to-left system language overrides forceRTL(false).
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
  reloadApp: () => reloadAppAsync('The layout direction changed'),
};
