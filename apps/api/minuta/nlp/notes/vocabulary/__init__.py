"""The words and phrases of each language. The modules above this package hold none."""

from minuta.languages import Language
from minuta.nlp.notes.vocabulary.english.phrases import ENGLISH
from minuta.nlp.notes.vocabulary.portuguese.phrases import PORTUGUESE
from minuta.nlp.notes.vocabulary.spanish.phrases import SPANISH

VOCABULARIES = {Language.EN: ENGLISH, Language.PT: PORTUGUESE, Language.ES: SPANISH}
