"""The languages of the interface, of meetings and of the assistant."""

from enum import StrEnum, auto


class Language(StrEnum):
    PT = auto()
    EN = auto()
    ES = auto()
