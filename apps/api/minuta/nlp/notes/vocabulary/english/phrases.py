"""English phrases. base.Vocabulary describes each field."""

from minuta.nlp.notes.vocabulary.base import Vocabulary
from minuta.nlp.notes.vocabulary.english.cues import CUES, DELIVERABLE
from minuta.nlp.notes.vocabulary.english.verbs import VERBS
from minuta.nlp.notes.vocabulary.patterns import (
    CAPITALIZED_WORD,
    compile_phrases,
    join_alternatives,
    split_words,
)

CONNECTIVES = split_words("""
    a an and as at because but by for from i if is it's my of or our than the their to we which with
    your
""")
STOP_WORDS = CONNECTIVES | split_words("""
    about absolutely actually after afternoon again agreed ahead all almost along already alright
    also always am another any anybody anyone anything anyway are aren't around away back basically
    be been before being better bit both bye can can't cannot cause certainly come cool could
    couldn't course definitely did didn't do does doesn't doing don't done down each either else
    enough even ever every everybody everyone everything exactly excellent fair finally fine first
    folks get gets getting go goes going gonna good got gotta great guess guys had has hasn't have
    haven't having he he'll he's hello her here here's hey hi him his honestly how however i'd i'll
    i'm i've in into isn't it it'll its just kay kind know last later least less let let's like
    listen little look lot make many may maybe me mean meanwhile might more morning most much must
    myself need needs never next nice no nobody nope not nothing now obviously off oh ok okay on
    once one ones only other otherwise out over own people perfect perhaps please pretty probably
    put quite rather really right said same say second see shall she she'll she's should shouldn't
    since so some somebody someone something soon sorry sort sounds still stuff such sure take thank
    thanks that that'll that's them then there there's these they they'd they'll they're they've
    thing things think this those though thought through too true um understood unfortunately up us
    very wanna want was wasn't way we'd we'll we're we've well were what what's whatever when where
    whether while who why will won't would wouldn't yeah yep yes yet you you'd you'll you're you've
    yourself
""")
NEGATED_AUXILIARY = r"\w+n't(?! worry| forget| hesitate)"
# After "if", these words do not make a statement hypothetical.
POLITE_CONDITION = join_alternatives("""
    (?:you|i|we) (?:can|could|want|like|don't mind)|you (?:get|have) a (?:chance|minute|moment)
    possible|it works for you|that's|it's ok|not|so
""")

