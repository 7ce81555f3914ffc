import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { expect } from 'vitest';
import { test as base } from '../sandbox/fixtures.ts';

const schemaFile = path.resolve(import.meta.dirname, '../../../shared/data/heroku-schema.json');

/** Turns the hyper-schema's `strictProperties` (all of these, and no others) into plain JSON Schema. */
function toJsonSchema(_key, node) {
  if (!node?.strictProperties) return node;
  return { ...node, required: Object.keys(node.properties ?? {}), additionalProperties: false };
}

function loadSchema() {
  const { definitions } = JSON.parse(readFileSync(schemaFile, 'utf8'), toJsonSchema);
  const ajv = addFormats(new Ajv({ strict: false, validateSchema: false, allErrors: true }));
  ajv.addSchema({ definitions }, 'heroku');
  const links = Object.values(definitions).flatMap((resource) => resource.links ?? []);

  return {
    faultsIn(resource, value) {
      const validate = ajv.getSchema(`heroku#/definitions/${resource}`);
      return validate(value) ? [] : validate.errors;
    },
    hasEndpoint: (method, requestPath) =>
      links.some(
        (link) =>
          link.method === method &&
          new RegExp(`^${link.href.replace(/\{.*?\}/g, '[^/]+')}$`).test(requestPath),
      ),
  };
}

export const schema = existsSync(schemaFile) && loadSchema();

export const test = base.extend({
  /** Makes a call that the schema must list, and checks each row of its answer against a resource. */
  async conforms({ call, skip }, use) {
    if (!schema) {
      const reason = `Skipped: Heroku's schema (schema.json of heroku/platform-api) is not at ${schemaFile}`;
      console.warn(reason);
      skip(reason);
    }
    await use(async (resource, request, options) => {
      expect(schema.hasEndpoint(...request.split(' ')), `the schema lists ${request}`).toBe(true);
      const { status, body } = await call(request, options);
      const rows = [body].flat();
      expect(status, request).toBeLessThan(300);
      expect(rows, request).not.toHaveLength(0);
      expect(
        rows.flatMap((row) => schema.faultsIn(resource, row)),
        request,
      ).toEqual([]);
      return body;
    });
  },
});
