import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { APP_URL, LOOPBACK_ADDRESS, PANEL_URL, PORTS } from './urls';

/** An HTTP proxy between one browser context and the server, which can hold or refuse its traffic. */
export class PhoneNetwork {
  private readonly server = createServer((client) => this.acceptConnection(client));
  private readonly sockets = new Set<Socket>();
  private heldDeliveries: (() => void)[] | null = null;
  private isRefusing = false;

  /** Returns the proxy settings. The app's own files bypass the proxy, as they are on the phone. */
  async start() {
    await once(this.server.listen(0, LOOPBACK_ADDRESS), 'listening');
    const { port } = this.server.address() as AddressInfo;
    const bypassedHosts = [APP_URL, PANEL_URL].map((url) => new URL(url).host);
    return { server: `http://${LOOPBACK_ADDRESS}:${port}`, bypass: bypassedHosts.join(',') };
  }

  stop() {
    this.disconnect();
    this.server.close();
  }

  /** Keeps connections open and forwards nothing, like a link that loses every packet. */
  hold() {
    this.heldDeliveries ??= [];
  }

  disconnect() {
    this.isRefusing = true;
    this.sockets.forEach((socket) => socket.destroy());
  }

  restore() {
    this.heldDeliveries?.forEach((deliver) => deliver());
    this.heldDeliveries = null;
    this.isRefusing = false;
  }

  private acceptConnection(client: Socket) {
    if (this.isRefusing) {
      client.destroy();
      return;
    }
    const upstream = connect(PORTS.web, LOOPBACK_ADDRESS);
    this.forwardBytes(client, upstream);
    this.forwardBytes(upstream, client);
  }

  private forwardBytes(source: Socket, target: Socket) {
    this.sockets.add(source.setNoDelay());
    source.on('data', (data: Buffer) => {
      // A WebSocket asks for a tunnel first. The server accepts other proxy requests as they are.
      if (data.toString('latin1').startsWith('CONNECT ')) {
        source.write('HTTP/1.1 200 OK\r\n\r\n');
      } else {
        this.deliverUnlessHeld(() => target.write(data));
      }
    });
    source.on('error', () => source.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      this.deliverUnlessHeld(() => target.end());
    });
  }

  private deliverUnlessHeld(deliver: () => void) {
    if (this.heldDeliveries) {
      this.heldDeliveries.push(deliver);
    } else {
      deliver();
    }
  }
}
