/** Writes src/api/generated/ from the server's OpenAPI file. */
import { readFile, writeFile } from 'node:fs/promises';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

const OPENAPI_FILE = './server/openapi.json';
const OUTPUT_DIRECTORY = './src/api/generated';

/** The offline cache validates its rows against these JSON Schema definitions. */
async function writeSchemaDefinitions(): Promise<void> {
  const source = await readFile(OPENAPI_FILE, 'utf8');
  const { components } = JSON.parse(source.replaceAll('#/components/schemas/', '#/$defs/'));
  const json = JSON.stringify(components.schemas, null, 2);
  await writeFile(`${OUTPUT_DIRECTORY}/schemas.json`, `${json}\n`);
}

async function main(): Promise<void> {
  await generateEndpoints({
    schemaFile: OPENAPI_FILE,
    apiFile: './src/api/base-api.ts',
    apiImport: 'baseApi',
    outputFile: `${OUTPUT_DIRECTORY}/endpoints.ts`,
    exportName: 'generatedApi',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    encodePathParams: true,
  });
  await writeSchemaDefinitions();
}

void main();
