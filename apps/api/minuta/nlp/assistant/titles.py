"""Turns what is left of a request into a title, in the user's own words."""

from minuta.nlp.assistant.phrases import SEPARATORS
from minuta.nlp.assistant.request import QUOTATION
from minuta.nlp.assistant.vocabulary.types import Vocabulary
from minuta.nlp.dates.schedule import remove_spans


def build_title(text: str, vocabulary: Vocabulary) -> str:
    text = vocabulary.dangling_words.strip_end(vocabulary.closings.strip_end(text))
    return capitalize_first_word(remove_quotes(remove_spans(text, []).strip(SEPARATORS)))


def remove_quotes(text: str) -> str:
    """Return the content of text if it is one quotation, and otherwise text."""
    quotation = QUOTATION.fullmatch(text.removesuffix("."))
    return quotation[0][1:-1] if quotation else text


def capitalize_first_word(text: str) -> str:
    """Leave a word such as "iPhone" or an address as it is."""
    first_word = text.partition(" ")[0].rstrip(SEPARATORS).replace("-", "").replace("'", "")
    return text[0].upper() + text[1:] if first_word.isalpha() and first_word.islower() else text
