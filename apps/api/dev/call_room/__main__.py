import logging

from dotenv import load_dotenv

from dev.call_room.platform import ROOM_HOST, ROOM_LINK, get_room_port
from dev.call_room.server import create_room_server
from dev.environment import ENV_FILE


def serve_room() -> None:
    load_dotenv(ENV_FILE)
    # The pages poll, so the request log would flood the output of npm run dev.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = create_room_server(get_room_port())
    print(f"Call link to paste into a meeting: {ROOM_LINK}")
    print(f"Join as host to admit the bot: http://{ROOM_HOST}:{server.port}", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    serve_room()
