import socketio

TIMEOUT_SECONDS = 30


def connect_socket(api_url, token, headers=None):
    socket = socketio.SimpleClient(reconnection=False)
    socket.connect(
        api_url,
        auth={"token": token},
        headers=headers or {},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )
    return socket


def receive_event(socket):
    return socket.receive(timeout=TIMEOUT_SECONDS)
