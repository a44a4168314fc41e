"""The English constructions that introduce an action."""

from minuta.nlp.notes.vocabulary.base import ActionKind, Cue, VerbForm
from minuta.nlp.notes.vocabulary.patterns import (
    BEFORE_FINAL_VERB,
    CAPITALIZED_WORD,
    CLAUSE_START,
    DATE_MASK,
    IN_QUESTION,
    NAME,
    SHORT_PHRASE,
    join_alternatives,
)

DELIVERABLE = join_alternatives("""
    agenda|agreement|budget|contract|deck|document|draft|estimate|figure|file|forecast|invite
    invoice|link|list|minutes|notes|numbers|order|plan|presentation|proposal|quote|report|slide
    checklist|nda|results|roadmap|sow|specification|(?:spread)?sheet|summary|timeline
""")
ADVERB = join_alternatives(rf"""
    actually|again|all|also|basically|both|certainly|definitely|each|first|just|kindly|maybe|now
    perhaps|personally|please|possibly|probably|quickly|really|still|then|together|{DATE_MASK}+
    at least|either|further|greatly|however|mainly|obviously|of course|simply|very much
    (?:kind|sort) of|i (?:think|guess)|once again|therefore|gladly|jointly
""")
AUXILIARY = join_alternatives(r"""
    be able to|be sure to|get to|go ahead and|go (?:away |off )?and|have to|make sure (?:to|i|you)
    need to|remember to|try (?:to|and)|do is(?: to)?|feel free to|plan to|come(?: and)?(?! up)
    see if (?:i|we|you) can|continue to|aim to|take (?:an|the) action to|see (?:\w+ ){1,4}and
    take (?:a (?:moment|minute)|a few minutes|(?:some |the )?time) to|double(?= check)
""")
ADVERBS = rf"(?: {ADVERB}){{0,3}}"
# The words that may separate a cue from its verb.
GAP = rf"(?:,? (?:{ADVERB}|{AUXILIARY})){{0,4}},? "
OPENER = "(?:and|or|so|then|also|just|okay|hey|but|now|try (?:to|and)|go ahead and)"
START = rf"{CLAUSE_START}(?:{OPENER} ){{0,3}}"
# Many verbs are also nouns, so the next word has to start an object or be a particle.
BEFORE_OBJECT = (
    r"(?=[\w-]+ (?:the|an?|my|your|our|me|us|him|her|them|it|this|these|those|some|all"
    rf"|up|out|back|with|into|sure|together|in the|(?:to )?{CAPITALIZED_WORD})\b)"
)

BE = rf"(?:'m|'re|'s| am| are| is){ADVERBS}"
WILL = rf"{ADVERBS}(?:'ll| will| shall|{BE} (?:going to|gonna|planning to)| (?:plan|intend)s? to)"
MUST = (
    rf"{ADVERBS}(?: needs? to| ha(?:ve|s) to|(?:'ve| have)? got(?: to|ta)| must|{BE} supposed to)"
)
NOT_PAST = r"(?!.{0,100}\b(?:but|yesterday|last (?:week|month|year))\b)"
PROMISED = rf"(?:(?: has)? (?:agreed|promised) to| said(?: that)? s?he(?:'d| would)){NOT_PAST}"
IN_CHARGE = rf"(?:{BE}|{WILL} be) (?:in charge of|responsible for)"
PROGRESSIVE = rf"{GAP}(?:be|start|keep|continue|take care of|handle){GAP}"
YOU = r"you(?: two| guys| folks| all)?"
# "you, Rui, will" and "you as the host will"
YOU_AS_SUBJECT = rf"{YOU}(?:,? (?:as (?:\w+ ){{0,3}}\w+|(?:and )?{CAPITALIZED_WORD}),?){{0,2}}"
WE = r"(?:we|someone|somebody|everyone|everybody|\w+ of us)"
# Agent nouns ("the lawyer", but not "the server"), job acronyms and groups of people.
ROLE = join_alternatives(r"""
    (?!browser|computer|printer|scanner|sensor|server|user)\w+(?:er|or|ist|ant|yst)s?
    c[efot]o|pm|vp|agency|bank|client|department|expert|person|team
""")
THIRD_PARTY = rf"(?<!think )(?:he|she|(?:the|my|our|their) (?:\w+ ){{0,2}}(?:{ROLE}))"
GENERIC_SUBJECT = "(?:clients|customers|employees|students|users|visitors)"
NAMED_PERSON = (
    rf"(?:{CLAUSE_START}|(?:and|so|then|that(?:'s)?|think|also|but|okay|next \w+) )"
    rf"(?!the |{GENERIC_SUBJECT} ){NAME}"
)
# The comma ends an apposition: "my assistant, Rui, will".
SUBJECT = rf"(?:{THIRD_PARTY}|{NAMED_PERSON})(?: {CAPITALIZED_WORD})?,?"
# A noun phrase with a determiner, or a plural without one.
PASSIVE_SUBJECT = r"(?P<object>(?:the|an?|our|your)(?: (?!never)[\w-]+){1,3}?|(?:\w+ )??\w{4,}s)"
PASSIVE = rf"(?:{START}|(?:and|so|but|think) ){PASSIVE_SUBJECT}"
BEFORE_DELIVERABLE = rf"(?=(?:the|an?|my|our) (?:\w+ )?{DELIVERABLE}s?\b)"
GOOD = "(?:best|good|great|helpful|ideal|useful|wise|worthwhile|a good idea)"
WOULD_BE_GOOD = f"(?:would|might|may) be {GOOD}"
APPOINTMENT = (
    r"(?=(?:an? (?:[\w-]+ ){0,2})?(?:call|meeting|demo|chat|interview|visit|lunch|dinner)\b)"
)

