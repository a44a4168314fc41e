"""Carries Socket.IO messages between processes through a Redis channel."""

import json
import logging
import time
from collections.abc import Callable, Iterator
from typing import Any

from redis import Redis, RedisError
from socketio import PubSubManager

RESUBSCRIBE_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class SocketManager(PubSubManager):  # type: ignore[misc]
    """Unlike socketio.RedisManager, this does not hide an outage from its callers.

    Publishing raises RedisError, so that a write waits for one timeout and not for two per event.
    on_resume is called after an outage, because Redis keeps no message for an absent subscriber.
    """

    def __init__(self, redis: Redis, channel: str, on_resume: Callable[[], None]) -> None:
        super().__init__(channel)
        self._redis = redis
        self._on_resume = on_resume
        self._has_missed_messages = False

    def _publish(self, data: Any) -> None:
        self._redis.publish(self.channel, json.dumps(data))

    def _listen(self) -> Iterator[bytes]:
        """PubSubManager calls this again after an exception, such as one from on_resume."""
        while True:
            if self._has_missed_messages:
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)
            try:
                yield from self._receive_messages()
            except RedisError:
                logger.warning("Redis is unreachable; events of other processes are lost")
                self._has_missed_messages = True

    def _receive_messages(self) -> Iterator[bytes]:
        with self._redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            for message in subscription.listen():  # type: ignore[no-untyped-call]
                if message["type"] == "message":
                    yield message["data"]
                elif message["type"] == "subscribe" and self._has_missed_messages:
                    self._on_resume()
                    self._has_missed_messages = False
