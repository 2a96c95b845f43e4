import { callApi } from './api.js';
import { cloneTemplate, fillTexts, renderList, setSelectValue } from './dom.js';

const CHANNEL_INDEXES = Array.from({ length: 16 }, (_, offset) => offset + 1);
const KIND_NAMES = { in: 'Input', out: 'Output' };
const NET_TYPE_NAMES = { wifi: 'Wi-Fi', modem: 'Modem' };
const MODE_NAMES = {
  multi: 'Multi-user',
  wiredPair: 'Wired pair',
  netPair: 'Network pair',
  expansion: 'Expansion',
};

const moduleList = document.getElementById('modules');

export async function refreshModules() {
  renderList(moduleList, await callApi('GET', '/modules'), {
    getKey: (module) => module.serial,
    createElement: createModuleCard,
    updateElement: updateModuleCard,
  });
}

export async function addModule() {
  await callApi('POST', '/modules');
  await refreshModules();
  moduleList.lastElementChild.scrollIntoView();
}

async function changeModule(method, path, body) {
  await callApi(method, `/modules/${path}`, body);
  await refreshModules();
}

function createModuleCard({ serial }) {
  const card = cloneTemplate('module-template');
  card.addEventListener('change', ({ target }) =>
    changeModule('PATCH', serial, { [target.name]: JSON.parse(target.value) }),
  );
  card
    .querySelector('[name="reboot"]')
    .addEventListener('click', () => changeModule('POST', `${serial}/reboot`));
  return card;
}

function updateModuleCard(card, module) {
  card.ariaLabel = `${module.name ?? 'Unclaimed module'} ${module.serial}`;
  card.classList.toggle('is-unclaimed', module.name === null);
  card.classList.toggle('is-connected', module.isConnected);
  fillTexts(card, {
    name: module.name ?? 'Unclaimed module',
    details: formatDetails(module),
    serial: module.serial,
    claimCode: module.claimCode,
    status: module.isConnected ? 'Connected' : 'Disconnected',
  });
  for (const select of card.querySelectorAll('select')) {
    setSelectValue(select, JSON.stringify(module[select.name]));
  }
  for (const group of card.querySelectorAll('.channels')) {
    renderList(group, listChannels(module, group.dataset.kind), {
      getKey: (channel) => channel.index,
      createElement: (channel) => createChannelButton(module.serial, channel),
      updateElement: updateChannelButton,
    });
  }
}

function formatDetails({ mode, partnerSerial, netType, ssid }) {
  const modeText = partnerSerial ? `${MODE_NAMES[mode]} with ${partnerSerial}` : MODE_NAMES[mode];
  return [modeText, NET_TYPE_NAMES[netType], ssid].filter(Boolean).join(' · ');
}

function listChannels(module, kind) {
  const mask = kind === 'in' ? module.inputs : module.outputs;
  return CHANNEL_INDEXES.map((index) => {
    // An unclaimed module has no stored channels.
    const { label, onText, offText } = module.channels.find(
      (channel) => channel.kind === kind && channel.index === index,
    ) ?? { label: `${KIND_NAMES[kind]} ${index}`, onText: 'ON', offText: 'OFF' };
    const value = Boolean(mask & (1 << (index - 1)));
    return { kind, index, label, value, stateText: value ? onText : offText };
  });
}

function createChannelButton(serial, { kind, index }) {
  const button = cloneTemplate('channel-template');
  button.addEventListener('click', () =>
    changeModule('PUT', `${serial}/channel`, { kind, index, value: button.ariaChecked !== 'true' }),
  );
  return button;
}

function updateChannelButton(button, { index, label, value, stateText }) {
  button.ariaChecked = String(value);
  button.title = `${label} – ${stateText}`;
  fillTexts(button, { index, label, stateText });
}
