import type { Feature } from './types';

export const notificationsFeature: Feature = {};
