"""Reads the recipients, subject and body of an e-mail."""

import re
import textwrap

from minuta.nlp.assistant.names import Mention
from minuta.nlp.assistant.phrases import SEPARATORS, skip_separators
from minuta.nlp.assistant.recipients import RecipientReader
from minuta.nlp.assistant.references import resolve_mention
from minuta.nlp.assistant.request import Request
from minuta.nlp.assistant.titles import build_title, capitalize_first_word, remove_quotes
from minuta.nlp.assistant.types import Action, ActionType
from minuta.nlp.assistant.vocabulary.types import EmailVocabulary, Vocabulary

MAX_DERIVED_SUBJECT_LENGTH = 60
SUBJECT_END = re.compile(r":\s|(?<=\w{4})\.\s")
SENTENCE_END = re.compile(r"(?<=\w{4})\.\s|(?<=[!?])\s|\n|\.$")
LEADING_PUNCTUATION = " \r\n,;:."


def parse_email(request: Request) -> Action:
    action = Action(ActionType.SEND_EMAIL)
    topic, recipients, content = _split_at_recipients(request)
    addresses = [_resolve_recipient(action, recipient) for recipient in recipients]
    subject, body = _split_content(Request(content, request.context))
    subject = subject or _strip_topic_markers(topic, request.vocabulary)
    body = remove_quotes(capitalize_first_word(body.lstrip(LEADING_PUNCTUATION).rstrip(" ,")))
    action.fields = {
        "to": list(dict.fromkeys(filter(None, addresses))),
        "subject": build_title(subject, request.vocabulary) or _derive_subject(body),
        "body": body,
    }
    return action


def find_body_start(text: str, email: EmailVocabulary) -> int | None:
    """Return the index after the first phrase or colon that can introduce a body."""
    markers = [
        email.body_markers.find(text),
        email.clause_markers.find(text),
        re.search(": ", text),
    ]
    return min((marker.end() for marker in markers if marker), default=None)


def _split_at_recipients(request: Request) -> tuple[str, list[Mention], str]:
    """Return the text between the instruction and the recipients, those, and the text after."""
    text, email = request.text, request.vocabulary.email
    start = _skip_instruction(request)
    marker = email.recipient_markers.match(text, start)
    reader = RecipientReader(request)
    recipients = reader.read_list(marker.end() if marker else start, bool(marker))
    if not recipients:
        # The topic can come first: "send an e-mail about the contract to Ana".
        heading = request.unquoted_text[: find_body_start(request.unquoted_text, email)]
        for later_marker in email.recipient_markers.find_all(heading):
            if recipients := reader.read_list(later_marker.end(), is_unknown_name_allowed=False):
                topic = text[start : later_marker.start()]
                return topic, recipients, _strip_fillers(text[recipients[-1].end :], email)
        recipients = reader.read_list(start, is_unknown_name_allowed=True)
    content_start = recipients[-1].end if recipients else start
    return "", recipients, _strip_fillers(text[content_start:], email)


def _skip_instruction(request: Request) -> int:
    """Return the index after the words that ask for an e-mail: "please send a quick e-mail"."""
    text, email = request.unquoted_text, request.vocabulary.email
    start = request.vocabulary.preambles.skip_phrases(text)
    verb = email.verbs.find(text, start)
    return email.fillers.skip_phrases(text, verb.end() if verb else start)


def _strip_fillers(content: str, email: EmailVocabulary) -> str:
    # After punctuation the same words belong to the body: "email Ana: message received".
    return email.fillers.strip_start(content) if content.startswith(" ") else content


def _strip_topic_markers(topic: str, vocabulary: Vocabulary) -> str:
    """Reduce "about the contract" or "a thank you e-mail" to the words of the subject."""
    email = vocabulary.email
    if marker := email.topic_markers.match(topic):
        return topic[marker.end() :]
    return vocabulary.creation_verbs.strip_start(email.fillers.strip_end(topic))


def _resolve_recipient(action: Action, recipient: Mention) -> str | None:
    """Return the address. A name without one is kept, so that validation marks it."""
    if not recipient.records:
        return recipient.text
    return resolve_mention(action, "to", recipient, lambda contact: contact.email or contact.name)


def _split_content(content: Request) -> tuple[str, str]:
    """Return the subject and the body. Either can be empty."""
    text, email = content.text, content.vocabulary.email
    if marker := email.subject_markers.match(text):
        return _split_after_subject(content, marker.end())
    if text.startswith(":"):
        return "", text
    if marker := email.body_markers.match(text) or email.clause_markers.match(text):
        return _split_after_body(content, marker.end())
    if marker := email.topic_markers.match(content.undated_text):
        return _split_after_subject(content, marker.end())
    # "Thanking him for the call" and "a thank you e-mail" describe a body and do not dictate it.
    if email.purposes.match(text) or email.body_markers.find(content.unquoted_text):
        return _split_after_subject(content, 0)
    if content.vocabulary.creation_verbs.match(text) and email.fillers.match_end(text):
        return _strip_topic_markers(text, content.vocabulary), ""
    has_words = content.vocabulary.closings.strip_end(content.undated_text).strip(SEPARATORS)
    return "", text if has_words else ""


def _split_after_subject(content: Request, start: int) -> tuple[str, str]:
    text = content.text
    start = skip_separators(text, start)
    email = content.vocabulary.email
    ends = [
        email.body_markers.find(content.unquoted_text, start)
        or email.body_labels.find(content.unquoted_text, start + 1),
        SUBJECT_END.search(content.unquoted_text, start),
    ]
    end = min((match.start() for match in ends if match), default=len(text))
    marker = email.body_markers.match(text, end) or email.body_labels.match(text, end)
    return text[start:end], text[marker.end() if marker else end :]


def _split_after_body(content: Request, start: int) -> tuple[str, str]:
    text = content.text
    marker = content.vocabulary.email.trailing_subject_markers.find(content.unquoted_text, start)
    return (text[marker.end() :], text[start : marker.start()]) if marker else ("", text[start:])


def _derive_subject(body: str) -> str:
    first_sentence = SENTENCE_END.split(body, maxsplit=1)[0]
    subject = textwrap.shorten(first_sentence, MAX_DERIVED_SUBJECT_LENGTH, placeholder="…")
    return capitalize_first_word(subject)
