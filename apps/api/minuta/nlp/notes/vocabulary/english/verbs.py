"""English verbs and their forms."""

from minuta.nlp.notes.vocabulary.base import VerbForm, Verbs
from minuta.nlp.notes.vocabulary.conjugation import Conjugation, index_conjugations
from minuta.nlp.notes.vocabulary.patterns import split_words

DOCUMENT_VERBS = split_words("""
    amend approve archive attach check circulate complete correct deliver distribute double-check
    draft e-mail edit email fax file finalise finalize finish fix forward issue mail pay post
    prepare print proofread publish redo resend review revise rewrite scan send share sign submit
    summarise summarize translate update upload validate verify write
""")
TASK_VERBS = DOCUMENT_VERBS | split_words("""
    advise analyse analyze announce arrange ask assess assign attend audit book brief calculate call
    cancel chase clarify collect compare compile configure confirm consult contact coordinate create
    define deploy discuss document escalate estimate evaluate examine explore gather hire identify
    implement inform inspect install interview investigate invite invoice join meet message migrate
    negotiate notify onboard order organise organize outline phone ping plan prioritise prioritize
    rebook reconcile recruit refund register remind renegotiate renew repair reply request
    reschedule research reserve resolve respond schedule ship test text
""")
GENERAL_VERBS = split_words("""
    add adjust answer apply bring build buy change chat choose clean close copy cut decide delete
    design develop do download draw drop enter export extend fill find focus follow get give handle
    help import include introduce launch lead list look make move offer open pass pick present
    produce provide pull push put raise read record reduce release remove replace report return run
    save select set show speak start study take talk tell track train transfer visit work
""")
STATIVE_VERBS = split_words("""
    admit agree appreciate assume be bear become believe bet come cost depend die end enjoy excuse
    expect fall feel forget forgive go guess happen hate have hear hope imagine know laugh let like
    live lose love mean mind miss need note notice prefer realise realize recall remember say see
    seem sit sleep sound stand stay suppose survive thank think understand wait want wish wonder
    worry
""")


def conjugate_verb(infinitive: str) -> Conjugation:
    # Stress decides whether a final consonant doubles, so both spellings are indexed.
    stems = [infinitive, infinitive.removesuffix("e"), infinitive + infinitive[-1]]
    return {VerbForm.GERUND: [f"{stem}ing" for stem in stems]}


INFINITIVES = index_conjugations(TASK_VERBS | GENERAL_VERBS, conjugate_verb)


def find_infinitive(word: str, form: VerbForm) -> str | None:
    if form is VerbForm.GERUND:
        return INFINITIVES.get((word, form))
    return word if len(word) > 1 and word.replace("-", "").isalpha() else None


VERBS = Verbs(find_infinitive, TASK_VERBS, DOCUMENT_VERBS, GENERAL_VERBS, STATIVE_VERBS)
