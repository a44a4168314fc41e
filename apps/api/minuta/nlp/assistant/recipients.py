"""Reads the recipients of an e-mail: addresses, contacts and unknown names."""

import re
from dataclasses import replace

from minuta.nlp.assistant.names import (
    WORD,
    Mention,
    find_contact_mentions,
    find_proper_name_end,
)
from minuta.nlp.assistant.phrases import skip_separators
from minuta.nlp.assistant.request import ADDRESS, Request
from minuta.nlp.text import fold_text

POSSESSION = re.compile(r"['’]s (\w+)", re.IGNORECASE)


class RecipientReader:
    """Returns recipients as mentions. An address or an unknown name is one without records."""

    def __init__(self, request: Request) -> None:
        self._request = request
        self._text = request.text
        self._vocabulary = request.vocabulary
        self._email = request.vocabulary.email
        # In a recipient's position, "bill" and "will" can only be names.
        name_vocabulary = replace(request.vocabulary, ambiguous_given_names=frozenset())
        mentions = find_contact_mentions(
            request.undated_text, request.context.records.contacts, name_vocabulary
        )
        self._contact_by_start = {mention.start: mention for mention in mentions}

    def read_list(self, start: int, is_unknown_name_allowed: bool) -> list[Mention]:
        """Return the recipients that directly follow the index start: "Ana, Rui and Tom"."""
        recipients = []
        recipient = self._read_recipient(start, is_unknown_name_allowed)
        while recipient:
            recipients.append(recipient)
            recipient = self._read_next_recipient(recipient.end)
        return recipients

    def _read_next_recipient(self, start: int) -> Mention | None:
        if self._is_list_end(start):
            return None
        if separator := self._email.recipient_separators.match(self._text, start):
            return self._read_recipient(separator.end(), is_unknown_name_allowed=True)
        if not self._text.startswith((",", ";"), start):
            return None
        # A comma also introduces the body, which can begin with a name: "Ana, Rui is late".
        recipient = self._read_recipient(start, is_unknown_name_allowed=True)
        if recipient is None or self._email.recipient_separators.match(self._text, recipient.end):
            return recipient
        is_known = recipient.records or "@" in recipient.text
        is_list_item = self._is_list_end(recipient.end) or self._text.startswith(",", recipient.end)
        return recipient if is_known and is_list_item else None

    def _read_recipient(self, start: int, is_unknown_name_allowed: bool) -> Mention | None:
        start = skip_separators(
            self._text, self._vocabulary.honorifics.skip_phrases(self._text, start)
        )
        if recipient := self._read_address(start) or self._read_contact(start):
            return self._apply_possession(recipient)
        return self._read_unknown_name(start) if is_unknown_name_allowed else None

    def _apply_possession(self, recipient: Mention) -> Mention:
        """Read "Ana's assistant" as an unknown name, and "Ana's e-mail" as Ana."""
        possession = POSSESSION.match(self._text, recipient.end)
        if possession is None:
            return recipient
        start, end = recipient.start, possession.end()
        if self._email.fillers.match(possession[1]):
            return replace(recipient, end=end)
        return Mention(start, end, self._text[start:end], [])

    def _read_address(self, start: int) -> Mention | None:
        if match := ADDRESS.match(self._text, start):
            return Mention(start, match.end(), match[1].lower(), [])
        at_sign, dot = f" {self._email.spoken_at_sign} ", f" {self._email.spoken_dot} "
        segment = rf"(?:(?:\.|{dot})[\w-]+)"
        spoken_address = re.compile(rf"[\w-]+{segment}*{at_sign}[\w-]+{segment}+")
        if match := spoken_address.match(fold_text(self._text), start):
            return Mention(start, match.end(), match[0].replace(at_sign, "@").replace(dot, "."), [])
        return None

    def _read_contact(self, start: int) -> Mention | None:
        contact = self._contact_by_start.get(start)
        if contact is None or not contact.text.islower():
            return contact
        # In "email ana lopes saying", the extra word is the surname of somebody else.
        return None if self._find_surname_end(contact.end) > contact.end else contact

    def _read_unknown_name(self, start: int) -> Mention | None:
        name_start = skip_separators(
            self._text, self._email.possessives.skip_phrases(self._text, start)
        )
        word = WORD.match(self._request.undated_text, name_start)
        if word is None or self._is_list_end(start) or self._is_function_word(word[0]):
            return None
        end = max(find_proper_name_end(self._text, word.end()), self._find_surname_end(word.end()))
        # "O chefe do Rui" is one recipient.
        affiliation = self._vocabulary.affiliations.match(self._text, end)
        if affiliation and (contact := self._contact_by_start.get(affiliation.end() + 1)):
            end = contact.end
        return Mention(start, end, self._text[start:end], [])

    def _find_surname_end(self, start: int) -> int:
        """Return the end of a single word between start and the end of the list, or start."""
        word = WORD.match(self._request.undated_text, start + 1)
        if word is None or self._text[start] != " " or self._is_list_end(start):
            return start
        is_surname = not self._is_function_word(word[0]) and self._is_list_end(word.end())
        return word.end() if is_surname else start

    def _is_list_end(self, index: int) -> bool:
        email = self._email
        terminators = [
            email.fillers,
            email.subject_markers,
            email.topic_markers,
            email.purposes,
            email.body_markers,
            email.clause_markers,
            self._vocabulary.closings,
        ]
        return (
            self._text.startswith(":", index)
            or not WORD.search(self._text, index)
            or any(phrases.match(self._text, index) for phrases in terminators)
        )

    def _is_function_word(self, word: str) -> bool:
        return fold_text(word) in self._vocabulary.function_words
