/** The layout of AsyncStorage. It is a stored format: later releases must read it. */
const ROOT = 'onefold:1:';

export const SESSION_KEY = `${ROOT}session`;
export const USED_LINK_KEY = `${ROOT}usedSignInLink`;
export const DIRECTION_RELOAD_KEY = `${ROOT}directionReload`;

export function getUserPrefix(serverUrl: string, userId: string): string {
  return `${ROOT}${encodeURIComponent(serverUrl)}:${userId}:`;
}

export function getWorkspacePrefix(serverUrl: string, userId: string, orgId: string): string {
  return `${getUserPrefix(serverUrl, userId)}${orgId}:`;
}

export const getQueueKey = (prefix: string, sequence: number) => `${prefix}queue:${sequence}`;
export const getCacheKey = (prefix: string, index: number) => `${prefix}cache:${index}`;
export const getRecordingKey = (prefix: string, id: string) => `${prefix}recording:${id}`;
export const isRecordingKey = (key: string) => /:recording:[\w-]+$/.test(key);
export const isQueueKey = (key: string) => /:queue:\d+$/.test(key);
export const isCacheKey = (key: string) => /:cache:\d+$/.test(key);
