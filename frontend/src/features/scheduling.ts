import type { Feature } from './types';

export const schedulingFeature: Feature = {};
