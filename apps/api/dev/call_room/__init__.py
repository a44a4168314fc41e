"""A WebRTC call on loopback that the real bot joins: python -m dev.call_room."""
