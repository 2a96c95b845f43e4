import { callApi } from './api.js';
import { cloneTemplate, fillTexts, renderList, setSelectValue, setText } from './dom.js';

const SHOWN_PUSH_COUNT = 30;

export async function refreshMail() {
  const messages = await callApi('GET', '/mail');
  renderSignInCode(messages.find((message) => message.signInCode));
  renderMessages(
    'mail',
    messages.map(({ recipient, subject, body, receivedAt }) => ({
      key: `${receivedAt} ${recipient}`,
      texts: { title: subject, details: `${recipient} · ${formatTime(receivedAt)}`, body },
    })),
  );
}

export async function refreshPushes() {
  const { nextIndex } = await callApi('GET', '/pushes');
  const startIndex = Math.max(0, nextIndex - SHOWN_PUSH_COUNT);
  const { pushes } = await callApi('GET', `/pushes?after=${startIndex}`);
  renderMessages(
    'pushes',
    pushes.toReversed().map(({ index, title, message, notification, receivedAt }) => ({
      key: `${receivedAt} ${index}`,
      texts: {
        title,
        details: `${message} · ${formatTime(receivedAt)}`,
        body: JSON.stringify(notification, null, 2),
      },
    })),
  );
  const { mode } = await callApi('GET', '/push-gateway');
  setSelectValue(document.getElementById('push-gateway'), mode);
}

function renderSignInCode(message) {
  const details = message
    ? `${message.recipient} · ${formatTime(message.receivedAt)}`
    : 'Enter one of these addresses in the app';
  setText(document.getElementById('code'), message?.signInCode ?? '······');
  setText(document.getElementById('code-details'), details);
}

function renderMessages(listId, messages) {
  renderList(document.getElementById(listId), messages, {
    getKey: (message) => message.key,
    createElement: (message) => fillTexts(cloneTemplate('message-template'), message.texts),
  });
}

function formatTime(isoTime) {
  return new Date(isoTime).toLocaleTimeString();
}
