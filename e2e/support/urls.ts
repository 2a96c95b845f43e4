const BASE_PORT = Number(process.env.E2E_BASE_PORT || 18_000);

export const PORTS = {
  web: BASE_PORT,
  gateway: BASE_PORT + 1,
  panel: BASE_PORT + 2,
  app: BASE_PORT + 3,
};

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const SERVER_URL = `http://${LOOPBACK_ADDRESS}:${PORTS.web}`;
export const PANEL_URL = `http://${LOOPBACK_ADDRESS}:${PORTS.panel}`;
export const APP_URL = `http://${LOOPBACK_ADDRESS}:${PORTS.app}`;
