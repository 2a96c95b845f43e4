import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type {
  AlarmRuleUpdate,
  ChannelUpdate,
  Device,
  Event,
  EventPage,
  Invitation,
  Session,
} from '@/api';

import { JsonClient } from './http';
import { readSignInCode, SimulatedModule } from './panel';
import { SERVER_URL } from './urls';

export const DEVICE_NAME = 'Pump station';

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** A signed-in user's API client, for arranging data and for checking what the server stored. */
export class Account extends JsonClient {
  private constructor(readonly session: Session) {
    super(SERVER_URL, { Authorization: `Bearer ${session.token}` });
  }

  static async signIn(email: string) {
    const server = new JsonClient(SERVER_URL);
    await server.request('POST', '/auth/request-code', { email });
    const code = await readSignInCode(email);
    return new Account(await server.request('POST', '/auth/verify-code', { email, code }));
  }

  static async create(displayName: string, email = createEmail()) {
    const account = await Account.signIn(email);
    await account.request('PATCH', '/me', { displayName });
    return account;
  }

  async submitClaim(module: SimulatedModule, name: string) {
    const { claimCode } = await module.getState();
    await this.request('POST', '/devices/claim', { serial: module.serial, claimCode, name });
  }

  /** Claims a new module and waits until it is online. */
  async claimModule(name = DEVICE_NAME) {
    const module = await SimulatedModule.create();
    await this.submitClaim(module, name);
    await expect.poll(() => this.getDevice(module)).toMatchObject({ online: true });
    return module;
  }

  async addMember(module: SimulatedModule, role: Invitation['role'], displayName: string) {
    const member = await Account.create(displayName);
    await this.inviteMember(module, role, member.session.user.email);
    return member;
  }

  async inviteMember({ serial }: SimulatedModule, role: Invitation['role'], email: string) {
    await this.request('POST', `/devices/${serial}/members`, { email, role });
  }

  async saveChannel({ serial }: SimulatedModule, channel: Partial<ChannelUpdate>) {
    const defaults = { onText: 'ON', offText: 'OFF', critical: false, color: '#0B7285' };
    await this.request('PUT', `/devices/${serial}/channels`, [{ ...defaults, ...channel }]);
  }

  async saveAlarmRule({ serial }: SimulatedModule, rule: Partial<AlarmRuleUpdate>) {
    const defaults = { trigger: 'on', debounceSec: 0, severity: 'alarm', sound: true };
    await this.request('PUT', `/devices/${serial}/alarm-rules`, [{ ...defaults, ...rule }]);
  }

  getDevice({ serial }: SimulatedModule) {
    return this.request<Device>('GET', `/devices/${serial}`);
  }

  listDevices() {
    return this.request<Device[]>('GET', '/devices');
  }

  /** Returns the newest page. */
  async listEvents({ serial }: SimulatedModule, type: Event['type']) {
    return (await this.request<EventPage>('GET', `/devices/${serial}/events?type=${type}`)).items;
  }
}
