"""The words and phrases of each language. The modules above this package hold none."""

from minuta.languages import Language
from minuta.nlp.notes.vocabulary.english import ENGLISH
from minuta.nlp.notes.vocabulary.portuguese import PORTUGUESE
from minuta.nlp.notes.vocabulary.spanish import SPANISH

VOCABULARIES = {Language.EN: ENGLISH, Language.PT: PORTUGUESE, Language.ES: SPANISH}
