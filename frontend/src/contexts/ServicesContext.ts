import type { Services } from '../services/types';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('services');
