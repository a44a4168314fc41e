"""The English constructions that introduce an action."""

from minuta.nlp.notes.vocabulary.base import ActionKind, Cue, VerbForm
from minuta.nlp.notes.vocabulary.patterns import CLAUSE_START, DATE_MASK, NAME, join_alternatives

ADVERB = join_alternatives(rf"""
    actually|all|also|basically|both|certainly|definitely|each|first|just|kindly|maybe|now|perhaps
    personally|please|possibly|probably|quickly|really|still|then|together|{DATE_MASK}+
""")
AUXILIARY = join_alternatives("""
    be able to|be sure to|get to|go ahead and|go (?:away |off )?and|have to|make sure (?:to|i|you)
    need to|remember to|try (?:to|and)
""")
ADVERBS = rf"(?: {ADVERB}){{0,3}}"
# The words that may separate a cue from its verb.
GAP = rf"(?:,? (?:{ADVERB}|{AUXILIARY})){{0,4}},? "
START = rf"{CLAUSE_START}(?:(?:and|so|then|also|just|okay|but|now) ){{0,3}}"

BE = rf"(?:'m|'re|'s| am| are| is){ADVERBS}"
WILL = rf"{ADVERBS}(?:'ll| will| shall|{BE} (?:going to|gonna|planning to)| (?:plan|intend)s? to)"
MUST = (
    rf"{ADVERBS}(?: needs? to| ha(?:ve|s) to|(?:'ve| have)? got(?: to|ta)| must|{BE} supposed to)"
)
YOU = r"you(?: two| guys| all)?"
WE = r"(?:we|someone|somebody)"
# Agent nouns ("the lawyer", "our accountant") and groups of people.
ROLE = r"\w+(?:er|or|ist|ant|yst)s?|client|team|department|expert|person|agency|bank"
THIRD_PARTY = rf"(?:he|she|(?:the|our|their) (?:\w+ ){{0,2}}(?:{ROLE}))"
NAMED_PERSON = rf"(?:{CLAUSE_START}|(?:and|so|then|that|think|also|but|okay) ){NAME}"

COMMITMENT = join_alternatives(rf"""
    i{WILL}
    i (?:promise|agree|commit) to
    (?:remind me|my (?:action|task|job) is) to
""")
OFFER = join_alternatives(rf"""
    i{MUST}
    i{ADVERBS} (?:can|should)|(?:shall|should) i|let me
    i(?:'m| am|'d be| would be) (?:happy|glad) to
    (?:want|like) me to
""")
REQUEST = join_alternatives(rf"""
    (?:can|could|will|would) (?:(?:one|both|either|each) of )?(?:{YOU}|someone|somebody)
    if {YOU} (?:can|could|would)
    (?:like|want|need|ask|asking) {YOU} to
    are you able to|please|(?:don't|do not) forget to
    {YOU}{WILL}
    {START}(?:remember to|be sure to|make sure (?:to|you))
""")
PLAN = join_alternatives(rf"""
    {WE}(?:{WILL}|{MUST})
    let'?s|let us|we(?:'ve| have)? (?:agreed|decided) to
    (?:next step|action item|plan) (?:is|will be) to
""")
SUGGESTION = join_alternatives(rf"""
    (?:{WE}|{YOU}){ADVERBS} (?:should|can|could|ought to)
    (?:can|could|shall|should) we
    (?:i|we){ADVERBS}(?:(?:'d| would){ADVERBS} (?:like|love)| want) to
""")

CUES = [
    Cue(ActionKind.COMMITMENT, VerbForm.INFINITIVE, COMMITMENT + GAP),
    Cue(
        ActionKind.COMMITMENT,
        VerbForm.GERUND,
        rf"i{WILL}{GAP}(?:be|take care of|handle){GAP}",
    ),
    Cue(ActionKind.COMMITMENT, VerbForm.GERUND, rf"i{BE} ", needs_future_date=True),
    Cue(ActionKind.OFFER, VerbForm.INFINITIVE, OFFER + GAP),
    Cue(ActionKind.REQUEST, VerbForm.INFINITIVE, REQUEST + GAP),
    Cue(
        ActionKind.REQUEST,
        VerbForm.GERUND,
        rf"(?:(?:would|do) you mind|{YOU}{WILL}{GAP}be|{YOU}{BE} in charge of){GAP}",
    ),
    Cue(ActionKind.INSTRUCTION, VerbForm.INFINITIVE, YOU + MUST + GAP),
    Cue(ActionKind.PLAN, VerbForm.INFINITIVE, PLAN + GAP),
    Cue(ActionKind.PLAN, VerbForm.GERUND, rf"we{WILL}{GAP}be{GAP}"),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"(?:{THIRD_PARTY}|{NAMED_PERSON})(?:{WILL}|{MUST}|(?: has)? agreed to| should){GAP}",
        needs_listed_verb=True,
    ),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.GERUND,
        rf"(?:{THIRD_PARTY}|{NAMED_PERSON})"
        rf"(?:{WILL}{GAP}be|{BE} (?:in charge of|responsible for)){GAP}",
    ),
    Cue(ActionKind.SUGGESTION, VerbForm.INFINITIVE, SUGGESTION + GAP, needs_listed_verb=True),
    Cue(
        ActionKind.INSTRUCTION,
        VerbForm.IMPERATIVE,
        # Many verbs are also nouns, so the next word has to start an object or be a particle.
        rf"{START}(?=[\w-]+ (?:the|an?|my|your|our|me|us|him|her|them|it|this|these|those|some"
        r"|up|out|with|into|sure|(?-i:[A-Z]\w+))\b)",
        needs_listed_verb=True,
    ),
]
