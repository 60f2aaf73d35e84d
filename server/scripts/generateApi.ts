// Writes openapi.json from the zod schemas, and the app's API types from openapi.json.
// With --check it writes nothing, and fails if either file is stale.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import generateTypes, { astToString } from 'openapi-typescript';

import { createOpenApiDocument } from '../src/openApiDocument.js';

const TYPES_HEADER = '// Generated from server/openapi.json by `npm run generate:api`.\n\n';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const documentText = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;
const contentByPath = {
  '../openapi.json': documentText,
  '../../src/adapters/api.generated.ts':
    TYPES_HEADER + astToString(await generateTypes(documentText)),
};

for (const [relativePath, content] of Object.entries(contentByPath)) {
  const filePath = fileURLToPath(new URL(relativePath, import.meta.url));
  if (!options.check) {
    writeFileSync(filePath, content);
  } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
    console.error(`${filePath} is stale; run npm run generate:api`);
    process.exitCode = 1;
  }
}
