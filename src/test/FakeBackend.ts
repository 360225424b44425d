import { InMemorySyncServer } from '../../dev/InMemorySyncServer';
import type { Transport } from '../adapters/network';
import { SYNCED_TABLE_NAMES, type SyncedRow, type SyncedTableName } from '../db/tables';
import type { Role } from '../domain/membership';
import { buildMember, MEMBER_ID } from './factories';

export type RowsByTable = { [Name in SyncedTableName]?: SyncedRow<Name>[] };

export interface FakeBackendOptions {
  /** The role of the member `MEMBER_ID`; by default, leader. */
  role?: Role;
  rows?: RowsByTable;
}

export const FAKE_TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };

/** The in-memory sync server with one church, and fixed responses for the other endpoints. */
export class FakeBackend extends InMemorySyncServer {
  /** The requests that a fixed response has answered. */
  readonly requests: { route: string; body: unknown }[] = [];
  private readonly responses = new Map<string, { status: number; body?: object }>();

  readonly transport: Transport = {
    fetch: request => this.handleRequest(request),
    openSocket: () => ({ send() {}, close() {} }),
  };

  constructor({ role = 'leader', rows = {} }: FakeBackendOptions = {}) {
    super();
    const church = { id: crypto.randomUUID(), name: 'Riverside Church' };
    const member = buildMember({
      id: MEMBER_ID,
      role,
      displayName: 'Ruth Okafor',
      email: 'ruth@example.com',
    });
    this.writeRows('churches', [church]);
    this.writeRows('members', [member]);
    for (const tableName of SYNCED_TABLE_NAMES) this.writeRows(tableName, rows[tableName] ?? []);
    this.setResponse('POST /auth/sign-in', 200, FAKE_TOKENS);
    this.setResponse('GET /me', 200, { member, church, role });
  }

  /** Fixes the response of `route`, a method and a path such as `GET /me`. */
  setResponse(route: string, status: number, body?: object): void {
    this.responses.set(route, { status, body });
  }

  override async handleRequest(request: Request): Promise<Response> {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const response = this.responses.get(route);
    if (!response)
      return (
        (await super.handleRequest(request)) ??
        Response.json({ code: 'not_found' }, { status: 404 })
      );
    this.requests.push({ route, body: JSON.parse((await request.text()) || 'null') });
    return new Response(JSON.stringify(response.body), { status: response.status });
  }
}
