"""The English constructions that introduce an action."""

from minuta.nlp.notes.vocabulary.base import ActionKind, Cue, VerbForm
from minuta.nlp.notes.vocabulary.patterns import (
    CAPITALIZED_WORD,
    CLAUSE_START,
    DATE_MASK,
    NAME,
    join_alternatives,
)

ADVERB = join_alternatives(rf"""
    actually|again|all|also|basically|both|certainly|definitely|each|first|just|kindly|maybe|now
    perhaps|personally|please|possibly|probably|quickly|really|still|then|together|{DATE_MASK}+
""")
AUXILIARY = join_alternatives("""
    be able to|be sure to|get to|go ahead and|go (?:away |off )?and|have to|make sure (?:to|i|you)
    need to|remember to|try (?:to|and)|do is(?: to)?|feel free to|plan to|come(?: and)?(?! up)
""")
ADVERBS = rf"(?: {ADVERB}){{0,3}}"
# The words that may separate a cue from its verb.
GAP = rf"(?:,? (?:{ADVERB}|{AUXILIARY})){{0,4}},? "
START = rf"{CLAUSE_START}(?:(?:and|or|so|then|also|just|okay|hey|but|now|try (?:to|and)) ){{0,3}}"

BE = rf"(?:'m|'re|'s| am| are| is){ADVERBS}"
WILL = rf"{ADVERBS}(?:'ll| will| shall|{BE} (?:going to|gonna|planning to)| (?:plan|intend)s? to)"
MUST = (
    rf"{ADVERBS}(?: needs? to| ha(?:ve|s) to|(?:'ve| have)? got(?: to|ta)| must|{BE} supposed to)"
)
IN_CHARGE = r"(?:in charge of|responsible for)"
YOU = r"you(?: two| guys| all)?"
WE = r"(?:we|someone|somebody)"
# Agent nouns ("the lawyer", "our accountant") and groups of people.
ROLE = r"\w+(?:er|or|ist|ant|yst)s?|client|team|department|person|agency|bank"
THIRD_PARTY = rf"(?<!think )(?:he|she|(?:the|our|their) (?:\w+ ){{0,2}}(?:{ROLE}))"
NAMED_PERSON = rf"(?:{CLAUSE_START}|(?:and|so|then|that|think|also|but|okay) ){NAME}"

COMMITMENT = join_alternatives(rf"""
    i{WILL}
    i (?:promise|agree|commit) to
    (?:remind me|my (?:action|task|job) is) to
""")
OFFER = join_alternatives(rf"""
    i{MUST}
    i{ADVERBS} (?:can|should)|i'd better|(?:shall|should) i|let me
    i(?:{BE}|(?:'d| would|{WILL}) be) (?:very )?(?:happy|glad|available) to
    (?:want|like) me to
""")
REQUEST = join_alternatives(rf"""
    would {YOU} please
    (?:can|could|will) (?:(?:one|both|either|each) of )?(?:{YOU}|someone|somebody)
    if {YOU} (?:can|could|would)
    (?:like|want|need|ask|asking) {YOU} to|(?:ask|asks|asked|request|suggest) that {YOU}
    who (?:can|wants to)|(?:are you|would you be) able to|please|(?:don't|do not) forget to
    {YOU}{WILL}(?!{ADVERBS} (?:get (?!to)|receive|find (?!out)))
    (?:possible|good|great|useful) for {YOU} to|(?:any chance|do you think|hope) {YOU} (?:can|could)
    {START}(?:remember to|be sure to|make sure (?:to|you))|(?:maybe|perhaps) {YOU} (?:can|could)
""")
OBLIGATION = rf"(?:{WE}{MUST}|(?:next step|action item) (?:is|will be) to)"
PLAN = join_alternatives(rf"""
    {WE}{WILL}|plan is to
    let'?s|let us|why don't we|we(?:'ve| have)? (?:agreed|decided) to
""")
SUGGESTION = join_alternatives(rf"""
    (?:{WE}|{YOU}){ADVERBS} (?:should|can|could|ought to)
    (?:can|could|shall|should) we|(?:do you want|would you like) to|feel free to
    (?:{WE}|{YOU}) (?:may|might) (?:want|need) to
    (?:would|might) be (?:good|great|useful|helpful) (?:to|if we could)
    (?:suggest|propose|recommend)(?: that)? we|(?:suggestion|recommendation) (?:is|would be) to
    (?:i|we|and){ADVERBS}(?:(?:'d| would){ADVERBS} (?:like|love)| want) to
""")

CUES = [
    Cue(ActionKind.COMMITMENT, VerbForm.INFINITIVE, COMMITMENT + GAP),
    Cue(
        ActionKind.COMMITMENT,
        VerbForm.GERUND,
        rf"i{WILL}{GAP}(?:be|start|keep|take care of|handle){GAP}",
    ),
    Cue(ActionKind.COMMITMENT, VerbForm.GERUND, rf"i{BE} ", needs_future_date=True),
    Cue(ActionKind.OFFER, VerbForm.INFINITIVE, OFFER + GAP),
    Cue(ActionKind.REQUEST, VerbForm.INFINITIVE, REQUEST + GAP),
    Cue(
        ActionKind.REQUEST,
        VerbForm.GERUND,
        rf"(?:(?:would|do) you mind|{REQUEST}{GAP}(?:be|start|keep)|{YOU}{BE} {IN_CHARGE}){GAP}",
    ),
    Cue(ActionKind.REQUEST, VerbForm.IMPERATIVE, "(?=let (?:me|us) know)"),
    Cue(
        ActionKind.INSTRUCTION,
        VerbForm.INFINITIVE,
        rf"(?:{YOU}{MUST}|(?:why don't|would) {YOU}){GAP}",
        needs_listed_verb=True,
    ),
    Cue(ActionKind.OBLIGATION, VerbForm.INFINITIVE, OBLIGATION + GAP),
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
        rf"(?:{WILL}{GAP}be|{BE} {IN_CHARGE}){GAP}",
    ),
    Cue(
        ActionKind.REQUEST,
        VerbForm.INFINITIVE,
        "(?:i|we) need (?=(?:the|your) )",
        needs_future_date=True,
        implied_verb="provide",
    ),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"{NAMED_PERSON}{WILL} be {IN_CHARGE} (?=the )",
        implied_verb="handle",
    ),
    Cue(ActionKind.SUGGESTION, VerbForm.INFINITIVE, SUGGESTION + GAP, needs_listed_verb=True),
    Cue(
        ActionKind.INSTRUCTION,
        VerbForm.IMPERATIVE,
        # Many verbs are also nouns, so the next word has to start an object or be a particle.
        rf"{START}(?=[\w-]+ (?:the|an?|my|your|our|me|us|him|her|them|it|this|these|those|some"
        rf"|up|out|back|with|into|sure|{CAPITALIZED_WORD})\b)",
        needs_listed_verb=True,
    ),
]
