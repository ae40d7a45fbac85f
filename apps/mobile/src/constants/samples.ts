import type { ImageRequireSource } from 'react-native';

import blackHoles from '@assets/samples/black-holes.json';
import photosynthesis from '@assets/samples/photosynthesis.json';
import supplyAndDemand from '@assets/samples/supply-and-demand.json';

/** A lesson that ships with the app. `npm run generate:samples` writes its files. */
export interface Sample {
  name: string;
  lessonId: string;
  title: string;
  themeId: string;
  panelCount: number;
  minuteCount: number;
  coverSource: ImageRequireSource;
  /** A .panelwise file. Its extension is .zip, which Metro ships as an asset. */
  archiveSource: number;
}

// Metro resolves only literal require() paths.
export const SAMPLES: [Sample, Sample, Sample] = [
  {
    ...blackHoles,
    coverSource: require('@assets/samples/black-holes.webp'),
    archiveSource: require('@assets/samples/black-holes.zip'),
  },
  {
    ...photosynthesis,
    coverSource: require('@assets/samples/photosynthesis.webp'),
    archiveSource: require('@assets/samples/photosynthesis.zip'),
  },
  {
    ...supplyAndDemand,
    coverSource: require('@assets/samples/supply-and-demand.webp'),
    archiveSource: require('@assets/samples/supply-and-demand.zip'),
  },
];
