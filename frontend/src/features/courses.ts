import type { Feature } from './types';

export const coursesFeature: Feature = {};
