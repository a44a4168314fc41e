const POLL_INTERVAL_MS = 300;
const CANDIDATE_ADDRESS_PATTERN = /(?<=^a=candidate:(?:\S+ ){4})\S+/gm;

export async function sendRequest(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    // Lets a closing tab report that it left.
    keepalive: true,
  });
  if (!response.ok) throw new Error(`${method} ${path} returned status=${response.status}`);
  return response.json();
}

export function updateGuest(guestId, fields) {
  return sendRequest('PATCH', `/guests/${guestId}`, fields);
}

export async function startPolling(poll) {
  try {
    await poll();
  } finally {
    setTimeout(() => startPolling(poll), POLL_INTERVAL_MS);
  }
}

/** Returns the connection's offer or answer, with every candidate pointed at loopback. */
export async function createDescription(connection) {
  const gathering = new Promise((resolve) => {
    connection.onicecandidate = (event) => event.candidate === null && resolve();
  });
  await connection.setLocalDescription();
  await gathering;
  return connection.localDescription.sdp.replace(CANDIDATE_ADDRESS_PATTERN, '127.0.0.1');
}
