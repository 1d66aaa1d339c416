/** An in-memory server for Jest: the API's generic resource routes, without business rules. */
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { resources } from '../../frontend/src/features/registry';
import type { ErrorBody, Membership, User } from '../../frontend/src/services/generated/api';
import { type BaseRecord, createMatcher, type Values } from '../../frontend/src/store/resource';

export interface Reply {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

export interface ServerRequest {
  method: string;
  url: string;
  params: Values;
  body: Values;
  idempotencyKey?: string;
}

/** `unreachable` drops the request, and `lost` drops the response after the write has run. */
export type Fault = Reply | 'unreachable' | 'lost';

export function createErrorReply(status: number, code: string, extra?: Partial<ErrorBody>): Reply {
  return { status, data: { code, message: code, fields: {}, ...extra } };
}

export class MemoryServer {
  isReachable = true;
  readonly requests: ServerRequest[] = [];
  /** Each write takes the next fault, if there is one. */
  readonly writeFaults: Fault[] = [];
  /** The fault of every GET to a path. */
  readonly readFaults = new Map<string, Fault>();
  /** Fixed responses to GET, by path. */
  readonly documents = new Map<string, unknown>();
  private readonly records = new Map<string, BaseRecord & Values>();
  private readonly deletedKeys = new Set<string>();
  private readonly repliesByKey = new Map<string, Reply>();

  constructor(
    readonly user: User,
    memberships: Membership[],
  ) {
    this.documents.set('/me', user);
    this.documents.set('/me/memberships', { results: memberships, nextCursor: null });
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request = this.parseRequest(config);
    const fault = this.takeFault(request);
    const networkError = new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (fault === 'unreachable') throw networkError;
    this.requests.push(request);
    const reply = fault && fault !== 'lost' ? fault : this.replyOnce(request);
    if (fault === 'lost') throw networkError;
    const response = { data: undefined, headers: {}, ...reply, statusText: '', config };
    if (reply.status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  };

  listRecords(name: string): (BaseRecord & Values)[] {
    return [...this.records]
      .filter(([key]) => key.startsWith(`${name}/`) && !this.deletedKeys.has(key))
      .map(([, record]) => record);
  }

  /** Creates or changes a record, as another user would. */
  saveRecord(name: string, values: Values & { id: string }): BaseRecord & Values {
    const key = `${name}/${values.id}`;
    const resource = resources.find((each) => each.name === name);
    const now = new Date().toISOString();
    const base = this.records.get(key) ?? { ...resource?.defaults, orgId: '', createdAt: now };
    const edited = { ...base, ...values, updatedAt: now };
    const record = { ...edited, ...resource?.deriveValues?.(edited) } as BaseRecord & Values;
    this.records.set(key, record);
    return record;
  }

  private takeFault({ method, url }: ServerRequest): Fault | undefined {
    if (!this.isReachable) return 'unreachable';
    return method === 'GET' ? this.readFaults.get(url) : this.writeFaults.shift();
  }

  private parseRequest(config: InternalAxiosRequestConfig): ServerRequest {
    return {
      method: String(config.method).toUpperCase(),
      url: String(config.url),
      params: config.params ?? {},
      body: JSON.parse(config.data ?? '{}'),
      idempotencyKey: config.headers['Idempotency-Key'],
    };
  }

  private replyOnce(request: ServerRequest): Reply {
    const key = request.idempotencyKey;
    const reply = this.repliesByKey.get(key ?? '') ?? this.routeRequest(request);
    if (key && reply.status < 400) this.repliesByKey.set(key, reply);
    return reply;
  }

  private routeRequest({ method, url, params, body }: ServerRequest): Reply {
    if (url === '/me' && method === 'PATCH') Object.assign(this.user, body);
    if (this.documents.has(url))
      return { status: 200, data: { ...(this.documents.get(url) as object) } };
    if (url.startsWith('/auth/'))
      return { status: 200, data: { token: 'token', user: { ...this.user } } };
    const [, name = '', id, action] = url.split('/');
    const resource = resources.find((each) => each.name === name);
    if (resource && !id && method === 'GET') {
      const results = this.listRecords(name).filter(createMatcher(resource, params));
      return { status: 200, data: { results, nextCursor: null } };
    }
    if (resource && !id)
      return { status: 201, data: this.saveRecord(name, { ...body, id: String(body.id) }) };

    const key = `${name}/${id}`;
    if (action === 'restore') this.deletedKeys.delete(key);
    const record = this.deletedKeys.has(key) ? undefined : this.records.get(key);
    if (!record || (action && action !== 'restore')) return createErrorReply(404, 'not_found');
    if (method === 'DELETE') this.deletedKeys.add(key);
    if (method !== 'PATCH') return { status: 200, data: record };
    const { baseValues: _baseValues, ...values } = body;
    return { status: 200, data: this.saveRecord(name, { ...values, id: record.id }) };
  }
}
