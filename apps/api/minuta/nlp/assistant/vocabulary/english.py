from minuta.nlp.assistant.phrases import AFTER_PUNCTUATION, ANY_WORD, Phrases, build_word_set
from minuta.nlp.assistant.vocabulary.types import (
    DealVocabulary,
    EmailVocabulary,
    MeetingVocabulary,
    TaskVocabulary,
    Vocabulary,
)
from minuta.nlp.dates.types import DayPeriod

CREATE = (
    "(create|add( in)?|make|set( ?up)?|put( in)?|schedule|book|arrange|organi[sz]e|plan|log"
    "|place|include|pencil in|pop|block( out| off)?)"
)
ARTICLE = "(an?|the|another|one more|my|two|some)"
TASK_ADJECTIVE = "(new|quick|urgent|important|follow ?up|recurring|(high|low|top) priority)"
TASK = "(task|to ?do( item)?|reminder|notification|alert|action item)"
MEETING = (
    "(meeting|call|appointment|event|lunch|dinner|breakfast|coffee|demo|interview|catch ?up|sync"
    "|stand ?up|kick ?off|workshop|session|one on one|1:1|check in|visit|chat|conference"
    "|training|presentation|webinar|zoom(?= with)|brunch|drinks|huddle|retro(spective)?"
    "|all hands|off ?site|town hall|debrief|walk ?through|1 on 1)"
)
TASK_VERB = (
    "(call|phone|ring|review|prepare|send|finish|complete|submit|sign|pay|buy|renew|draft|write"
    "|follow ?up|chase|print|file|fix|confirm|approve|invoice|contact|pick up|deliver|ask"
    "|check|update|share|go over|ping|prep|finali[sz]e|get back to|reach out to|circle back"
    "|upload|put together|pull together|look (into|over)|touch base|remind(?! (me|us))|research"
    "|proofread|reconcile|ship|scan|test|deploy|publish|sort out|clean up|wrap up|work on|collect"
    "|order(?! (me|an?|some|from) )|drop off|return|request|register|revise|rewrite"
    "|analy[sz]e|archive|back up|nudge|thank(?! you))"
)
SEND = "(send|forward|write|draft|compose|shoot|drop|fire off)"
EMAIL = "(e ?mail|mail|message|reply|response)"
EMAIL_ADJECTIVE = "(new|quick|short|brief|follow ?up)"
PRONOUN = "(him|her|them)"
NOT_A_RECIPIENT = rf"(?!(me|us|it|the|an?|this|that|from|address|about|{PRONOUN})\b)"
# "Email Rui the contract" dictates no body, and a draft has no attachment.
SEND_DOCUMENT = (
    rf"e ?mail (?!to ){NOT_A_RECIPIENT}\w+ (the|my|our) \w+( \w+(?<!s)(?<!ed))?(?=[\s.]*$)"
)
NAME = f"{ANY_WORD}( {ANY_WORD})??"
IT_IS = "(it's|it is|this is|that's|make it|mark it( as)?|set it to|with|as)( an?)?"

