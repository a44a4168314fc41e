"""The Spanish constructions that introduce an action."""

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
    acta|acuerdo|agenda|archivo|borrador|cifra|contrato|cotización|cronograma|diapositiva|documento
    enlace|estimación|factura|informe|invitación|lista|minuta|número|oferta|pedido|plan|planilla
    presentación|presupuesto|propuesta|reporte|resumen|tabla
""")
ADVERB = join_alternatives(rf"""
    además|ahorita|después|entonces|luego|mism[oa]|primero|también|todavía|ya|por favor|{DATE_MASK}+
""")
CLITIC = r"(?:me|te|se|nos|os|l[oae]s?)"
AUXILIARY = join_alternatives("""
    intentar|tratar de|tener que|necesitar|poder|volver a|ver si puedo|(?:encargar|ocupar)[mts]e de
""")
ADVERBS = rf"(?: {ADVERB}){{0,3}}"
# The words that may separate a cue from its verb.
GAP = rf"(?:,? (?:{ADVERB}|{CLITIC}|{AUXILIARY})){{0,4}},? "
START = rf"(?:{CLAUSE_START}|así que )(?:(?:y|pero|pues|sí|vale|{ADVERB}) ){{0,3}}"
# Many conjugated verbs are also nouns ("envío", "firma"), so an object has to follow.
BEFORE_OBJECT = rf"(?=\w+ (?:{DATE_MASK}|(?:el|l[oa]s|la|una?|al?|con|eso|si|yo|tú)\b))"
ARTICLE = "(?:el|la|l[oa]s)"
BEFORE_DELIVERABLE = rf"(?=\w+ {ARTICLE} {DELIVERABLE})"

ROLE = r"\w+(?:dor|dora|ista)|cliente|equipo|abogad[oa]|gerente|banco|agencia"
# The comma ends an apposition: "mi asistente, Inés, va a".
NAMED_PERSON = rf"(?:{START}|(?:y|que) ){NAME},?"
SUBJECT = rf"(?:él|ella|(?<!creo que )(?:el|la) (?:{ROLE})|{NAMED_PERSON}){ADVERBS}"
PASSIVE = (
    rf"(?:{START}|(?:y|pero|que) )(?P<object>{ARTICLE}(?: (?!no |nunca )[\w-]+){{1,4}}?){ADVERBS}"
)
NOT_PAST = r"(?!.{0,100}\b(?:pero|ayer|pasad[oa])\b)"
IS_IMPORTANT = "es (?:muy )?(?:esencial|fundamental|importante)"
APPOINTMENT = r"(?=una (?:\w+ )?(?:llamada|videollamada|reunión|demo|charla|entrevista|visita)\b)"
AVAILABLE = r"(?:(?:tiene[sn]?|tenéis) (?:tiempo|disponibilidad)|está\w* (?:disponible|libre)s?)"

COMMITMENT = r"(?:voy a|prometo|me (?:encarg|ocup)(?:o|aré)(?: yo)? de|me comprometo a|qued[oé] en)"
OFFER = r"(?:puedo|debo|tengo (?:que|pendiente)|tendré que|necesito|déj[ae]me)"
REQUEST = join_alternatives(rf"""
    puedes|podés|podrías|podéis|podríais|(?:te|le) importa(?:ría)?
    te (?:encargas|ocupas)(?: tú)? de|quién se (?:encarga|ocupa) de
    usted(?:es)? (?:pueden?|podrían?)|(?:agradecería|sería (?:bueno|genial)) si pudiera[sn]?
    (?:{START}|alguien |quién )(?:{CLITIC} ){{0,2}}(?:pueden?|podrían?)(?: usted)?{IN_QUESTION}
    no (?:te |se )?olvide[sn]?(?: de)?|acuérdate de|recuerda|favor de
""")
DELEGATION = r"(?:vas a|vais a|usted(?:es)? van? a|(?:te|os) toca|tu tarea (?:es|será))"
OBLIGATION = join_alternatives("""
    ten(?:dr)?emos que|necesitamos|debemos|hay que|habrá que|alguien tiene que
    falta(?! decidir| definir)|(?:siguiente|próximo) paso es
""")
PLAN = r"(?:vamos a|quedamos en|acordamos|decidimos|hemos (?:decidido|acordado))"
PROPOSAL = rf"(?:podemos|(?:es|sería) posible|(?:te|os|les?) parece|{AVAILABLE} para){IN_QUESTION}"
SUGGESTION = join_alternatives(f"""
    podemos|podríamos|deberíamos|deberías|habría que|conviene|sería bueno|sugiero|propongo
    {IS_IMPORTANT}|{START}quién va a
""")
WISH = "(?:quiero|quisiera|me gustaría)"
ASSIGNMENT = join_alternatives(f"""
    van? a|tienen? que|deben?|se (?:encarga|ocupa)(?:rá)?n? de|qued[aó] en|es responsable de
    (?:dijo que (?:(?:iba|va) a|se (?:encarga|ocupa)(?:ba|ría)? de)|prometió){NOT_PAST}
