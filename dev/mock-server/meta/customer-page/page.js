const POLL_INTERVAL_MS = 500;

const getElement = id => document.getElementById(id);
let renderedThreadJson = '';

function readThreadKey() {
  return {
    accountId: getElement('account').value,
    customerId: getElement('customer-id').value.replace(/\D/g, ''),
  };
}

async function sendMessage(text, buttonPayload) {
  const response = await fetch('/customer/messages', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      ...readThreadKey(),
      customerName: getElement('customer-name').value,
      text,
      buttonPayload,
    }),
  });
  getElement('error').textContent = response.ok
    ? ''
    : 'The Deskbell server did not accept the message.';
}

function createBubble({ sender, text, buttons = [] }) {
  const bubble = Object.assign(document.createElement('li'), {
    className: sender,
    textContent: text,
  });
  for (const { id, title } of buttons) {
    bubble.append(
      Object.assign(document.createElement('button'), {
        textContent: title,
        onclick: () => sendMessage(title, id),
      }),
    );
  }
  return bubble;
}

async function refreshThread() {
  const { accountId, customerId } = readThreadKey();
  const threadUrl = `/customer/threads/${accountId}/${customerId}`;
  const threadJson = accountId && customerId ? await (await fetch(threadUrl)).text() : '[]';
  if (threadJson !== renderedThreadJson) {
    renderedThreadJson = threadJson;
    getElement('thread').replaceChildren(...JSON.parse(threadJson).map(createBubble));
    getElement('thread').lastChild?.scrollIntoView();
    await fetch(`${threadUrl}/read`, { method: 'POST' });
  }
}

getElement('composer').addEventListener('submit', event => {
  event.preventDefault();
  sendMessage(getElement('text').value);
  event.target.reset();
});

fetch('/customer/accounts').then(async response => {
  const accounts = await response.json();
  getElement('account').append(...accounts.map(({ id, label }) => new Option(label, id)));
  setInterval(refreshThread, POLL_INTERVAL_MS);
});
