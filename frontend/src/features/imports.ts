import type { Feature } from './types';

export const importsFeature: Feature = {};
