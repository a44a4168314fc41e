import { createDescription, sendRequest, startPolling, updateGuest } from './signalling.js';

const STATUS_TEXTS = {
  waiting: 'Waiting for the host to let you in.',
  admitted: 'You are in the call.',
  denied: 'The host denied your request.',
  removed: 'The host removed you from the call.',
  ended: 'The host ended the call.',
};

const form = document.querySelector('form');
const connection = new RTCPeerConnection();
connection.addTransceiver('audio', { direction: 'recvonly' });
connection.ontrack = (event) => {
  document.querySelector('audio').srcObject = new MediaStream([event.track]);
};

async function refreshGuest(guestId) {
  const { guest, participantCount } = await sendRequest('GET', `/guests/${guestId}`);
  if (guest.state === 'admitted' && !connection.remoteDescription) {
    await connection.setRemoteDescription({ type: 'answer', sdp: guest.answer });
  }
  document.body.dataset.state = guest.state;
  document.querySelector('[role=status]').textContent = STATUS_TEXTS[guest.state];
  document.querySelector('#participant-count').value = participantCount;
}

form.onsubmit = async (event) => {
  event.preventDefault();
  form.hidden = true;
  const guest = await sendRequest('POST', '/guests', {
    name: document.querySelector('#name').value,
    offer: await createDescription(connection),
  });
  window.onpagehide = () => updateGuest(guest.id, { state: 'left' });
  startPolling(() => refreshGuest(guest.id));
};