ENGLISH = Vocabulary(
    stemmer_name="english",
    verbs=VERBS,
    cues=CUES,
    stop_words=STOP_WORDS,
    connectives=CONNECTIVES,
    fillers=compile_phrases(r"""
        mm-hmm|uh-huh|u+h+m*|u+m+|erm?|ah|eh|hm+|(?<!\d )mm+
        (?-i:(?P<initial>[b-hj-z])(?= (?P=initial)))|(?:you know|i mean)(?=,)|(?<=, )like(?=,)
    """),
    discourse_markers=compile_phrases("""
        actually|all right|alright|also|and|anyway|as well|basically|but|cool|hey|great(?=,)|i guess
        i mean|i think|just|'?kay|like|maybe|now|of course|oh|ok|okay|or something|or whatever
        perfect(?=,)|good(?=,)|please|right|so|sure|thanks|then|though|too|well|yeah|yep|yes
        (?<!let )you know|for me|for us|as soon as possible|asap|(?<=, )no$|later|soon|first thing
        at the latest
    """),
    cue_blockers=compile_phrases(rf"""
        (?:not(?! a problem)|never|nobody|doubt|{NEGATED_AUXILIARY})(?: [\w']+){{0,3}}$
        (?<!wondering )(?<!mind )if(?! {POLITE_CONDITION})
        unless|suppose|supposing|imagine|assuming|in case|in theory|hypothetically|let's say
        (?:how(?: much| many| long)?|what|when|where|why|whether|before|after|until|once|so that)$
        (?:maybe|perhaps|hopefully|hope|^do|did you say|why (?:do|should|would))$
    """),
    leading_conditions=compile_phrases("""
        (?:^|(?<=[,:;-] )|(?<=and |but )|(?<=so ))if [^,]{1,100}?(?=,| please| let (?:me|us) know)
    """),
    clause_boundaries=compile_phrases(r"""
        because|'?cause|but|so(?! far)|since|although|which|unless|otherwise|as soon as|and then
        (?<!know )when(?:ever)? (?:you|i) (?:can|get|have)|and if
        (?<!know )if (?:you|i) (?:can|could|want|like|get|don't)
        if (?:possible|that's|it's ok)|and (?:i|we|you|he|she|they|it|that)(?:'\w+)?|thanks?
        (?<=, )(?:i|we|you|he|she|they|it|that|there|this|okay|right|like|just|as|no(?!,))(?:'\w+)?
    """),
    coordinators=compile_phrases("(?:and|then)(?: then| also| just)?"),
    future_markers=compile_phrases("tomorrow|tonight|next|by(?! now)|on|in(?! .*minute)|this"),
    date_attributes=compile_phrases(r"(?:from|of|about|to|since)(?: \S+)?$"),
    non_task_contexts=compile_phrases(r"""
        usually|always|sometimes|normally|(?<!from )now|real quick
        (?:in|for) a (?:second|sec|minute|moment)|one day|some ?day|in this (?:meeting|call)
        on (?:the|my|your) (?:screen|board)|in the chat|here|briefly|at some point
        you should visit
        in a few minutes|at the end(?! of)|once in a while|(?:do|give|in) (?:my|your) presentation
    """),
    title_rewrites=[
        (
            compile_phrases(r"^(send|e-?mail|forward) (?:me|you|us)(?: all| over)? (the|an?|my)"),
            r"\1 \2",
        ),
        (compile_phrases(r"^get (?!back )(.+?)(?: over| across)? to you"), r"send \1"),
    ],
    task_phrases=compile_phrases(r"""
        ^(?:look into|look over|(?:have|take) a(?:nother)? (?:\w+ )?look|find out|figure out)
        ^(?:work (?:together )?on|work out|sort out|fill (?:in|out)|reach out|loop in|come up with)
        ^(?:follow|set|draw|type|write|catch|sync|sign|back|line)(?: it| that)? up
        ^(?:(?:turn|hand) in|go (?:over|through)|get hold of|(?:get|have) (?-i:[A-Z]\w+))
        ^(?:have|set|move|push|delay) (?:an?|the|another) (?:\S+ ){0,3}(?:call|meeting|demo)
        ^(?:have a (?:\w+ )?(?:chat|discussion|conversation)|touch base|(?:stop|come|drop) by)
        ^(?:see (?:if|whether)|keep track of|deal with|work (?:together|with))
        ^(?:have|get) (?:\w+ ){1,3}(?:\w{2,}ed|done|ready|sent)
        ^(?:get (?:back to|with)|get in touch|get together|put together|pull together|take care of)
        ^(?:let (?:\w+ ){1,2}know|give \w+ a (?:call|ring)|keep \w+ (?:posted|informed|updated))
        ^(?:drop|shoot) \w+ an? (?:e-?mail|line|message|note|text)
        ^(?:(?:talk|speak|chat|sit down) (?:to|with)|make sure|think about|(?:focus|concentrate) on)
    """),
    non_task_phrases=compile_phrases(r"""
        ^(?:\w+ ){1,3}(?:water|coffee|tea|beer|snack|sandwich|lunch|break|seat|nap|bathroom)$
        (?:my|your) (?:screen|camera|mic|microphone)|(?:next|previous|this|last) slide|(?:un)?mute
        ^(?:open|close|shut|get|dim) the (?:door|window|blinds|lights?|meeting)|whiteboard
        ^(?:open|pull up|bring up) (?:the|my) (?:\w+ )?(?:deck|file|presentation|slides|spreadsheet)
        ^(?:get back to work|give \w+ a hand|let (?:me|us) know$|meet(?: you| again)+(?! on| at))
        ^(?:end|finish|adjourn) (?:the|this) meeting|to an? (?:end|close)
        ^(?:move on|carry on|hold on|hang on|wrap|get started$|get going|kick (?:\w+ )?off|recap)
        ^(?:start|begin|finish|stop|continue)(?: with| by| off| there| here| the meeting|$)
        ^(?:repeat|speak up|introduce (?:my|your|our)sel\w+|call it|leave it|finish up with)
        ^(?:take (?:the )?(?:notes|minutes)|write (?:it |that )?down|turn (?:it )?over to)
        ^(?:invite .+ to (?:present|speak|talk)|inform you (?:about|that))
        ^(?:(?:walk|take|talk|run) (?:you|us|me) through|(?:tell|show) (?:you|us|me)|explain)
        ^(?:talk about|hand (?:it )?over|give (?:me|us) (?:a|one) (?:sec|second|minute|moment))
        ^(?:ask (?:you )?(?:a question|something)|take care$|look forward|catch you)
        ^(?:talk to you$|play|watch|get \w+ed$)|the floor$|your help$|if you need (?:\w+ )?help
        any (?:other |further )?questions|^keep(?! track| \w+ (?:posted|informed|updated))
        my regards|my (?:kids?|son|daughter|wife|husband|mum|mom|dad|parents|family|dog)
        the (?:beach|gym)|^check (?:it|this) out|^\w+ anything$|^(?:zoom|scroll) (?:in|out|up|down)
        ^give (?:\w+ )?(?:an example|(?:a|another|a few more) minutes?)|my (?:point|thought)$
        ^record (?:this|the) (?:call|meeting|session)|^(?:run|jump|hop) \w+ (?:another|my next)
    """),
    agenda_phrases=compile_phrases("""
        (?:discuss|go (?:over|through)|present|cover|review|(?:have|take) a look)(?!.* with )
    """),
    placeholder_titles=compile_phrases("""
        (?:do|handle|take|take care of|sort|get|try|own)(?: it| that| this| so)?(?: one| done| out)?
    """),
    inquiry_titles=compile_phrases("""
        (?P<verb>look into|find out|check|double-check|investigate)(?: on)?(?: it| that| this)?
    """),
    missing_objects=compile_phrases(r"^[\w-]+ (?:it|(?:them|that|those)(?=$| to| over| with))"),
    deliverables=compile_phrases(rf"(?:the|an?|my|your|our|their) (?:\w+ )?{DELIVERABLE}s?"),
    parties=compile_phrases(f"""
        (?:accountant|bank|client|customer|department|lawyer|partner|supplier|team|vendor)s?
        agency|finance|legal|management|{CAPITALIZED_WORD}
    """),
    acceptances=compile_phrases("""
        ^(?:sure|yes|yeah|yep|ok|okay|alright|all right|absolutely|certainly|definitely|fine|done)
        of course|will do|can do|no problem|on it|got it|happy to|sounds good|consider it done
    """),
    volunteer_replies=compile_phrases("""
        leave (?:it|that) (?:with|to) me|i'm on it|^(?:i can|i will|me)(?=[.!]?$)
    """),
    refusals=compile_phrases(r"""
        ^no(?=[.!]?$)|^(?:(?:no|sorry),? )*i (?:can't|cannot|won't)|afraid not
        already (?:did|done|sent)|(?:did|done|sent) (?:it|that) (?:already|yesterday)
    """),
    retractions=compile_phrases(r"""
        never mind|(?:scratch|forget) (?:that|it)|no need(?! to| for)|don't bother
    """),
    planning_markers=compile_phrases("""
        next (?:steps?|meeting|time|call)|action (?:items?|points?)|actions|to-?dos?|follow-ups?
        in the meantime|assignments?|tasks|to (?:recap|sum up|summari[sz]e)|who does what
    """),
    small_talk=compile_phrases(r"""
        hello|hi|bye|goodbye|good (?:morning|afternoon|evening)|thanks?|welcome|how are you
        (?:hear|see) (?:me|you)|(?:your|good|nice|great) (?:weekend|holiday|trip)|weather|coffee
        (?:my|your) (?:screen|camera|microphone)|on mute|next slide|get started|some water|lunch
        ^let me|^sorry|you should (?:see|visit)|my name is|give me a (?:second|minute|moment)
    """),
    conversational_words=compile_phrases(r"""
        (?:i|you)(?:'\w+)?|me|my|your|like|things?|stuff|something|(?:kind|sort) of|maybe|here|this
        yeah|okay|well|just|'?cause|those|these|[b-hj-z]|^(?:it|that|they|he|she|or|which)(?:'s)?
    """),
    decisions=compile_phrases(r"""
        (?:we|i|they)(?:'ve| have)?(?: all| also| just)? (?:decided|agreed|chose|chosen|settled on)
        (?:it's|that's|it is|it was|is) (?:decided|agreed|settled|approved)|decision is|^agreed
        (?:let's|we'll|we will|we're|we are)(?: going to| gonna)? (?:go|stick)(?:ing)? (?:with|for)
        (?:let's|we'll|we will) (?:keep|drop|postpone|stay with)|we (?:all )?agree
    """),
    open_questions=compile_phrases(r"""
        open (?:question|issue|point)|(?:still|remains) (?:open|unclear|undecided)|up in the air
        (?:haven't|have not|not yet|hasn't been) (?:decided|agreed)|to be (?:decided|confirmed)
        (?:still|yet) (?:need to |have to |to )decide
        (?:we|still) (?:don't|do not) know (?:yet )?(?:if|whether|who|when|how|what|which)
        (?:not sure|not clear|unclear) (?:yet )?(?:whether|who|when)
    """),
    non_answers=compile_phrases("""
        (?:don't|do not) know|no idea|not sure|good question|hard to say|we'll see|nobody knows
    """),
)