COMMITMENT = join_alternatives(rf"""
    i{WILL}
    i (?:promise|agree|commit) to
    i(?:'m|'ve)? (?!think|believe|guess|hope|know|hear|feel)[^,;]{{1,80}}?,? (?:and|but) will
    (?:remind me|my (?:action|task|job) is) to
""")
OFFER = join_alternatives(rf"""
    i{MUST}
    i{ADVERBS} (?:can|should)|i'd better|(?:shall|should|can) i(?! get| have)|let me|mind if i
    i(?:{BE}|(?:'d| would|{WILL}) be) (?:very )?(?:happy|glad|available) to
    (?:wants?|like|needs?) me to
""")
REQUEST = join_alternatives(rf"""
    would {YOU} (?:please|be (?:able|willing|so kind as) to)|are you able to|please|pls
    (?:can|could|will) (?:(?:one|both|either|each) of )?(?:{YOU}|someone|somebody|anyone)
    if {YOU} (?:can|could|would)(?! like)
    (?:like|want|need|ask|asking|invite|encourage|urge|remind) (?:{YOU}|everyone|everybody) to
    (?:ask|asks|asked|request|suggest) that {YOU}
    who (?:can|wants to)|(?:don't|do not) forget to|a reminder to
    (?:{GOOD}|like|love|possible) for (?:both of )?{YOU} to
    (?:any chance|any way|do you think|hope|hoping)(?: that)? {YOU} (?:can|could|will|would)
    {START}(?:remember to|be sure to|make sure (?:to|you))|(?:maybe|perhaps) {YOU} (?:can|could)
""")
DELEGATION = join_alternatives(rf"""
    {YOU_AS_SUBJECT}{WILL}(?!{ADVERBS} (?:get (?!to)|receive|find (?!out)))
    your (?:action|task|job|assignment)(?: is|{WILL} be) to|every(?:one|body){MUST}
""")
OBLIGATION = rf"(?:{WE}{MUST}|(?:next step|action item) (?:is|will be) to|^need to)"
PLAN = rf"(?:{WE}{WILL}|plan is to|we(?:'ve| have)? (?:agreed|decided) to)"
AVAILABLE = (
    rf"(?:{YOU}|everyone|folks){ADVERBS} (?:(?:be )?(?:available|free)|have (?:\w+ )?time){ADVERBS}"
)
PROPOSAL = join_alternatives(rf"""
    let'?s|let us|why don't we|(?:can|could|shall|should) we
    (?:when )?(?:do {YOU} want|would {YOU} like|(?:are |do |would )?{AVAILABLE}) to
    (?:(?:would it be|is it) |^)possible to|^want to|you want to{IN_QUESTION}
""")
SUGGESTION = join_alternatives(rf"""
    (?:{WE}|{YOU}){ADVERBS} (?:should|can|could|ought to)
    (?:{WE}|{YOU}) (?:may|might) (?:want|need) to|feel free to|(?:don't|do not) hesitate to
    {WOULD_BE_GOOD} (?:(?:for us )?to|if we(?: can| could)?)
    (?:suggest|propos|recommend)(?:e|ed)?(?: that)? (?:we|you)
    (?:suggestion|recommendation) (?:is|would be) to|{START}who{WILL}
    it{BE} (?:very )?(?:critical|essential|imperative|important) (?:to|that (?:we|you))
""")
WOULD_LIKE = rf"(?:'d| would){ADVERBS} (?:like|love|appreciate)"
WISH = rf"(?:i|we|and){ADVERBS}(?:{WOULD_LIKE}(?: the opportunity)?| want| just wanted) to"
# What precedes "the budget" in "for you, the budget" or "and Rui on the budget".
VERBLESS_ALLOCATION = join_alternatives(rf"""
    (?:(?:for|and) (?:{YOU}|{THIRD_PARTY})|and {NAME})(?:,| on|,? it's|,? it{WILL} be)
    {YOU}(?:{BE} on| get)
""")

