import type { en } from './en';
import type { RomanianOf } from './translation';

export const ro: RomanianOf<typeof en> = {
  role: { tagline: 'De la pereți la bolțari, paleți și ofertă.' },
};
