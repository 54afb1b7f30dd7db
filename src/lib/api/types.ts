import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The routes that accept method `M`. */
export type RouteOf<M extends Method> = {
  [R in keyof paths]: paths[R][M] extends { responses: unknown } ? R : never;
}[keyof paths];

type Parameter<
  R extends keyof paths,
  M extends Method,
  Location extends 'path' | 'query',
> = paths[R][M] extends { parameters: { [L in Location]?: infer Value } }
  ? NonNullable<Value>
  : never;

type TextMediaType = 'application/json' | 'multipart/form-data' | 'text/csv';

type ContentOf<Message> = Message extends { content: infer Content }
  ? keyof Content extends TextMediaType
    ? Content[keyof Content]
    : ArrayBuffer
  : undefined;

export type PathOf<R extends keyof paths, M extends Method> = Parameter<R, M, 'path'>;

export type QueryOf<R extends keyof paths, M extends Method> = Parameter<R, M, 'query'>;

export type BodyOf<R extends keyof paths, M extends Method> = paths[R][M] extends {
  requestBody?: infer Body;
}
  ? ContentOf<NonNullable<Body>>
  : never;

export type ResponseOf<R extends keyof paths, M extends Method> = paths[R][M] extends {
  responses: infer Responses;
}
  ? ContentOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}
