import { z } from "zod";
import { refusalBody } from "@/shared/contracts/fields";
import { apiBasePath, type Contract } from "@/shared/contracts/route";

type JsonSchema = z.core.JSONSchema.BaseSchema;

function jsonSchema(schema: z.ZodType, io: "input" | "output"): JsonSchema {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: "any" }), $schema: undefined };
}

function parameters({ path, query }: Contract): object[] {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: "path",
    required: true,
    schema: { type: "string", format: "uuid" },
  }));
  const { properties = {}, required = [] } = query ? jsonSchema(query, "input") : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: "query",
    required: required.includes(name),
    schema,
  }));
  return [...inPath, ...inQuery];
}

function requestBody({ body, upload }: Contract): object | undefined {
  const schema = body && jsonSchema(body, "input");
  if (!upload) return schema && { content: { "application/json": { schema } } };
  const files = { type: "array", maxItems: upload.maxFiles, items: { type: "string", format: "binary" } };
  const properties = { ...schema?.properties, [upload.field]: files };
  return { content: { "multipart/form-data": { schema: { ...schema, type: "object", properties } } } };
}

function success({ output }: Contract): object {
  if (!output) return { 204: { description: "Done" } };
  if (output === "file") return { 200: { description: "A file" } };
  return { 200: { description: "Done", content: { "application/json": { schema: jsonSchema(output, "output") } } } };
}

export function describeApi(contracts: Contract[]): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const contract of contracts) {
    (paths[contract.path.replace(/:(\w+)/g, "{$1}")] ??= {})[contract.method] = {
      summary: contract.summary,
      description: `For: ${[contract.role].flat().join(", ")}`,
      security: contract.role === "anyone" ? [] : [{ accessToken: [] }],
      parameters: parameters(contract),
      requestBody: requestBody(contract),
      responses: { ...success(contract), default: { $ref: "#/components/responses/Refusal" } },
    };
  }
  const refusal = { "application/json": { schema: jsonSchema(refusalBody, "output") } };
  return {
    openapi: "3.1.0",
    info: { title: "Plantonista", version: "1" },
    servers: [{ url: apiBasePath }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: "http", scheme: "bearer" } },
      responses: { Refusal: { description: "A refusal, worded by Accept-Language", content: refusal } },
    },
  };
}