TASK_VOCABULARY = TaskVocabulary(
    cues=Phrases(
        rf"({CREATE}|give|send|need|want)( me)?( {ARTICLE})?( {TASK_ADJECTIVE})* {TASK}s?",
        rf"^\s*((an?|another) )?({TASK_ADJECTIVE} )*(?!todo ){TASK}",
        r"^\s*another( one)?(?= to )",
        rf"^\s*todo(?= {TASK_VERB} )",
        "be reminded",
        r"remind (me|us)(?! (what|who|where|which|how)\b)",
        "(make|take|add|leave) a note",
        "note to self",
    ),
    indirect_cues=Phrases(
        "(don't|do not)( let me)? forget",
        "remember(?= (to|that))",
        "(alert|notify) me(?! if )",
        "(tell|ping|nudge) me( later)?(?= to )",
    ),
    obligations=Phrases("((i|we)( still)? )?(need to|have to|must|gotta)", "i('ve got to| should)"),
    verbs=Phrases(
        TASK_VERB,
        SEND_DOCUMENT,
        f"(have|get) {NOT_A_RECIPIENT}{NAME}( to)? {TASK_VERB}|make sure",
        f"{CREATE}( {ANY_WORD}){{1,3}} for (the|our)( {ANY_WORD})? {MEETING}",
    ),
    general_verbs=Phrases(r"(get|give|run|take|bring|fill|post|clean|sort|install)(?! (me|us)\b)"),
    inquiries=Phrases("(check|see|find out) (if|whether)"),
    delegations=Phrases(
        f"have {NAME}(?= {TASK_VERB} )|get {NAME} to",
        f"{NAME} (needs to|has to|must|should)(?= {TASK_VERB} )",
    ),
    containers=Phrases(
        "(to|on|in|onto) (my|the) (tasks|reminders|(task|to ?do|reminders?) list|to ?dos?)",
        f"as an? {TASK}|on my list",
    ),
    title_connectors=Phrases(
        "for me|to remind me|reminding me|so (that )?i|please|saying|to|that|about|of|for",
        "(i|we) (need to|have to|must|should)|(the|a) task",
    ),
    assignments=Phrases("(and )?(assign(ed)?|delegated?)( it| this)? to", r"^\s*for"),
    assignment_verbs=Phrases("(assign|delegate)( the| an?)?( task)?"),
    priorities={
        "low": Phrases(
            f"({IT_IS} )?(low(est)? prio(rity)?|priority:?( is| to)? low)",
            f"({IT_IS} )?(not|non|it isn't)( very| that)? (urgent|important)",
            "(there's )?no (rush|hurry)|when(ever)? i (can|have time)",
        ),
        "normal": Phrases(f"({IT_IS} )?((normal|medium) priority|priority:? (normal|medium))"),
        "high": Phrases(
            f"({IT_IS} )?((high(est)?|top) prio(rity)?|priority:?( is| to)? high)",
            f"({IT_IS} )?((very|really|super) )?(?<!the\\s)urgent(ly)?",
            rf"({IT_IS} )?((very|really) )?(important|critical)(?=\s*($|[,.:!])| {TASK})",
            "asap|as soon as possible",
        ),
    },
)

MEETING_VOCABULARY = MeetingVocabulary(
    cues=Phrases(
        rf"{CREATE}( (?!(for|of) (the|our) ){ANY_WORD}){{1,5}}? (?<!to\s){MEETING}",
        rf"{CREATE} (?!call (?!with)\w){MEETING}",
        f"(i|we)( have|'ve got| need| want|'d like) an?( {ANY_WORD})? {MEETING}",
        f"invite( {ANY_WORD}){{1,6}} (to|for) an?( {ANY_WORD})? {MEETING}",
        f"(book|block|set up)( {ANY_WORD}){{0,3}} (review|slot|time)",
        f"(book|get|find|grab)( {ANY_WORD}){{1,4}} (minutes|mins?|hours?) with",
        f"block( {ANY_WORD}){{1,4}} (minutes|mins?|hours?)|block( out| off)? for",
        "schedule(?! for)|meet",
    ),
    verbless_cues=Phrases(
        rf"((an?|another|new) )?({ANY_WORD} )?{MEETING} with", f"(new|another) {MEETING}"
    ),
    nouns=Phrases(f"{MEETING}s?|calendar"),
    noun_phrases=Phrases(
        rf"(an? )?((?!(the|my|next)\b){ANY_WORD} )?{MEETING}",
        rf"(?!(the|my|next|i|we)\b){ANY_WORD} (review|planning)(?=\s*$|\s+(with|in|at|for) )",
    ),
    attendee_markers=Phrases("with"),
    topic_markers=Phrases(f"about|regarding|to (discuss|talk|look|plan|{TASK_VERB})"),
    containers=Phrases("(to|on|in|into|onto)( my| the| our)? (calendar|schedule|diary)"),
    meals={DayPeriod.MORNING: Phrases("breakfast"), DayPeriod.EVENING: Phrases("dinner|drinks")},
    link_markers=Phrases("(the )?((call|meeting|video) )?(link|url)( is)?|at|on|via|using|with"),
    location_markers=Phrases("(with )?(the )?(location|venue)( is)?"),
    location_prepositions=Phrases(
        "(at|in)( the)?", r"(on|via|over)(?= (zoom|teams|(google )?meet))"
    ),
    location_nouns=Phrases(
        "offices?|(board)?room|hq|headquarters|cafe|restaurant|hotel|lobby|building|floor|street",
        "warehouse|airport|home|house|zoom|teams|(google )?meet",
    ),
    location_terminators=Phrases("with|about|regarding|for|to|and|called|titled"),
)

