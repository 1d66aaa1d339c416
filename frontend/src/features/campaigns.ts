import type { Feature } from './types';

export const campaignsFeature: Feature = {};
