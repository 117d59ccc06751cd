import type { jobs as english } from '../en/jobs';
import type { Translation } from '../types';

export const jobs: Translation<typeof english> = {};
