import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';
import { useSession } from '../contexts/SessionContext';
import { USED_LINK_KEY } from '../store/storageKeys';
import { isInsecureServerUrl } from '../utils/links';

/** Signs in when the app is opened with `sign-in?token=…&server=…`. */
export function useSignInLink(): void {
  const { t } = useTranslation();
  const session = useSession();
  const { confirm, showError, showMessage } = useFeedback();

  const handleUrl = useEffectEvent(async (url: string | null) => {
    if (!url || !/\/sign-in\?/.test(url)) return;
    const { token, server } = Linking.parse(url).queryParams ?? {};
    const state = session.getState();
    const serverUrl = typeof server === 'string' ? server : state.serverUrl;
    if (typeof token !== 'string') return;
    // A reload repeats the launch link, and so does Android when it restores the app from Recents.
    if (state.token && token === (await AsyncStorage.getItem(USED_LINK_KEY))) return;
    if (isInsecureServerUrl(serverUrl)) return showMessage(t('auth.insecureServer'));
    // Anyone can send a link, so one that would change the server or the account asks first.
    const isExpected = !state.token && serverUrl === state.serverUrl;
    const question = {
      title: t('auth.linkTitle'),
      message: t('auth.linkMessage', { server: serverUrl }),
      confirmLabel: t('auth.signIn'),
    };
    if (isExpected || (await confirm(question))) {
      await session
        .signIn(serverUrl, { token })
        .then(() => AsyncStorage.setItem(USED_LINK_KEY, token))
        .catch(showError);
    }
  });

  useEffect(() => {
    void Linking.getInitialURL().then((url) => handleUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => void handleUrl(url));
    return () => subscription.remove();
  }, []);
}
