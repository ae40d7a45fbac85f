/** JSON from `npm run generate:licenses`. Metro would bundle a .json file, but ships .yaml as an asset. */
export const LICENSES_SOURCE: number = require('@assets/licenses.yaml');
