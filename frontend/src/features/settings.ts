import type { Feature } from './types';

export const settingsFeature: Feature = {};