EMAIL_VOCABULARY = EmailVocabulary(
    cues=Phrases(
        rf"{SEND}(?! me\b)( {ANY_WORD}){{0,5}}? {EMAIL}",
        rf"(create|start|prepare|new)( {ARTICLE})?( {EMAIL_ADJECTIVE})* {EMAIL}",
        rf"{SEND}( {ANY_WORD}){{0,6}}? {ANY_WORD}@{ANY_WORD}",
        rf"{SEND}( {ANY_WORD}){{1,2}} a( {EMAIL_ADJECTIVE})? (note|line)|send a note to",
        rf"(?!{SEND_DOCUMENT})(e ?mail|mail|message|tell)(?= {NOT_A_RECIPIENT}\w)",
        rf"let {NOT_A_RECIPIENT}({ANY_WORD} ){{1,4}}know",
        "write( back)? to|reply|respond",
    ),
    channels=Phrases("(by|via|through|over) e ?mail"),
    verbs=Phrases(
        f"{SEND}( back| out| {PRONOUN})?|create|start|prepare|tell|let|ask|respond|{EMAIL}"
    ),
    fillers=Phrases(
        f"((by|via|through|over) )?({ARTICLE} )?({EMAIL_ADJECTIVE} )*{EMAIL}",
        f"a ({EMAIL_ADJECTIVE} )?(note|line)|know|(right )?now",
    ),
    recipient_markers=Phrases("to|for"),
    recipient_separators=Phrases("(and )?(cc|copy(ing)?)( in)?|and( to)?"),
    possessives=Phrases("my|our|the"),
    subject_markers=Phrases("((with|and) )?((the|a) )?subject( line)?( is| of)?|(en)?titled"),
    trailing_subject_markers=Phrases("with (the )?subject( line)?|subject(?=:)"),
    topic_markers=Phrases("(asking )?about|regarding|concerning|re|asking for|to"),
    purposes=Phrases(
        rf"\w+ing {PRONOUN}", "wishing|confirming|apologi[sz]ing|requesting|asking (if|whether)"
    ),
    body_markers=Phrases(
        "((with|and) )?((the|a) )?body( is| saying)?",
        "(with|and) (the )?(message|text)( is)?|(message|text|this|the following)(?=:)",
        "(saying|(and|to) say|(that|which) says)( that)?",
        f"(telling|(and|to) tell) {PRONOUN}( that)?",
        f"(letting|(and|to) let) {PRONOUN} know( that)?",
        rf"(asking(?! (if|whether) )|(and|to) ask)(?! (about|for)\b)( {PRONOUN})?( to)?",
    ),
    body_labels=Phrases(r"(?<!the\s)(?<!your\s)message(?= (?!(of|from|for|to) )\w+ \w)"),
    clause_markers=Phrases("that"),
    spoken_at_sign="at",
    spoken_dot="dot",
)

DEAL_VOCABULARY = DealVocabulary(
    nouns=Phrases("deal|opportunity"),
    verbs=Phrases(
        "move|mark|set|update|change|put|advance|push|close|qualify|make|edit|postpone",
        "raise|increase|bump|lower|reduce|decrease",
    ),
    target_markers=Phrases("(to|as|into|in|at|is|now|stage|status)"),
    date_markers=Phrases("to|until"),
    doubts=Phrases("if|maybe|might|could|hope|almost|nearly"),
    outcomes={
        "lost": Phrases(
            "lost|fell through|is dead|(backed|pulled) out|turned us down",
            "went with (a competitor|another vendor|someone else)",
            "(rejected|declined)(?= (the|our) (proposal|offer|quote))",
        ),
        "won": Phrases(
            r"won|we('ve)?( just| have)? (closed|signed|landed)|^(just )?(closed|landed)",
            f"{AFTER_PUNCTUATION}((just|has|have) )?signed"
            r"(?=\s*($|[.,!])| (the (contract|deal)|for|today|yesterday)\b)",
            "(accepted|approved)(?= (the|our) (proposal|offer|quote))",
        ),
        "qualified": Phrases("qualified|qualify"),
    },
    stages={
        "lead": Phrases("(an? |the )?lead"),
        "proposal": Phrases("proposal|the proposal stage"),
    },
    other_objects=Phrases(
        r"(the|their|its|my|our|an?) (?!deal|opportunity|contract|bid|proposal|offer|quote)\w+"
    ),
    value_markers=Phrases("valued?|worth|amount|price|for"),
    relative_changes=Phrases(
        "(raise|increase|bump|lower|reduce|decrease|up|down) (.* )?by",
        "add( another)?|take|knock|subtract",
    ),
    close_markers=Phrases("close[sd]?|closing|push|postpone|slip(s|ped)"),
)

