"""What each language has to provide."""

import re
import string
from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property

from minuta.nlp.notes.vocabulary.patterns import WORD


class VerbForm(Enum):
    INFINITIVE = auto()
    GERUND = auto()
    PARTICIPLE = auto()
    # The next three cover the present and the future tense.
    FIRST_PERSON = auto()
    SECOND_PERSON = auto()
    THIRD_PERSON = auto()
    PLURAL_PRESENT = auto()
    PLURAL_FUTURE = auto()
    SUBJUNCTIVE = auto()
    IMPERATIVE = auto()


class ActionKind(Enum):
    COMMITMENT = auto()  # "I'll send"
    OFFER = auto()  # "I can send"
    REQUEST = auto()  # "Can you send"
    INSTRUCTION = auto()  # "Send"
    DELEGATION = auto()  # "You will send"
    ASSIGNMENT = auto()  # "Rui will send"
    ALLOCATION = auto()  # "And Rui, the budget" or "Rui is sending"
    OBLIGATION = auto()  # "We need to send"
    PLAN = auto()  # "We'll send"
    PROPOSAL = auto()  # "Shall we send"
    SUGGESTION = auto()  # "We could send"
    WISH = auto()  # "I'd like to send"


SPEAKER_KINDS = {ActionKind.COMMITMENT, ActionKind.OFFER}
ASSIGNING_KINDS = {ActionKind.ASSIGNMENT, ActionKind.DELEGATION, ActionKind.ALLOCATION}
ADDRESSEE_KINDS = {
    ActionKind.REQUEST,
    ActionKind.INSTRUCTION,
    ActionKind.DELEGATION,
    ActionKind.ALLOCATION,
}


@dataclass(frozen=True)
class Cue:
    """The words that come directly before the verb of an action."""

    kind: ActionKind
    verb_form: VerbForm
    # May capture the assignee as "name", and the subject of a passive as "object".
    expression: str
    # Set where the same words also occur in ordinary statements.
    needs_listed_verb: bool = False
    # Set where the same words mostly occur in ordinary statements.
    needs_task_verb: bool = False
    # Set where the verb form can also describe the present or the past.
    needs_future_date: bool = False
    # The verb of the title where an object follows the cue directly: "I need the budget".
    implied_verb: str | None = None

    @cached_property
    def pattern(self) -> re.Pattern[str]:
        return re.compile(rf"(?<![\w'-]){self.expression}(?=(?P<verb>{WORD}))", re.IGNORECASE)


@dataclass(frozen=True)
class Verbs:
    # Returns the infinitive of a lower-case word, or None if the word cannot have that form.
    find_infinitive: Callable[[str, VerbForm], str | None]
    # Verbs that usually name work.
    task: frozenset[str]
    # The task verbs whose object is typically a document.
    document: frozenset[str]
    # Verbs that name work only with some objects.
    general: frozenset[str]
    # Verbs of state, perception and opinion.
    stative: frozenset[str]


@dataclass(frozen=True)
class Vocabulary:
    stemmer_name: str
    verbs: Verbs
    # Where several cues precede one verb, the first in this list applies.
    cues: list[Cue]
    stop_words: frozenset[str]
    # Words that cannot end a title or a complete sentence.
    connectives: frozenset[str]

    # Removed wherever they occur.
    fillers: re.Pattern[str]
    # Removed from the start and end of titles and summary lines.
    discourse_markers: re.Pattern[str]

    # Searched in the text before a cue: negations, conditions and indirect questions.
    cue_blockers: re.Pattern[str]
    # Matches the condition that starts a clause, which the title of a request keeps.
    leading_conditions: re.Pattern[str]
    # The title ends before the first of these.
    clause_boundaries: re.Pattern[str]
    # Matches the conjunction between two actions that share a cue.
    coordinators: re.Pattern[str]
    # Searched in the date of a cue that has needs_future_date.
    future_markers: re.Pattern[str]
    # Searched in the text up to the first word of a date: "the notes from Monday" is no deadline.
    date_attributes: re.Pattern[str]
    # Searched in the whole clause: habits, and things done during the meeting.
    non_task_contexts: re.Pattern[str]

    # This group applies to a title, which starts with an infinitive.
    title_rewrites: list[tuple[re.Pattern[str], str]]
    task_phrases: re.Pattern[str]
    non_task_phrases: re.Pattern[str]
    agenda_phrases: re.Pattern[str]
    # Matches a whole title that names no work of its own: "do it".
    placeholder_titles: re.Pattern[str]
    # Matches a whole title that promises an answer, and captures its "verb": "look into that".
    inquiry_titles: re.Pattern[str]
    # Matches a verb whose object is omitted, or a verb and the pronoun that is its object.
    missing_objects: re.Pattern[str]

    # Matches a work product with its determiner: "the revised proposal".
    deliverables: re.Pattern[str]
    # Matches a proper name, or a party to a business: "the supplier".
    parties: re.Pattern[str]
    # These four are searched in the sentences that follow an action.
    acceptances: re.Pattern[str]
    volunteer_replies: re.Pattern[str]
    refusals: re.Pattern[str]
    retractions: re.Pattern[str]
    # Announces that work is about to be distributed: "next steps".
    planning_markers: re.Pattern[str]

    small_talk: re.Pattern[str]
    # Words that make a sentence depend on its speaker or its context.
    conversational_words: re.Pattern[str]
    decisions: re.Pattern[str]
    open_questions: re.Pattern[str]
    # A reply that leaves a question open.
    non_answers: re.Pattern[str]

    def is_asserted(self, prefix: str) -> bool:
        """Tell whether the words after prefix are stated as fact."""
        return not self.cue_blockers.search(prefix.strip())

    def match_missing_object(self, phrase: str) -> re.Match[str] | None:
        """Match phrase if it starts with a document verb that does not name the document."""
        return self.missing_objects.match(phrase) if self.has_document_verb(phrase) else None

    def has_document_verb(self, phrase: str) -> bool:
        return phrase.split()[0].lower() in self.verbs.document

    def is_task_phrase(self, phrase: str) -> bool:
        """Tell whether phrase, which starts with an infinitive, typically names work."""
        verb = phrase.split()[0].lower().rstrip(string.punctuation)
        return verb in self.verbs.task or bool(self.task_phrases.match(phrase))
