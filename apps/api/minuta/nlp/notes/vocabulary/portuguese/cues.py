"""The Portuguese constructions that introduce an action."""

from minuta.nlp.notes.vocabulary.base import ActionKind, Cue, VerbForm
from minuta.nlp.notes.vocabulary.patterns import (
    BEFORE_FINAL_VERB,
    CLAUSE_START,
    DATE_MASK,
    IN_QUESTION,
    NAME,
    SHORT_PHRASE,
    join_alternatives,
)

DELIVERABLE = join_alternatives("""
    acordo|agenda|apresentação|arquivo|ata|boleto|contrato|convite|cotação|cronograma|documento
    encomenda|estimativa|fatura|ficheiro|link|lista|minuta|nota fiscal|número|orçamento|pauta
    pedido|planilha|plano|proposta|rascunho|relatório|resumo|slide|tabela
""")
ADVERB = join_alternatives(rf"""
    ainda|aí|depois|então|já|lá|logo|mesm[oa]|primeiro|só|também|por favor|{DATE_MASK}+
""")
CLITIC = r"(?:me|te|lhes?|nos|vos)"
AUXILIARY = join_alternatives("""
    tentar|ter (?:de|que)|precisar(?: de)?|tratar de|conseguir|poder|voltar a|continuar a
    ver se consigo
""")
ADVERBS = rf"(?: {ADVERB}){{0,3}}"
# The words that may separate a cue from its verb.
GAP = rf"(?:-{CLITIC})?(?:,? (?:{ADVERB}|{CLITIC}|{AUXILIARY})){{0,4}},? "
START = rf"{CLAUSE_START}(?:(?:e|mas|sim|ok|{ADVERB}) ){{0,3}}"
# Many conjugated verbs are also nouns ("envio", "marca"), so an object has to follow.
OBJECT_START = r"(?:[oa]s?|uma?|aos?|às?|com|pr[oa]|para|d?isso|se)\b"
BEFORE_OBJECT = rf"(?=\w+(?:-(?!se)\w| {DATE_MASK}| {OBJECT_START})|(?:trato|cuido) d)"
BEFORE_DELIVERABLE = rf"(?=\w+ d?[oa]s? {DELIVERABLE})"

YOU = r"(?:vocês?|tu|cê|o senhor|a senhora)"
ROLE = r"\w+(?:dor|dora|ista|eir[oa])|cliente|equip[ae]|time|jurídico|advogad[oa]|gerente|banco"
# The comma ends an apposition: "a minha assistente, Inês, vai".
NAMED_PERSON = rf"(?:{START}|(?:e|que) )(?:[oa] )?{NAME},?"
SUBJECT = rf"(?:el[ae]|(?<!acho que )[oa] (?:{ROLE})|{NAMED_PERSON}){ADVERBS}"
CAN = r"podem?|poderiam?|podiam?|conseguem?"
MUST = r"(?:t[eê]m (?:de|que)|precisam?(?: de)?)"
NOT_PAST = r"(?!.{0,100}\b(?:mas|ontem|passad[oa])\b)"
IN_CHARGE = r"(?:de|encarregad[oa] de|encarregue de|responsável por)"
PASSIVE = (
    rf"(?:{START}|(?:e|mas|que) )(?P<object>[oa]s?(?: (?!não |nunca |já )[\w-]+){{1,4}}?){ADVERBS}"
)
IS_IMPORTANT = "é (?:muito )?(?:essencial|fundamental|importante)"
APPOINTMENT = r"(?=uma (?:\w+ )?(?:chamada|call|reunião|demonstração|conversa|entrevista|visita)\b)"
AVAILABLE = r"(?:(?:tens|t[eê]m) (?:tempo|disponibilidade)|est(?:ás?|ão) (?:disponíve|livre)\w*)"