ENGLISH = Vocabulary(
    function_words=build_word_set(
        """a an the and or but to of for with about at in on by from as into is are was be it its
        this that these i me my we us our you your he him his she her they them their have has do
        does not no if so please what when new up s"""
    ),
    generic_words=build_word_set(
        """project deal opportunity task meeting call email contract renewal proposal review plan
        report invoice order budget pilot launch rollout expansion upgrade update support service
        services sales team office client customer company group inc ltd annual phase demo"""
    ),
    ambiguous_given_names=build_word_set(
        "will bill mark may june april grant chase sue rob pat rose art max hope page drew jack"
    ),
    person_markers=Phrases(
        rf"with( {ANY_WORD} and)?|ask|tell|meet|ping", r"(?<!the\s)(?<!our\s)(call|e ?mail|invite)"
    ),
    honorifics=Phrases("mr|mrs|ms|miss|dr|prof"),
    affiliations=Phrases("from|at|of"),
    project_nouns=Phrases("project"),
    filing_prepositions=Phrases("(in|under)( the)?|(and )?link(ed)?( it)? to( the)?"),
    preambles=Phrases(
        "please|pls|kindly|hey|hi|hello|ok(ay)?|so|oh|um|yes|just|also|now|then|and|minuta",
        "(urgent|important)(?=:)|good (morning|afternoon|evening)",
        "(can|could|would|will) (you|we)|go ahead and|let's|help me( to)?|make sure to",
        f"open( my| the)? (calendar|e ?mail)(?= (and|{CREATE}|{SEND}) )",
        "(i|we)('d like| would like| want| need| have)( you)? to|i (should|must)|(need|have) to",
        "(i )?gotta",
    ),
    closings=Phrases(
        "please|pls|for me|remind me", f"{AFTER_PUNCTUATION}(thanks|thank you|will you|ok(ay)?)"
    ),
    conjunctions=Phrases("and( then| also)?|then|also|plus|but|after that"),
    repetitions=Phrases(r"(another( one)?|one more|again)(?=\s*($|[.,]|with\b))"),
    questions=Phrases(
        "(what|where|who|how)('s)?|when('s)?(?! (i|we) )|which|why|whose|any(thing)?",
        "is|are|am|was|were|did|does|has|(do|have|will|should) (i|we|you|it|there)",
        "show|list|read|display|search|look(?! (into|over) )|know|see|view",
        "(tell|let) (me|us)|open (my|the) calendar|(give|provide)( me)? (information|details)",
        "check( on)? (my|if|for|whether|all|any)|remind me (what|who|where|which|how)",
    ),
    negations=Phrases(
        "((i|we|you) )?(do|did|does|should|would|wo|have|has|is|was)(n't| not)",
        "(there's )?no need( to)?|never( ?mind)?|not|no more",
    ),
    cancellations=Phrases(
        "delete|cancel(l?ed)?|remove|erase|clear|discard|undo|unschedule|stop|scrap|dismiss",
        "call off|get rid of|turn off|forget",
    ),
    reports=Phrases("sent|e ?mailed|wrote|replied|received|scheduled|booked|created"),
    states=Phrases("is|are|am|was|were|i'm|we're|will be"),
    other_requests=Phrases(
        "(add|save|put) .* (to|in|as) (my |a )?(new )?contacts?|(alert|notify) me if",
        rf"re ?schedule|rename|snooze|(move|postpone|push|change)( {ANY_WORD}){{0,3}} {MEETING}",
        rf"(mark|set) .* (as|to) (done|completed?)|(complete|finish)( {ANY_WORD}){{0,3}} {TASK}",
        f"(create|add|new)( {ARTICLE})?( new)? (contact|company|project|deal)(?! {MEETING})",
        f"({ARTICLE} )?{MEETING}( {ANY_WORD}){{0,4}} (was|went)|(i|we) (had|already)",
        f"(great|good|nice|productive) {MEETING}",
    ),
    creation_verbs=Phrases(
        f"({CREATE}|(i|we)( have|'ve got| need| want|'d like))( me| us)?( {ARTICLE})?( new)?",
        "an?|another|new|for",
    ),
    title_markers=Phrases("(en)?titled|called|named|(and )?(call|name) it|with the (title|name)"),
    dangling_words=Phrases("and|but|with|at|by|due|starting|lasting|because|since|it's|it is"),
    task=TASK_VOCABULARY,
    meeting=MEETING_VOCABULARY,
    email=EMAIL_VOCABULARY,
    deal=DEAL_VOCABULARY,
)
