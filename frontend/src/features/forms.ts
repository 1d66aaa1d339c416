import type { Feature } from './types';

export const formsFeature: Feature = {};
