const POLL_INTERVAL_MS = 500;
const CONTENT_BY_KIND = {
  location: { text: '', location: { latitude: 48.2016, longitude: 16.3487 } },
  contact: { text: '', contact: { name: 'Leila Haddad', phone: '+43 660 555 0177' } },
  storyReply: { story: 'reply' },
  storyMention: { text: '', story: 'mention' },
  ad: { adTitle: 'Spring offer' },
  unsupported: { text: '', isUnsupported: true },
};

const getElement = id => document.getElementById(id);
let renderedThreadJson = '';

function readThreadKey() {
  return {
    accountId: getElement('account').value,
    customerId: getElement('customer-id').value.replace(/\D/g, ''),
  };
}

async function postJson(path, body) {
  const response = await fetch(`/customer${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  getElement('error').textContent = response.ok
    ? ''
    : 'The Deskbell server did not accept the message.';
}

function sendMessage(content) {
  return postJson('/messages', {
    ...readThreadKey(),
    customerName: getElement('customer-name').value,
    ...content,
  });
}

async function sendFile(file) {
  const { id } = await (await fetch('/customer/media', { method: 'POST', body: file })).json();
  const type =
    file.type === 'image/webp'
      ? 'sticker'
      : ['image', 'video', 'audio'].find(prefix => file.type.startsWith(prefix));
  await sendMessage({
    text: '',
    media: type ? { id, type } : { id, type: 'document', fileName: file.name },
  });
}

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function describeContent({ text, location, contact, media, mediaType = media?.type }) {
  const lines = [
    text,
    ...(location
      ? [`📍 ${location.latitude}, ${location.longitude}`, location.name, location.address]
      : []),
    ...(contact ? [`👤 ${contact.name}`, contact.phone, contact.email] : []),
  ];
  return lines.filter(Boolean).join('\n') || `(${mediaType ?? 'no text'})`;
}

function createBubble(message) {
  const { id, sender, text, buttons = [], mediaType, mediaUrl, reaction } = message;
  const bubble = createElement('li', { className: sender, textContent: describeContent(message) });
  const createAction = (textContent, buildRevision) =>
    createElement('button', {
      textContent,
      className: 'action',
      onclick: () => postJson(`/messages/${id}/revisions`, buildRevision()),
    });
  if (mediaType === 'image' || mediaType === 'sticker') {
    bubble.prepend(createElement('img', { src: mediaUrl, alt: mediaType, width: 160 }));
  } else if (mediaUrl) {
    bubble.append(
      ' ',
      createElement('a', { href: mediaUrl, target: '_blank', textContent: 'Open file' }),
    );
  }
  bubble.append(
    ...buttons.map(button =>
      createElement('button', {
        textContent: button.title,
        onclick: () => sendMessage({ text: button.title, buttonPayload: button.id }),
      }),
    ),
    createElement('br'),
    createAction(reaction || 'React', () => ({ type: 'reaction', emoji: reaction ? '' : '👍' })),
  );
  if (sender === 'customer') {
    bubble.append(
      createAction('Replace with typed text', () => ({
        type: 'edit',
        text: getElement('text').value || text,
      })),
      createAction('Unsend', () => ({ type: 'unsend' })),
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
  const text = getElement('text').value;
  const kind = getElement('kind').value;
  const { accountId, customerId } = readThreadKey();
  if (kind === 'echo') {
    postJson(`/threads/${accountId}/${customerId}/echoes`, { text });
  } else {
    sendMessage({ text, ...CONTENT_BY_KIND[kind] });
  }
  event.target.reset();
});

getElement('file').addEventListener('change', async ({ target }) => {
  await sendFile(target.files[0]);
  target.value = '';
});

fetch('/customer/accounts').then(async response => {
  const accounts = await response.json();
  getElement('account').append(...accounts.map(({ id, label }) => new Option(label, id)));
  setInterval(refreshThread, POLL_INTERVAL_MS);
});
