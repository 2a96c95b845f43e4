import { expect } from '@playwright/test';

import { JsonClient } from './http';
import { PANEL_URL } from './urls';

interface Mail {
  subject: string;
  body: string;
  signInCode: string | null;
}

interface Push {
  title: string;
  message: string;
  body: { serial: string | null; sound: boolean };
  notification: { tokens: string[] };
  receivedAt: string;
}

interface Faults {
  commandBehavior?: 'execute' | 'holdAck' | 'ignore' | 'fail';
  linkState?: 'up' | 'down' | 'silent';
  canJoinNetwork?: boolean;
}

export const panel = new JsonClient(`${PANEL_URL}/api`);

export function listMail(recipient: string) {
  return panel.request<Mail[]>('GET', `/mail?${new URLSearchParams({ recipient })}`);
}

/** The server answers a code request only after it has sent the mail, so there is nothing to wait for. */
export async function readSignInCode(email: string) {
  const code = (await listMail(email)).find((mail) => mail.signInCode)?.signInCode;
  if (!code) {
    throw new Error(`No sign-in code was sent to ${email}`);
  }
  return code;
}

export class SimulatedModule {
  constructor(readonly serial: string) {}

  /** Provisions an unclaimed module and connects it to the gateway. */
  static async create() {
    const { serial } = await panel.request<{ serial: string }>('POST', '/modules');
    return new SimulatedModule(serial);
  }

  getState() {
    return panel.request<{
      claimCode: string;
      outputs: number;
      ssid: string | null;
      isSynced: boolean;
    }>('GET', `/modules/${this.serial}`);
  }

  /** Resolves when the module has changed its input. */
  async requestInputChange(index: number, value: boolean) {
    await panel.request('PUT', `/modules/${this.serial}/channel`, { kind: 'in', index, value });
  }

  /** Resolves when the gateway has stored the change. */
  async setInput(index: number, value: boolean) {
    await this.requestInputChange(index, value);
    await expect.poll(() => this.getState(), { intervals: [20] }).toMatchObject({ isSynced: true });
  }

  /** Resolves at once. The module times the pulse, so a slow test cannot lengthen it. */
  async pulseInput(index: number, durationSec: number) {
    await panel.request('POST', `/modules/${this.serial}/pulse`, { index, durationSec });
  }

  /** Adds alternating ON and OFF events to History at the given ISO times. */
  async createInputEvents(index: number, times: string[]) {
    await panel.request('POST', `/modules/${this.serial}/input-events`, { index, times });
  }

  async setFaults(faults: Faults) {
    await panel.request('PATCH', `/modules/${this.serial}`, faults);
  }

  /** Lists the pushes about this module that reached the push server, for any recipient. */
  async listPushes() {
    const { pushes } = await panel.request<{ pushes: Push[] }>('GET', '/pushes?after=0');
    return pushes.filter((push) => push.body.serial === this.serial);
  }
}
