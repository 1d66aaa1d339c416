import type { Feature } from './types';

export const sitesFeature: Feature = {};
