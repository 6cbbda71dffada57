import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
} from '@asteasolutions/zod-to-openapi';
import { routes } from './routes.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

function generateDocument(): string {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', {
    type: 'http',
    scheme: 'bearer',
  });
  routes.forEach(route => registry.registerPath(route));
  const document = new OpenApiGeneratorV31(
    registry.definitions,
  ).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Bellhour API', version: '1.0.0' },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });

if (!values.check) {
  writeFileSync(OUTPUT_FILE, generateDocument());
} else if (readFileSync(OUTPUT_FILE, 'utf8') !== generateDocument()) {
  console.error(
    'server/openapi.json is stale. Run `npm run openapi --prefix server`.',
  );
  process.exitCode = 1;
}
