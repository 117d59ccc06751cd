import notice from '../../../server/internal/pages/privacy/hi.json';
import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = { ...notice, contact: 'हमसे संपर्क करें' };
