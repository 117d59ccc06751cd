// The server's /privacy page shows the same file.
import notice from '../../../server/internal/pages/privacy/en.json';

export const privacy = { ...notice, contact: 'Contact us' };
