import { callApi } from './api.js';
import { cloneTemplate, fillTexts } from './dom.js';
import { addModule, refreshModules } from './modules.js';
import { refreshMail, refreshPushes } from './sinks.js';

const REFRESH_INTERVAL_MS = 500;

async function renderSignInDetails() {
  const { appUrl, users } = await callApi('GET', '/sign-in');
  document.getElementById('app-link').href = appUrl;
  const rows = users.map(({ email, name }) =>
    fillTexts(cloneTemplate('user-template'), { email, name }),
  );
  document.getElementById('users').replaceChildren(...rows);
}

async function refreshPeriodically() {
  const results = await Promise.allSettled([refreshModules(), refreshMail(), refreshPushes()]);
  const hasSucceeded = results.every((result) => result.status === 'fulfilled');
  document.getElementById('connection-error').hidden = hasSucceeded;
  setTimeout(refreshPeriodically, REFRESH_INTERVAL_MS);
}

document.getElementById('add-module').addEventListener('click', addModule);
document
  .getElementById('push-gateway')
  .addEventListener('change', ({ target }) =>
    callApi('PUT', '/push-gateway', { mode: target.value }),
  );
await renderSignInDetails();
await refreshPeriodically();
