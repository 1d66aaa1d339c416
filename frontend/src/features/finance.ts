import type { Feature } from './types';

export const financeFeature: Feature = {};
