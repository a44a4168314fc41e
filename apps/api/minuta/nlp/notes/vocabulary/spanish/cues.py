"""The Spanish constructions that introduce an action."""

from minuta.nlp.notes.vocabulary.base import ActionKind, Cue, VerbForm
from minuta.nlp.notes.vocabulary.patterns import CLAUSE_START, DATE_MASK, NAME, join_alternatives

DELIVERABLE = join_alternatives("""
    acta|acuerdo|agenda|archivo|borrador|cifra|contrato|cotización|cronograma|diapositiva|documento
    enlace|estimación|factura|informe|invitación|lista|minuta|número|oferta|pedido|plan|planilla
    presentación|presupuesto|propuesta|reporte
""")
ADVERB = join_alternatives(rf"""
    además|después|entonces|luego|mism[oa]|primero|también|todavía|ya|por favor|{DATE_MASK}+
""")
CLITIC = r"(?:me|te|se|nos|os|l[oae]s?)"
AUXILIARY = (
    r"(?:intentar|tratar de|tener que|necesitar|poder|volver a|(?:encargar|ocupar)[mts]e de)"
)
ADVERBS = rf"(?: {ADVERB}){{0,3}}"
# The words that may separate a cue from its verb.
GAP = rf"(?:,? (?:{ADVERB}|{CLITIC}|{AUXILIARY})){{0,4}},? "
START = rf"{CLAUSE_START}(?:(?:y|pero|pues|sí|vale|{ADVERB}) ){{0,3}}"
# Many conjugated verbs are also nouns ("envío", "firma"), so an object has to follow.
BEFORE_OBJECT = rf"(?=\w+ (?:{DATE_MASK}|(?:el|l[oa]s|la|una?|al?|con|eso|si|yo|tú)\b))"
BEFORE_DELIVERABLE = rf"(?=\w+ (?:el|la|l[oa]s) {DELIVERABLE})"
IN_QUESTION = r"(?=[^?]{0,200}\?)"

ROLE = r"\w+(?:dor|dora|ista)|cliente|equipo|abogad[oa]|gerente|banco|agencia"
NAMED_PERSON = rf"(?:{START}|(?:y|que) ){NAME}"
SUBJECT = rf"(?:él|ella|(?<!creo que )(?:el|la) (?:{ROLE})|{NAMED_PERSON}){ADVERBS}"

COMMITMENT = r"(?:voy a|prometo|me (?:encarg|ocup)(?:o|aré)(?: yo)? de|me comprometo a|qued[oé] en)"
OFFER = r"(?:puedo|debo|tengo que|tendré que|necesito|déj[ae]me)"
REQUEST = join_alternatives(rf"""
    puedes|podés|podrías|podéis|podríais|vas a|vais a|(?:te|le) importa(?:ría)?
    te (?:encargas|ocupas)(?: tú)? de|quién se (?:encarga|ocupa) de
    usted(?:es)? (?:pueden?|podrían?|van? a)
    (?:{START}|alguien |quién )(?:{CLITIC} ){{0,2}}(?:pueden?|podrían?)(?: usted)?{IN_QUESTION}
    no (?:te |se )?olvide[sn]?(?: de)?|acuérdate de|recuerda|favor de
""")
OBLIGATION = join_alternatives("""
    ten(?:dr)?emos que|necesitamos|debemos|hay que|habrá que|alguien tiene que
    falta(?! decidir| definir)|(?:siguiente|próximo) paso es
""")
PLAN = r"(?:vamos a|quedamos en|acordamos|decidimos|hemos (?:decidido|acordado))"
SUGGESTION = join_alternatives("""
    podemos|podríamos|deberíamos|deberías|habría que|conviene|sería bueno|quiero|me gustaría
""")
ASSIGNMENT = join_alternatives("""
    van? a|tienen? que|deben?|se (?:encarga|ocupa)(?:rá)?n? de|qued[aó] en|es responsable de
""")

CUES = [
    Cue(ActionKind.COMMITMENT, VerbForm.INFINITIVE, COMMITMENT + GAP),
    Cue(
        ActionKind.COMMITMENT,
        VerbForm.FIRST_PERSON,
        rf"(?:yo|te|os|les?|{START}{CLITIC}){GAP}",
    ),
    Cue(ActionKind.COMMITMENT, VerbForm.FIRST_PERSON, rf"(?:{START}{BEFORE_OBJECT}|(?=\w+ré\b))"),
    Cue(ActionKind.OFFER, VerbForm.INFINITIVE, OFFER + GAP),
    Cue(ActionKind.REQUEST, VerbForm.INFINITIVE, REQUEST + GAP),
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
    Cue(ActionKind.PLAN, VerbForm.INFINITIVE, PLAN + GAP),
    Cue(ActionKind.PLAN, VerbForm.PLURAL_FUTURE, ""),
    Cue(ActionKind.PLAN, VerbForm.PLURAL_PRESENT, "", needs_future_date=True),
    Cue(
        ActionKind.ASSIGNMENT,
        VerbForm.INFINITIVE,
        rf"{SUBJECT}(?: {CLITIC})? {ASSIGNMENT}{GAP}",
        needs_listed_verb=True,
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
    Cue(ActionKind.SUGGESTION, VerbForm.INFINITIVE, SUGGESTION + GAP, needs_listed_verb=True),
    Cue(
        ActionKind.INSTRUCTION,
        VerbForm.IMPERATIVE,
        rf"{START}(?:{BEFORE_OBJECT}|(?=\w+(?:me|nos|l[oae]s?)\b))",
    ),
    Cue(ActionKind.ASSIGNMENT, VerbForm.THIRD_PERSON, SUBJECT + GAP, needs_future_date=True),
]