COMMITMENT = join_alternatives(rf"""
    vou|irei|hei de|prometo|(?:fico|fiquei) {IN_CHARGE}|trato de|cuido de
    (?:me encarrego|encarrego-me) de|(?:me comprometo|comprometo-me) a
""")
OFFER = r"(?:posso|consigo|devo|tenho (?:de|que)|preciso(?: de)?|deixa eu|deix[ae]-me)"
REQUEST = join_alternatives(rf"""
    podes|podias|poderias|consegues|importas?-[ts]e de
    {YOU}{ADVERBS} (?:{CAN})|(?:agradecia|(?:era|seria) (?:bom|ótimo)) se(?: {YOU})? pudesse[sm]?
    (?:{START}|alguém |quem |será que )(?:{CAN}|dá pa?ra(?: {YOU})?){IN_QUESTION}
    não (?:te |se )?esque(?:ças?|çam|ce) de|peço-(?:te|lhe) para|favor
""")
DELEGATION = join_alternatives(rf"""
    vais|ficas {IN_CHARGE}|{YOU}{ADVERBS} (?:vai|vão|ficam? {IN_CHARGE})|[ts]ua tarefa (?:é|será)
""")
OBLIGATION = join_alternatives(rf"""
    temos (?:de|que)|precisamos(?: de)?|é (?:preciso|necessário)|há que|próximo passo é
    falta(?! decidir| definir)
    (?:a gente|alguém){ADVERBS} (?:precisa(?: de)?|tem (?:de|que))
""")
PLAN = rf"(?:vamos|bora|iremos|a gente{ADVERBS} vai|fic[aá]mos de|decidimos|combin[aá]mos(?: de)?)"
PROPOSAL = rf"(?:que tal|(?:podemos|(?:é|seria) possível|{AVAILABLE} para){IN_QUESTION})"
SUGGESTION = join_alternatives(rf"""
    podemos|podíamos|poderíamos|devemos|devíamos|deveríamos|devias|convém|(?:era|seria) bom
    (?:a gente|{YOU}) (?:pode|podia|deve|devia|deveria)|sugiro|proponho|{IS_IMPORTANT}
    {START}quem vai
""")
WISH = "(?:quero|queria|gostaria de|gostava de)"
ASSIGNMENT = join_alternatives(rf"""
    vai|vão|irá|irão|tem (?:de|que)|precisa(?: de)?|(?:fica|ficou) {IN_CHARGE}
    (?:se encarrega|encarrega-se|trata|cuida) de
    (?:(?:disse|falou) que (?:ia|iria|vai)|prometeu){NOT_PAST}
""")

