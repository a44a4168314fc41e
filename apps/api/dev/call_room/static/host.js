import { createDescription, sendRequest, startPolling, updateGuest } from './signalling.js';

const audioContext = new AudioContext();
const outgoingAudio = audioContext.createMediaStreamDestination();
const soundStatus = document.querySelector('[role=status]');
// The row and the connection of each guest in the lobby or the call, by guest id.
const peers = new Map();
let microphoneSource;

async function admitGuest(guest, connection) {
  await audioContext.resume();
  await connection.setRemoteDescription({ type: 'offer', sdp: guest.offer });
  connection.addTrack(outgoingAudio.stream.getAudioTracks()[0]);
  await updateGuest(guest.id, { state: 'admitted', answer: await createDescription(connection) });
}

function addPeer(guest) {
  const connection = new RTCPeerConnection();
  const row = document.querySelector('#guest-row').content.firstElementChild.cloneNode(true);
  row.querySelector('strong').textContent = guest.name;
  row.querySelector('[name=admit]').onclick = () => admitGuest(guest, connection);
  row.querySelector('[name=deny]').onclick = () => updateGuest(guest.id, { state: 'denied' });
  row.querySelector('[name=remove]').onclick = () => updateGuest(guest.id, { state: 'removed' });
  document.querySelector('#guests').append(row);
  peers.set(guest.id, { row, connection });
}

function removePeer(guestId) {
  peers.get(guestId)?.connection.close();
  peers.get(guestId)?.row.remove();
  peers.delete(guestId);
}

function renderGuest(guest) {
  if (!peers.has(guest.id)) addPeer(guest);
  const { row, connection } = peers.get(guest.id);
  const callStatus = connection.connectionState === 'connected' ? 'Connected' : 'Not connected';
  row.dataset.state = guest.state;
  row.querySelector('small').textContent = guest.state === 'waiting' ? 'In the lobby' : callStatus;
}

async function refreshGuests() {
  for (const guest of await sendRequest('GET', '/guests')) {
    if (guest.state === 'waiting' || guest.state === 'admitted') renderGuest(guest);
    else removePeer(guest.id);
  }
}

async function toggleMicrophone({ target: checkbox }) {
  microphoneSource?.mediaStream.getTracks().forEach((track) => track.stop());
  if (!checkbox.checked) return;
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    microphoneSource = audioContext.createMediaStreamSource(stream);
    microphoneSource.connect(outgoingAudio);
  } catch (error) {
    checkbox.checked = false;
    soundStatus.textContent = `The microphone is unavailable: ${error.message}`;
  }
}

async function playAudioFile({ target: input }) {
  const [file] = input.files;
  // Lets the same file be chosen again.
  input.value = '';
  try {
    const buffer = await audioContext.decodeAudioData(await file.arrayBuffer());
    const source = new AudioBufferSourceNode(audioContext, { buffer });
    source.connect(outgoingAudio);
    source.onended = () => (soundStatus.textContent = `Finished playing ${file.name}`);
    source.start();
    soundStatus.textContent = `Playing ${file.name} to the guests`;
  } catch (error) {
    soundStatus.textContent = `${file.name} can’t be played: ${error.message}`;
  }
}

function endCall() {
  for (const guestId of peers.keys()) updateGuest(guestId, { state: 'ended' });
}

document.querySelector('#microphone').onchange = toggleMicrophone;
document.querySelector('#audio-file').onchange = playAudioFile;
document.querySelector('#end-call').onclick = endCall;
startPolling(refreshGuests);
