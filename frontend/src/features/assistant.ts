import type { Feature } from './types';

export const assistantFeature: Feature = {};
