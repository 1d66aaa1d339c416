import type { Feature } from './types';

export const workflowsFeature: Feature = {};
