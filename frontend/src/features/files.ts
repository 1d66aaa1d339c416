import type { Feature } from './types';

export const filesFeature: Feature = {};
