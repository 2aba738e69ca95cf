import {createRequiredContext} from '../lib/createRequiredContext';
import type {Services} from '../services/types';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
