import type {PathsWithMethod} from 'openapi-typescript-helpers';
import type {components, paths} from './schema';

export type Schemas = components['schemas'];
export type ErrorCode = Schemas['ErrorBody']['code'];
export type ServerEvents = Schemas['ServerEvents'];
export type ClientEvents = Schemas['ClientEvents'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type Path<M extends Method> = PathsWithMethod<paths, M>;

type Operation<M extends Method, P extends Path<M>> = paths[P][M];
type Json<Body> = {content: {'application/json': Body}};

export type RequestBody<M extends Method, P extends Path<M>> =
  Operation<M, P> extends {requestBody?: Json<infer Body>} ? Body : FormData;

export type ResponseBody<M extends Method, P extends Path<M>> =
  Operation<M, P> extends {responses: {200: Json<infer Body>}}
    ? Body
    : Operation<M, P> extends {responses: {200: unknown}}
      ? Blob
      : void;

export type RouteParameters<M extends Method, P extends Path<M>> =
  Operation<M, P> extends {parameters: infer Parameters} ? Parameters : never;
