// Written by `npm run images`. Do not edit.
import image0 from './rendered/wall-15.png';
import image1 from './rendered/wall-20.png';
import image2 from './rendered/wall-25.png';
import image3 from './rendered/wall-30.png';
import image4 from './rendered/partition-10.png';
import image5 from './rendered/partition-12.png';
import image6 from './rendered/foundation-15.png';
import image7 from './rendered/foundation-20.png';
import image8 from './rendered/foundation-25.png';
import image9 from './rendered/foundation-30.png';
import image10 from './rendered/pillar-25.png';
import image11 from './rendered/pillar-30.png';

export const productImages: Record<string, number | string> = {
  'wall-15': image0,
  'wall-20': image1,
  'wall-25': image2,
  'wall-30': image3,
  'partition-10': image4,
  'partition-12': image5,
  'foundation-15': image6,
  'foundation-20': image7,
  'foundation-25': image8,
  'foundation-30': image9,
  'pillar-25': image10,
  'pillar-30': image11,
};
