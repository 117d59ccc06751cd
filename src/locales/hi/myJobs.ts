import type { myJobs as english } from '../en/myJobs';
import type { Translation } from '../types';

export const myJobs: Translation<typeof english> = {};
