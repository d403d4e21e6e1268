import {writeFileSync} from 'node:fs';

import {createOpenApiDocument} from '../src/http/openapi';
import {resolveServerPath} from '../src/paths';
import {routes} from '../src/routes';

writeFileSync(
  resolveServerPath('openapi.json'),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
