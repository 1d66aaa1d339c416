import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import type { DeviceContact } from '../../services/addressBook';
import { type ApiError, toApiError } from '../../services/apiError';
import { getDeviceContactName } from './vcard';

interface DeviceContacts {
  contacts?: DeviceContact[];
  isDenied?: boolean;
  error?: ApiError;
}

/** Asks for permission and reads the address book, and again on return from system settings. */
export function useDeviceContacts(): DeviceContacts & { refresh(): Promise<void> } {
  const { addressBook } = useServices();
  const [state, setState] = useState<DeviceContacts>({});

  const loadContacts = useCallback(
    (permission: Promise<boolean>) =>
      permission
        .then(async (isGranted) =>
          isGranted
            ? { contacts: (await addressBook.listContacts()).filter(getDeviceContactName) }
            : { isDenied: true },
        )
        .catch((error: unknown) => ({ error: toApiError(error) }))
        .then(setState),
    [addressBook],
  );

  useEffect(() => {
    void loadContacts(addressBook.requestPermission());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void loadContacts(addressBook.hasPermission());
    });
    return () => subscription.remove();
  }, [addressBook, loadContacts]);

  return { ...state, refresh: () => loadContacts(addressBook.requestPermission()) };
}
