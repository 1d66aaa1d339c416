import type { Feature } from './types';

export const portalFeature: Feature = {};
