import licenses from '@assets/licenses.json';

export interface License {
  /** The package's name. */
  name: string;
  /** An SPDX expression. */
  identifier: string;
  text: string;
}

/** Written by `npm run generate:licenses`. */
export const LICENSES: License[] = licenses;