""")

CUES = [
    Cue(ActionKind.COMMITMENT, VerbForm.INFINITIVE, COMMITMENT + GAP),
    Cue(
        ActionKind.COMMITMENT,
        VerbForm.FIRST_PERSON,
        rf"(?:yo|te|os|les?|(?:{START}|y ){CLITIC}){GAP}",
    ),
    Cue(ActionKind.COMMITMENT, VerbForm.FIRST_PERSON, rf"(?:{START}{BEFORE_OBJECT}|(?=\w+ré\b))"),
    Cue(
        ActionKind.COMMITMENT,
        VerbForm.INFINITIVE,
        rf"(?:te|os|les?) debo (?={ARTICLE} {DELIVERABLE})",
        implied_verb="mandar",
    ),
    Cue(
        ActionKind.OFFER,
        VerbForm.INFINITIVE,
        rf"tengo (?P<object>(?:{ARTICLE}|una?) {DELIVERABLE}s?(?: \w+){{0,2}}) (?:por|que) "
        + BEFORE_FINAL_VERB,
        needs_listed_verb=True,
    ),
    Cue(ActionKind.OFFER, VerbForm.INFINITIVE, OFFER + GAP),
    Cue(ActionKind.REQUEST, VerbForm.INFINITIVE, REQUEST + GAP),
    Cue(ActionKind.DELEGATION, VerbForm.INFINITIVE, DELEGATION + GAP),
    Cue(
        ActionKind.REQUEST,
        VerbForm.SUBJUNCTIVE,
        rf"(?:necesito|necesitamos|quiero|pido) que(?: tú| usted| vos)?{GAP}",
    ),
    Cue(ActionKind.REQUEST, VerbForm.IMPERATIVE, rf"(?:por favor|porfa){GAP}"),
    Cue(
        ActionKind.REQUEST,
        VerbForm.SECOND_PERSON,
        rf"(?:(?:tú|vos){GAP}|{START}(?:{CLITIC} ){{0,2}}{IN_QUESTION})",
    ),
    Cue(ActionKind.INSTRUCTION, VerbForm.INFINITIVE, rf"(?:(?:tienes|tenéi?s) que|debes){GAP}"),
    Cue(ActionKind.OBLIGATION, VerbForm.INFINITIVE, OBLIGATION + GAP),
    Cue(
        ActionKind.OBLIGATION,
        VerbForm.PARTICIPLE,
        rf"{PASSIVE} (?:tienen? que (?:ser|estar|quedar)|deben? (?:ser|quedar)) ",
    ),
    Cue(
        ActionKind.OBLIGATION,
        VerbForm.INFINITIVE,
        "necesit(?:o|amos) saber ",
        implied_verb="averiguar",
    ),
    Cue(
        ActionKind.OBLIGATION,
        VerbForm.INFINITIVE,
        rf"{PASSIVE} (?:tienen? que|deben?) (?:estar|quedar) (?=list[oa])",
        implied_verb="tener",
    ),
    Cue(ActionKind.PROPOSAL, VerbForm.INFINITIVE, PROPOSAL + GAP),
    Cue(
        ActionKind.PROPOSAL,
        VerbForm.PLURAL_PRESENT,
        rf"(?:qué tal|(?:qué )?(?:te|os|les?) parece) si{GAP}",
    ),
    Cue(
        ActionKind.PROPOSAL,
        VerbForm.INFINITIVE,
        rf"(?:qué tal|{AVAILABLE} para{IN_QUESTION}) {APPOINTMENT}",
        implied_verb="agendar",
    ),
    Cue(ActionKind.PLAN, VerbForm.INFINITIVE, PLAN + GAP),
    Cue(
        ActionKind.PLAN,
        VerbForm.PARTICIPLE,
        rf"{PASSIVE} (?:serán?|van? a ser) ",
        needs_task_verb=True,
    ),
    Cue(
        ActionKind.PLAN,
        VerbForm.THIRD_PERSON,
        rf"{PASSIVE} se (?!reun|encarg|ocup)(?=\w+rán?\b)",
        needs_task_verb=True,
    ),
    Cue(ActionKind.PLAN, VerbForm.PLURAL_FUTURE, ""),
    Cue(ActionKind.PLAN, VerbForm.PLURAL_PRESENT, "", needs_future_date=True),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"{SUBJECT}(?: {CLITIC})? {ASSIGNMENT}{GAP}",
        needs_listed_verb=True,
    ),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"(?:acción|tarea|pendiente) (?:para|de) {NAME}(?:[:,]| es) ",
    ),
    Cue(ActionKind.ASSIGNMENT, VerbForm.THIRD_PERSON, NAMED_PERSON + GAP + BEFORE_DELIVERABLE),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.THIRD_PERSON,
        rf"{SUBJECT}{GAP}(?=\w+rán?\b|(?:encarga|ocupa) de)",
    ),
    Cue(
        ActionKind.REQUEST,
        VerbForm.INFINITIVE,
        "necesit(?:o|amos) (?=(?:el|la|l[oa]s|tus?) )",
        needs_future_date=True,
        implied_verb="entregar",
    ),
    Cue(
        ActionKind.ALLOCATION,
        VerbForm.INFINITIVE,
        rf"(?:te toca|a {NAME} le toca)n? (?={ARTICLE} )",
        implied_verb="asumir",
    ),
    Cue(
        ActionKind.ALLOCATION,
        VerbForm.INFINITIVE,
        rf"y (?:para )?(?:ti|tú|usted|{NAME}), (?={ARTICLE}{SHORT_PHRASE})",
        implied_verb="asumir",
    ),
    Cue(ActionKind.SUGGESTION, VerbForm.INFINITIVE, SUGGESTION + GAP, needs_listed_verb=True),
    Cue(ActionKind.SUGGESTION, VerbForm.SUBJUNCTIVE, rf"{IS_IMPORTANT} que{GAP}"),
    Cue(ActionKind.WISH, VerbForm.INFINITIVE, WISH + GAP, needs_listed_verb=True),
    Cue(
        ActionKind.INSTRUCTION,
        VerbForm.IMPERATIVE,
        rf"{START}(?:{BEFORE_OBJECT}|(?=\w+(?:me|nos|l[oae]s?)\b))",
    ),
    Cue(ActionKind.ASSIGNMENT, VerbForm.THIRD_PERSON, SUBJECT + GAP, needs_future_date=True),
]