CUES = [
    Cue(ActionKind.COMMITMENT, VerbForm.INFINITIVE, COMMITMENT + GAP),
    Cue(ActionKind.COMMITMENT, VerbForm.GERUND, rf"i{WILL}{PROGRESSIVE}"),
    Cue(ActionKind.COMMITMENT, VerbForm.GERUND, rf"i{BE} ", needs_future_date=True),
    Cue(
        ActionKind.COMMITMENT,
        VerbForm.INFINITIVE,
        rf"i{ADVERBS} owe you {BEFORE_DELIVERABLE}",
        implied_verb="send",
    ),
    Cue(
        ActionKind.COMMITMENT,
        VerbForm.INFINITIVE,
        rf"(?:i|you){WILL} have {BEFORE_DELIVERABLE}",
        needs_future_date=True,
        implied_verb="provide",
    ),
    Cue(
        ActionKind.OFFER,
        VerbForm.INFINITIVE,
        rf"i{ADVERBS}(?: have|'ve got) {BEFORE_DELIVERABLE}{PASSIVE_SUBJECT} to "
        + BEFORE_FINAL_VERB,
        needs_listed_verb=True,
    ),
    Cue(ActionKind.OFFER, VerbForm.INFINITIVE, OFFER + GAP),
    Cue(ActionKind.REQUEST, VerbForm.INFINITIVE, REQUEST + GAP),
    Cue(
        ActionKind.REQUEST,
        VerbForm.GERUND,
        rf"(?:(?:would|do) you mind{GAP}|{REQUEST}{PROGRESSIVE})",
    ),
    Cue(ActionKind.REQUEST, VerbForm.IMPERATIVE, "(?=let (?:me|us) know)"),
    Cue(ActionKind.DELEGATION, VerbForm.INFINITIVE, DELEGATION + GAP),
    Cue(
        ActionKind.DELEGATION,
        VerbForm.GERUND,
        rf"{YOU_AS_SUBJECT}(?:(?:{WILL}|{MUST}){PROGRESSIVE}|{IN_CHARGE} )",
    ),
    Cue(
        ActionKind.INSTRUCTION,
        VerbForm.INFINITIVE,
        rf"(?:{YOU_AS_SUBJECT}{MUST}|(?:why don't|would) {YOU}){GAP}",
        needs_listed_verb=True,
    ),
    Cue(ActionKind.OBLIGATION, VerbForm.INFINITIVE, OBLIGATION + GAP),
    Cue(ActionKind.OBLIGATION, VerbForm.PARTICIPLE, rf"{PASSIVE}(?:{MUST}| should){GAP}be{GAP}"),
    Cue(
        ActionKind.OBLIGATION,
        VerbForm.INFINITIVE,
        rf"(?:i|we){ADVERBS} need to know ",
        implied_verb="find out",
    ),
    Cue(
        ActionKind.OBLIGATION,
        VerbForm.INFINITIVE,
        rf"{PASSIVE}{MUST}{GAP}be(?= ready) ",
        implied_verb="get",
    ),
    Cue(ActionKind.PLAN, VerbForm.INFINITIVE, PLAN + GAP),
    Cue(ActionKind.PLAN, VerbForm.GERUND, rf"we{WILL}{PROGRESSIVE}"),
    Cue(ActionKind.PLAN, VerbForm.GERUND, rf"we{BE} ", needs_future_date=True),
    Cue(ActionKind.PLAN, VerbForm.PARTICIPLE, rf"{PASSIVE}{WILL}{GAP}be ", needs_task_verb=True),
    Cue(ActionKind.PROPOSAL, VerbForm.INFINITIVE, PROPOSAL + GAP),
    Cue(
        ActionKind.PROPOSAL,
        VerbForm.GERUND,
        rf"(?:(?:how|what) about|any chance of|you be interested in) {BEFORE_OBJECT}",
    ),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"{SUBJECT}(?:{WILL}|{MUST}|{PROMISED}| should){GAP}",
        needs_listed_verb=True,
    ),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"(?:(?:i|we)(?:'d like| would like| want| need)|{WOULD_BE_GOOD} for) "
        rf"(?:{THIRD_PARTY}|{NAME}) to{GAP}",
        needs_listed_verb=True,
    ),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"(?:action(?: item| point)?|task|to-?do) for {NAME}(?:[:,]| is to) ",
        needs_listed_verb=True,
    ),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"(?:agreed|decided)(?: that)? {NAME} would{GAP}",
        needs_listed_verb=True,
    ),
    Cue(ActionKind.ASSIGNMENT, VerbForm.GERUND, rf"{SUBJECT}(?:{WILL}{PROGRESSIVE}|{IN_CHARGE} )"),
    Cue(
        ActionKind.REQUEST,
        VerbForm.INFINITIVE,
        rf"(?:i|we){ADVERBS} need (?=the |an answer|a decision)",
        needs_future_date=True,
        implied_verb="provide",
    ),
    Cue(
        ActionKind.REQUEST,
        VerbForm.INFINITIVE,
        rf"(?:(?:i|we){ADVERBS}(?: need|{WOULD_LIKE}(?: to hear| to get)?) (?=your )"
        r"|(?:can|could|may) i (?:get|have) (?=(?:the|your|a copy) ))",
        implied_verb="provide",
    ),
    Cue(
        ActionKind.REQUEST,
        VerbForm.INFINITIVE,
        r"(?:i|we) (?:need|want) (?=(?:it|this|that|these) (?:done|\w+ed)\b)",
        implied_verb="get",
    ),
    Cue(
        ActionKind.PROPOSAL,
        VerbForm.INFINITIVE,
        rf"(?:{AVAILABLE} for|(?:how|what) about|i (?:suggest|propose)) {APPOINTMENT}",
        implied_verb="schedule",
    ),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        # In the present tense, the same words describe a standing role.
        f"{SUBJECT}(?={WILL}){IN_CHARGE} ",
        implied_verb="handle",
    ),
    Cue(ActionKind.DELEGATION, VerbForm.INFINITIVE, f"{YOU}{IN_CHARGE} ", implied_verb="handle"),
    Cue(
        ActionKind.ALLOCATION,
        VerbForm.INFINITIVE,
        rf"{VERBLESS_ALLOCATION} (?=the{SHORT_PHRASE})",
        implied_verb="handle",
    ),
    Cue(
        ActionKind.ALLOCATION,
        VerbForm.INFINITIVE,
        rf"{NAMED_PERSON} (?:gets|takes|owns) (?=the )",
        implied_verb="handle",
    ),
    Cue(ActionKind.ALLOCATION, VerbForm.INFINITIVE, rf"{START}{YOU} ", needs_task_verb=True),
    Cue(ActionKind.ALLOCATION, VerbForm.GERUND, rf"(?:{YOU}|{SUBJECT}){BE} ", needs_task_verb=True),
    Cue(ActionKind.SUGGESTION, VerbForm.INFINITIVE, SUGGESTION + GAP, needs_listed_verb=True),
    Cue(
        ActionKind.SUGGESTION,
        VerbForm.INFINITIVE,
        rf"{NAMED_PERSON} (?:can|could){GAP}",
        needs_task_verb=True,
    ),
    Cue(ActionKind.SUGGESTION, VerbForm.GERUND, "(?:suggest|propose|recommend) "),
    Cue(ActionKind.WISH, VerbForm.INFINITIVE, WISH + GAP, needs_listed_verb=True),
    Cue(ActionKind.INSTRUCTION, VerbForm.IMPERATIVE, START + BEFORE_OBJECT, needs_listed_verb=True),
    Cue(
        ActionKind.INSTRUCTION,
        VerbForm.IMPERATIVE,
        f"(?:so|but) {BEFORE_OBJECT}",
        needs_task_verb=True,
    ),
]