CUES = [
    Cue(ActionKind.COMMITMENT, VerbForm.INFINITIVE, COMMITMENT + GAP),
    Cue(ActionKind.COMMITMENT, VerbForm.FIRST_PERSON, rf"(?:eu|te|lhes?){GAP}"),
    Cue(ActionKind.COMMITMENT, VerbForm.FIRST_PERSON, rf"{START}(?:{BEFORE_OBJECT}|(?=\w+rei\b))"),
    Cue(ActionKind.COMMITMENT, VerbForm.FIRST_PERSON, r"e (?=\w+ vocês?\b)"),
    Cue(ActionKind.COMMITMENT, VerbForm.GERUND, rf"vou estar{GAP}"),
    Cue(ActionKind.COMMITMENT, VerbForm.GERUND, rf"(?:estou|tô){GAP}", needs_future_date=True),
    Cue(
        ActionKind.COMMITMENT,
        VerbForm.INFINITIVE,
        rf"fico{GAP}devendo (?=[oa]s? {DELIVERABLE})",
        implied_verb="mandar",
    ),
    Cue(
        ActionKind.OFFER,
        VerbForm.INFINITIVE,
        rf"tenho (?P<object>(?:[oa]s?|uma?) {DELIVERABLE}s?(?: \w+){{0,2}}) (?:pa?ra|por) "
        + BEFORE_FINAL_VERB,
        needs_listed_verb=True,
    ),
    Cue(ActionKind.OFFER, VerbForm.INFINITIVE, OFFER + GAP),
    Cue(ActionKind.REQUEST, VerbForm.INFINITIVE, REQUEST + GAP),
    Cue(ActionKind.DELEGATION, VerbForm.INFINITIVE, DELEGATION + GAP),
    Cue(
        ActionKind.REQUEST,
        VerbForm.SUBJUNCTIVE,
        rf"(?:precis(?:o|amos)(?: de)?|quero|peço(?:-\w+)?|agradeço) que(?: {YOU})?{GAP}",
    ),
    Cue(ActionKind.REQUEST, VerbForm.IMPERATIVE, rf"(?:por favor|se faz favor|por gentileza){GAP}"),
    Cue(ActionKind.REQUEST, VerbForm.SECOND_PERSON, rf"(?:tu{GAP}|{START}{IN_QUESTION})"),
    Cue(ActionKind.INSTRUCTION, VerbForm.THIRD_PERSON, YOU + GAP),
    Cue(
        ActionKind.INSTRUCTION,
        VerbForm.INFINITIVE,
        rf"(?:(?:tens|{YOU} t[eê]m) (?:de|que)|(?:precisas|{YOU} precisam?)(?: de)?){GAP}",
    ),
    Cue(ActionKind.OBLIGATION, VerbForm.INFINITIVE, OBLIGATION + GAP),
    Cue(
        ActionKind.OBLIGATION,
        VerbForm.PARTICIPLE,
        rf"{PASSIVE} (?:{MUST} (?:ser|estar|ficar)|devem? ser) ",
    ),
    Cue(
        ActionKind.OBLIGATION,
        VerbForm.INFINITIVE,
        "precis(?:o|amos)(?: de)? saber ",
        implied_verb="apurar",
    ),
    Cue(
        ActionKind.OBLIGATION,
        VerbForm.INFINITIVE,
        rf"{PASSIVE} {MUST} (?:estar|ficar) (?=pront[oa])",
        implied_verb="deixar",
    ),
    Cue(ActionKind.PROPOSAL, VerbForm.INFINITIVE, PROPOSAL + GAP),
    Cue(
        ActionKind.PROPOSAL,
        VerbForm.INFINITIVE,
        rf"(?:que tal|{AVAILABLE} para{IN_QUESTION}) {APPOINTMENT}",
        implied_verb="marcar",
    ),
    Cue(ActionKind.PLAN, VerbForm.INFINITIVE, PLAN + GAP),
    Cue(
        ActionKind.PLAN,
        VerbForm.PARTICIPLE,
        rf"{PASSIVE} (?:será|serão|(?:vai|vão) ser) ",
        needs_task_verb=True,
    ),
    Cue(ActionKind.PLAN, VerbForm.PLURAL_FUTURE, ""),
    Cue(ActionKind.PLAN, VerbForm.PLURAL_PRESENT, "", needs_future_date=True),
    Cue(ActionKind.PLAN, VerbForm.THIRD_PERSON, rf"a gente{GAP}", needs_future_date=True),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"{SUBJECT} {ASSIGNMENT}{GAP}",
        needs_listed_verb=True,
    ),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.THIRD_PERSON,
        rf"(?:{START}|e )[oa] {NAME}{GAP}{BEFORE_DELIVERABLE}",
    ),
    Cue(ActionKind.ASSIGNMENT, VerbForm.THIRD_PERSON, rf"{SUBJECT}{GAP}(?=\w+r(?:á|ão)\b)"),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"(?:ação|tarefa|pendência) (?:para(?: [oa])?|pr[oa]|d[oa]) {NAME}(?:[:,]| é) ",
    ),
    # These cues end inside a contraction ("do", "pela"), whose article starts the object.
    Cue(
        ActionKind.REQUEST,
        VerbForm.INFINITIVE,
        "precis(?:o|amos) d(?=[oa]s? )",
        needs_future_date=True,
        implied_verb="providenciar",
    ),
    Cue(
        ActionKind.COMMITMENT,
        VerbForm.INFINITIVE,
        "fico responsável pel(?=[oa]s? )",
        implied_verb="assumir",
    ),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"{SUBJECT} fica responsável pel(?=[oa]s? )",
        implied_verb="assumir",
    ),
    Cue(
        ActionKind.ALLOCATION,
        VerbForm.INFINITIVE,
        rf"(?:ficas|(?:{YOU}|{SUBJECT}) fica) com (?=[oa]s? )",
        implied_verb="assumir",
    ),
    Cue(
        ActionKind.ALLOCATION,
        VerbForm.INFINITIVE,
        rf"e (?:para )?(?:ti|{YOU}|[oa] {NAME}), (?=[oa]s?{SHORT_PHRASE})",
        implied_verb="assumir",
    ),
    Cue(ActionKind.SUGGESTION, VerbForm.INFINITIVE, SUGGESTION + GAP, needs_listed_verb=True),
    Cue(
        ActionKind.SUGGESTION,
        VerbForm.SUBJUNCTIVE,
        rf"{IS_IMPORTANT} que(?: a gente| nós| {YOU})?{GAP}",
    ),
    Cue(ActionKind.WISH, VerbForm.INFINITIVE, WISH + GAP, needs_listed_verb=True),
    Cue(ActionKind.INSTRUCTION, VerbForm.IMPERATIVE, rf"{START}(?:(?:me|nos) |{BEFORE_OBJECT})"),
    Cue(ActionKind.ASSIGNMENT, VerbForm.THIRD_PERSON, SUBJECT + GAP, needs_future_date=True),
]
