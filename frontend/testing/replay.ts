import AsyncStorage from '@react-native-async-storage/async-storage';

import { getQueueKey, getWorkspacePrefix } from '../src/store/storageKeys';
import { SERVER_URL } from './environment';

/** Stores `editCount` unsent updates, which go round `contacts` and set the job title. */
export async function storeQueuedEdits(contacts, editCount) {
  const prefix = getWorkspacePrefix(SERVER_URL, 'user-1', 'org-1');
  const entries = Array.from({ length: editCount }, (_, index) => {
    const edit = {
      sequence: index + 1,
      idempotencyKey: `key-${index}`,
      resourceName: 'contacts',
      action: 'update',
      record: contacts[index % contacts.length],
      body: { jobTitle: `Title ${index}` },
      baseValues: {},
      preview: {},
    };
    return [getQueueKey(prefix, edit.sequence), JSON.stringify(edit)];
  });
  await AsyncStorage.multiSet(entries);
}

/** Delays each request by `latencyMs`, and announces each write on the socket as the server does. */
export function simulateNetwork({ services, sockets }, latencyMs) {
  const sendRequest = services.httpAdapter;
  services.httpAdapter = async (config) => {
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    const response = await sendRequest(config);
    if (config.headers['Idempotency-Key']) {
      sockets.at(-1).emitEvent({ type: 'record.changed', resource: config.url.split('/')[1] });
    }
    return response;
  };
}
