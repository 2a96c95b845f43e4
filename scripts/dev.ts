/** Starts the server's development entry and then Expo. When either ends, the other is stopped. */
import { spawn, spawnSync, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

const LOOPBACK_ADDRESS = '127.0.0.1';
const POLL_INTERVAL_MS = 200;
const MAX_PORT = 65535;

const children: ChildProcess[] = [];
let isStopping = false;

function exitWithAdvice(advice: string): never {
  console.error(advice);
  process.exit(1);
}

function readLanAddress(): string | undefined {
  const lanAddress = process.env.DEV_LAN_ADDRESS?.trim() || undefined;
  const ownAddresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === 'IPv4' && !entry.internal)
    .map((entry) => entry.address);
  if (lanAddress && !ownAddresses.includes(lanAddress)) {
    exitWithAdvice(
      `DEV_LAN_ADDRESS must be a LAN address of this computer (${ownAddresses.join(', ') || 'it has none'}), got ${lanAddress}.`,
    );
  }
  return lanAddress;
}

async function parseFreePort(variableName: string, value: string): Promise<number> {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    exitWithAdvice(`${variableName} must be 1-${MAX_PORT}, got ${value}.`);
  }
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening').catch(() =>
    exitWithAdvice(`Port ${port} is not available. Stop what uses it, or set ${variableName}.`),
  );
  await once(server.close(), 'close');
  return port;
}

function startChild(command: string, args: string[], options: SpawnOptions): void {
  const child = spawn(command, args, options);
  child.on('exit', (exitCode) => {
    if (!isStopping) {
      process.exitCode = exitCode ?? 1;
      stopChildren();
    }
  });
  children.push(child);
}

function stopChildren(): void {
  isStopping = true;
  children.forEach((child) => child.kill());
}

/** Resolves to false if the children were stopped before `url` answered. */
async function waitForUrl(url: string): Promise<boolean> {
  while (!isStopping && !(await fetch(url, { method: 'HEAD' }).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
  return !isStopping;
}

async function main(): Promise<void> {
  if (spawnSync('poetry', ['--version']).error) {
    exitWithAdvice('Poetry is missing. Run: pipx install poetry && poetry -C server install');
  }
  const lanAddress = readLanAddress();
  const webPort = await parseFreePort('PORT', process.env.PORT || '8000');
  const gatewayPort = await parseFreePort('GATEWAY_PORT', process.env.GATEWAY_PORT || '7016');
  const panelPort = await parseFreePort('DEV_PANEL_PORT', process.env.DEV_PANEL_PORT || '8025');
  const appPort = await parseFreePort('DEV_APP_PORT', process.env.DEV_APP_PORT || '8081');
  const serverUrl = `http://${lanAddress ?? LOOPBACK_ADDRESS}:${webPort}`;
  const panelUrl = `http://${lanAddress ?? LOOPBACK_ADDRESS}:${panelPort}`;
  const appUrl = `http://localhost:${appPort}`;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, stopChildren);
  }

  const serverOptions = [
    `--web-port=${webPort}`,
    `--gateway-port=${gatewayPort}`,
    `--panel-port=${panelPort}`,
    `--app-port=${appPort}`,
    ...(lanAddress ? [`--lan-address=${lanAddress}`] : []),
  ];
  startChild(
    'poetry',
    ['--quiet', '-C', 'server', 'run', 'python', '-m', 'dev', ...serverOptions],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  if (!(await waitForUrl(panelUrl))) {
    return;
  }

  const expoOptions = ['--port', String(appPort), lanAddress ? '--lan' : '--localhost'];
  startChild('expo', ['start', 'dev', ...expoOptions, ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      EXPO_PUBLIC_DEV_PANEL_URL: panelUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      // Without these, Expo calls its hosted API and announces itself on the LAN.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_BONJOUR: '0',
      // Headless, Expo downloads no debugger, but it also shows no QR code and reads no keys.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    },
  });
  if (await waitForUrl(`${appUrl}/status`)) {
    console.log(`
  App     ${appUrl}
  Panel   ${panelUrl}

  Sign in as owner@example.com. The panel shows the code. Ctrl-C stops everything.
`);
  }
}

void main();
