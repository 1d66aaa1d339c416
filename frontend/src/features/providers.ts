import type { Feature } from './types';

export const providersFeature: Feature = {};
