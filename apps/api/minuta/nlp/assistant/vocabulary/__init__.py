"""The assistant's words, one module per language."""

from minuta.languages import Language
from minuta.nlp.assistant.vocabulary.english import ENGLISH
from minuta.nlp.assistant.vocabulary.portuguese import PORTUGUESE
from minuta.nlp.assistant.vocabulary.spanish import SPANISH

VOCABULARIES = {Language.EN: ENGLISH, Language.PT: PORTUGUESE, Language.ES: SPANISH}

# A record's name can be in another language than the message that mentions it.
FUNCTION_WORDS = ENGLISH.function_words | PORTUGUESE.function_words | SPANISH.function_words
GENERIC_WORDS = ENGLISH.generic_words | PORTUGUESE.generic_words | SPANISH.generic_words
