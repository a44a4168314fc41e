"""English verbs and their forms."""

from minuta.nlp.notes.vocabulary.base import VerbForm, Verbs
from minuta.nlp.notes.vocabulary.conjugation import (
    Conjugation,
    index_conjugations,
    parse_replacements,
    replace_ending,
)
from minuta.nlp.notes.vocabulary.patterns import split_words

DOCUMENT_VERBS = split_words("""
    amend approve archive attach check circulate complete correct deliver distribute double-check
    draft e-mail edit email fax file finalise finalize finish fix forward issue mail pay post
    prepare print proofread publish redo redraft resend review revise rewrite scan send share sign
    submit summarise summarize translate update upload validate verify write
""")
TASK_VERBS = DOCUMENT_VERBS | split_words("""
    advise analyse analyze announce arrange ask assess assign attend audit book brief buy calculate
    call cancel chase clarify collect compare compile configure confirm consult contact convince
    coordinate create define deploy discuss document escalate estimate evaluate examine explore
    follow-up gather hire identify implement inform inspect install interview investigate invite
    invoice join meet message migrate negotiate notify obtain onboard order organise organize
    outline phone ping plan postpone prioritise prioritize rebook reconcile recruit redesign refund
    register remind renegotiate renew repair reply request reschedule research reserve resolve
    respond rework schedule ship specify sync test text
""")
GENERAL_VERBS = split_words("""
    accept activate add address adjust allocate answer apply assist bring build change chat choose
    clean close comment connect consider continue copy cover cut decide defer delay delete describe
    design determine develop do download draw drop enable ensure enter execute export extend fill
    find focus follow get give handle help hold import improve include indicate integrate introduce
    launch lead list log look make modify monitor move offer open own participate pass pick place
    present proceed process produce propose provide pull push put raise reach read recommend record
    reduce refine release remove replace report return run save select set show sort speak start
    store study suggest take talk tell track train transfer visit work
""")
STATIVE_VERBS = split_words("""
    admit agree appreciate assume be bear become believe bet come cost depend die end enjoy excuse
    expect fall feel forget forgive go guess happen hate have hear hope imagine know laugh let like
    live lose love mean mind miss need note notice prefer realise realize recall remember say see
    seem sit sleep sound stand stay suppose survive thank think understand wait want wish wonder
    worry
""")
IRREGULAR_PARTICIPLE_ENDINGS = parse_replacements("""
    bring:brought build:built buy:bought choose:chosen do:done draw:drawn make:made pay:paid
    send:sent set:set write:written fy:fied
""")


def conjugate_verb(infinitive: str) -> Conjugation:
    # Stress decides whether a final consonant doubles, so both spellings are indexed.
    stems = [infinitive, infinitive.removesuffix("e"), infinitive + infinitive[-1]]
    participles = [f"{stem}ed" for stem in stems]
    if infinitive.endswith(tuple(IRREGULAR_PARTICIPLE_ENDINGS)):
        participles = [replace_ending(infinitive, IRREGULAR_PARTICIPLE_ENDINGS)]
    return {VerbForm.GERUND: [f"{stem}ing" for stem in stems], VerbForm.PARTICIPLE: participles}


INFINITIVES = index_conjugations(TASK_VERBS | GENERAL_VERBS | STATIVE_VERBS, conjugate_verb)


def find_infinitive(word: str, form: VerbForm) -> str | None:
    if form in {VerbForm.GERUND, VerbForm.PARTICIPLE}:
        return INFINITIVES.get((word, form))
    return word if len(word) > 1 and word.replace("-", "").isalpha() else None


VERBS = Verbs(find_infinitive, TASK_VERBS, DOCUMENT_VERBS, GENERAL_VERBS, STATIVE_VERBS)
