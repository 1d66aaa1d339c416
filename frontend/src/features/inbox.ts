import type { Feature } from './types';

export const inboxFeature: Feature = {};
