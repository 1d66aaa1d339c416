import type { Feature } from './types';

export const commandsFeature: Feature = {};
