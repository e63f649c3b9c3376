import fs from 'node:fs';
import { join } from 'node:path';

const SERVICES_DIRECTORY = join(__dirname, '../../src/services');

/**
 * The [name, value] pairs exported by the service modules whose path matches.
 */
export function listServiceExports(pathPattern) {
  return fs
    .readdirSync(SERVICES_DIRECTORY, { recursive: true })
    .filter((path) => pathPattern.test(path))
    .flatMap((path) => Object.entries(require(join(SERVICES_DIRECTORY, path))));
}
