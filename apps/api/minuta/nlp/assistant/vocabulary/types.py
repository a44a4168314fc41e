"""What each language's vocabulary provides. The examples are from english.py."""

from collections.abc import Mapping
from dataclasses import dataclass

from minuta.nlp.assistant.phrases import Phrases
from minuta.nlp.dates.types import DayPeriod


@dataclass(frozen=True, kw_only=True)
class TaskVocabulary:
    cues: Phrases  # "create a task", "remind me"
    indirect_cues: Phrases  # "don't forget"
    obligations: Phrases  # "I have to"
    verbs: Phrases  # "call", "review"
    general_verbs: Phrases  # "get", "run", which start a task only with a later day
    inquiries: Phrases  # "check if", which is a task only with a date and one of the records
    delegations: Phrases  # "have Ana" or "Ana needs to", before a verb
    containers: Phrases  # "to my to-do list"
    title_connectors: Phrases  # "to", "about"
    assignments: Phrases  # "assign it to"
    assignment_verbs: Phrases  # "assign the", in "assign the review to Ana"
    priorities: Mapping[str, Phrases]  # By TaskPriority value. The first that matches wins.


@dataclass(frozen=True, kw_only=True)
class MeetingVocabulary:
    cues: Phrases  # "schedule a call"
    verbless_cues: Phrases  # "lunch with"
    nouns: Phrases  # "meeting", "lunch"
    noun_phrases: Phrases  # "team meeting"
    containers: Phrases  # "on my calendar"
    attendee_markers: Phrases  # "with"
    topic_markers: Phrases  # "to discuss"
    meals: Mapping[DayPeriod, Phrases]  # "dinner", which makes "at 7" 19:00
    link_markers: Phrases  # "the link is"
    location_markers: Phrases  # "location"
    location_prepositions: Phrases  # "at the"
    location_nouns: Phrases  # "office"
    location_terminators: Phrases  # "with", "about"


@dataclass(frozen=True, kw_only=True)
class EmailVocabulary:
    cues: Phrases  # "send an e-mail"
    channels: Phrases  # "by e-mail"
    verbs: Phrases  # "send", "write"
    fillers: Phrases  # "a quick e-mail", before or after the recipients
    recipient_markers: Phrases  # "to"
    recipient_separators: Phrases  # "and"
    possessives: Phrases  # "my"
    subject_markers: Phrases  # "with the subject"
    trailing_subject_markers: Phrases  # The subset that is unlikely to be part of a body
    topic_markers: Phrases  # "about"
    purposes: Phrases  # "thanking him"
    body_markers: Phrases  # "saying"
    body_labels: Phrases  # "message", which starts the body only after a subject
    clause_markers: Phrases  # "that", which starts the body only directly after the recipients
    spoken_at_sign: str  # "at", in "ana at alder dot com"
    spoken_dot: str


@dataclass(frozen=True, kw_only=True)
class DealVocabulary:
    nouns: Phrases  # "deal"
    verbs: Phrases  # "move", "update"
    target_markers: Phrases  # "to", "as"
    date_markers: Phrases  # "until"
    doubts: Phrases  # "maybe"
    outcomes: Mapping[str, Phrases]  # By DealStage value. They need no target marker: "we won"
    stages: Mapping[str, Phrases]  # By DealStage value
    other_objects: Phrases  # "their CFO", in "Alder lost their CFO"
    value_markers: Phrases  # "worth"
    relative_changes: Phrases  # "increase ... by"
    close_markers: Phrases  # "expected close"


@dataclass(frozen=True, kw_only=True)
class Vocabulary:
    function_words: frozenset[str]
    generic_words: frozenset[str]  # Too common in record names to identify one: "renewal"
    ambiguous_given_names: frozenset[str]  # Also ordinary words: "Will", "Bill"
    person_markers: Phrases  # "with", after which "will" is a name
    honorifics: Phrases  # "Dr"
    affiliations: Phrases  # "from", in "Ana from Alder"
    project_nouns: Phrases
    filing_prepositions: Phrases  # "under the", in "under the Depot project"

    preambles: Phrases  # "please", "can you"
    closings: Phrases  # "thanks"
    conjunctions: Phrases  # "and then"
    repetitions: Phrases  # "another", in "and another on Tuesday"
    questions: Phrases  # "what", "show"
    negations: Phrases  # "don't"
    cancellations: Phrases  # "delete", "cancel"
    reports: Phrases  # "sent", "scheduled"
    states: Phrases  # "is", in "Ana is away until Monday"
    other_requests: Phrases  # What the assistant cannot do: "reschedule", "create a contact"

    creation_verbs: Phrases  # "schedule a", which a title leaves out
    title_markers: Phrases  # "called"
    dangling_words: Phrases  # "and", which cannot end a title

    task: TaskVocabulary
    meeting: MeetingVocabulary
    email: EmailVocabulary
    deal: DealVocabulary
