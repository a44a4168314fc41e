"""European and Latin American Spanish."""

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
    "((cre|agend|program|anot|apunt|configur|reserv|registr|fij|coordin)(ar?|es?)|agreg(ar?|ues?)"
    "|(mar|colo|convo)(car?|ques?)|organi(zar?|ces?)|añad(ir|e|as?)|estable(cer?|zcas?)"
    "|pon(er|gas?)?|haz|hacer|hagas?|concertar|concierta"
    "|(apart|bloque|arm|mont)(ar?|e))(me)?"
)
ARTICLE = "(una?|el|la|otr[oa])"
TO = "((para|a)( la| el| l[oa]s)?|al)"
TASK = "(tarea|recordatorio|notificación|alerta|aviso|pendiente)"
MEETING = (
    "(reunión|junta|(video ?)?llamada|call|cita|evento|almuerzo|comida|cena|desayuno|café|demo"
    "|demostración|entrevista|encuentro|charla|visita|sesión|taller|videoconferencia|kick ?off"
    "|1:1|uno a uno|capacitación|formación|webinar|retro(spectiva)?|comité|daily|audiencia"
    "|(zoom|cenar|almorzar|desayunar)(?= con))"
)
REMIND_ME = "((recuérd[ae]|recordar?|acuérda) ?me|me (recuerd[ae]s|(puedes|podrías) recordar))"
SEND = "(((re)?envi|mand|redact)(ar?|es?)|escrib(ir?|e|as?))(les?)?"
TELL = "(di|diga|decir?|avisar?|informar?|preguntar?|comentar?)(les?)?"
REPLY = "(respond(er?|a)|contest(ar?|e))(les?)?"
EMAIL = "(correo( electrónico)?|e ?mail|mail|mensaje|respuesta)"
NAME = f"{ANY_WORD}( {ANY_WORD})??"
IT_IS = "((que |esto )?es|con|como|de)"

TASK_VOCABULARY = TaskVocabulary(
    cues=Phrases(
        f"({CREATE}|dame|envíame|necesito|quiero)( {ARTICLE})?( nuev[oa])? {TASK}s?( nuev[oa])?",
        rf"^\s*((una?|otr[oa]) )?(nuev[oa] )?{TASK}|^\s*otr[oa](?= para \w+r\b)",
        "ha(z|ce)me acordar|tengo pendiente(?= [a-z]+[aei]r )",
        rf"{REMIND_ME}(?! (cuál|cuáles|quién|dónde)\b)",
        "(anot|apunt)(ar?|e)(me)?( que|(?=:| [a-z]+[aei]r ))",
    ),
    indirect_cues=Phrases(
        "(que )?no (me |te |se me )?(dejes |puedo |debo )?olvid(ar(me)?|es?)",
        r"(recordar|recuerda)(?! me\b)",
        "(avísa|alérta|notifíca)r? ?me(?! si )",
    ),
    obligations=Phrases("(yo )?(necesit(o|amos)(?! una? )|(tengo|tenemos|hay) que|me toca)"),
    verbs=Phrases(
        "llamar|telefonear|revisar|preparar|enviar|mandar|terminar|finalizar|entregar|firmar",
        "pagar|comprar|renovar|escribir|cobrar|imprimir|corregir|confirmar|aprobar|contactar",
        "hablar con|hacer|pedir|analizar|recoger|emitir|actualizar|dar(le)? seguimiento",
        "(pídele|pedirle|llama|llamarle|marcarle) al?|facturar|cotizar|che(c|que)ar|validar",
        "(enviar|mandar|pagar|cobrar|entregar|confirmar|devolver)les?",
        "presentar|elaborar|archivar|probar|solicitar|tramitar|gestionar|devolver|transferir",
        "(re)?llenar|resolver|estudiar|escanear|encargar|reclamar|repasar|dar de (alta|baja)",
        f"{CREATE}( el| l[oa]s?| una?)? {ANY_WORD} (del|(de|para) la|para el) {MEETING}",
    ),
    general_verbs=Phrases("[a-z]{2,}[aei]r(les?)?"),
    inquiries=Phrases("verificar|comprobar|ver si|buscar"),
    delegations=Phrases(
        f"{NAME} (tiene que|debe|quedó en)(?= (?!cerrar)[a-z]+[aei]r )",
        f"que {NAME}(?= (revise|prepare|envíe|mande|llame|haga|termine|actualice|confirme|firme) )",
    ),
    containers=Phrases(
        "(a|en) (mis?|las?|los) (lista de )?(tareas|recordatorios|pendientes)", f"como {TASK}"
    ),
    title_connectors=Phrases(
        f"para {REMIND_ME}|por favor|diciendo|que diga|acerca del?|lo del?",
        "necesito|(tengo|hay) que|debo|para|del?|que|sobre|(la|una) tarea",
    ),
    assignments=Phrases(
        f"(y )?asigna(r|d[oa]|(se)?la)? {TO}", "responsable(?=:)", r"^\s*para( que)?"
    ),
    assignment_verbs=Phrases("(asign|deleg|encarg(?=[ae]le))(ar?|u?e)(le)?( (la|una) tarea)?"),
    priorities={
        "low": Phrases(
            f"({IT_IS} )?(baja prioridad|prioridad:? baja)",
            "no (es )?(muy )?(urgente|importante)|(sin|no (hay|corre)) (prisa|urgencia|apuro)",
            "cuando pueda",
        ),
        "normal": Phrases(f"({IT_IS} )?prioridad:? (normal|media)"),
        "high": Phrases(
            f"({IT_IS} )?((alta|máxima) prioridad|prioridad:? (alta|máxima))",
            f"({IT_IS} )?((muy|súper) )?(urgente(mente)?|urgencia|prioritari[oa])",
            r"(es )?(muy )?importante(?=\s*($|[,.:!]))|(?<=tarea\s)importante",
            "cuanto antes|lo antes posible",
        ),
    },
)

MEETING_VOCABULARY = MeetingVocabulary(
    cues=Phrases(
        f"{CREATE}( (?!(del|(de|para) la|para el) {MEETING}){ANY_WORD}){{0,4}}? {MEETING}",
        f"(quiero|necesito) una? {MEETING} con",
        f"invit(ar?|e)( {ANY_WORD}){{1,7}} a una? {MEETING}",
        "agend(ar|e|ame|a una?)",
        "(reunirme|reunirnos|quedar|(he )?quedado|verme|me (junto|reúno)) con",
        f"(apart|bloque)(ar?|e)(me)?(( {ANY_WORD}){{0,2}} (horas?|agenda)| para)",
    ),
    verbless_cues=Phrases(
        f"((una?|otr[oa]) )?{MEETING}( {ANY_WORD}){{0,3}} con",
        f"((nuev|otr)[oa]|(tengo|tenemos) una?) {MEETING}",
    ),
    nouns=Phrases(f"{MEETING}(e?s)?|calendario|agenda"),
    noun_phrases=Phrases(f"(una? )?({MEETING}|presentación)|(tengo )?(dentista|médico)"),
    attendee_markers=Phrases("con"),
    topic_markers=Phrases("sobre|para [a-z]+[aei]r"),
    containers=Phrases("((a|en) (mi|el|la)|al) (calendario|agenda)"),
    meals={DayPeriod.MORNING: Phrases("desayun(o|ar)"), DayPeriod.EVENING: Phrases("cenar?")},
    link_markers=Phrases("(el )?(enlace|link|url)( de la (llamada|reunión))?( es)?|en|por|vía|con"),
    location_markers=Phrases("(con |la )?ubicación( es| en)?|lugar(?=:)"),
    location_prepositions=Phrases(
        "en( el| la| l[oa]s)?", "(por|vía)(?= (zoom|teams|(google )?meet))"
    ),
    location_nouns=Phrases(
        "oficinas?|despacho|sala|sede|café|cafetería|restaurante|hotel|auditorio|edificio|planta",
        "instalaciones|fábrica|tienda|notaría|banco",
        "calle|avenida|almacén|aeropuerto|casa|zoom|teams|(google )?meet",
    ),
    location_terminators=Phrases("con|sobre|para|y|llamad[oa]|titulad[oa]"),
)

EMAIL_VOCABULARY = EmailVocabulary(
    cues=Phrases(
        rf"{SEND}(?! me\b)( {ANY_WORD}){{0,5}}? {EMAIL}",
        f"((cre|prepar)(ar?|e)|haz|hacer|nuev[oa])( {ARTICLE})?( nuev[oa])? {EMAIL}",
        f"{SEND}( {ANY_WORD}){{0,6}}? {ANY_WORD}@{ANY_WORD}",
        f"(correo( electrónico)?|e ?mail|escrib(ir?|e|a)(les?)?) {TO}|{REPLY}",
        f"{TELL} {TO}( {ANY_WORD}){{1,5}}? (que|si)",
    ),
    channels=Phrases("(por|vía) (e ?mail|correo( electrónico)?)"),
    verbs=Phrases(f"{SEND}|{TELL}|{REPLY}|(cre|prepar)(ar?|e)|{EMAIL}"),
    fillers=Phrases(
        f"((por|vía) )?({ARTICLE} )?(nuev[oa] )?{EMAIL}( (rápid|cort|nuev)[oa]| breve)?",
        f"al (último )?{EMAIL} de|ahora",
    ),
    recipient_markers=Phrases(TO),
    recipient_separators=Phrases(f"([ye]|cc|con copia|copiando)( {TO})?"),
    possessives=Phrases("mis?|nuestr[oa]s?"),
    subject_markers=Phrases("((con|y) )?(el )?(asunto|título)( es)?|titulado"),
    trailing_subject_markers=Phrases("con (el )?asunto|asunto(?=:)"),
    topic_markers=Phrases(
        "(preguntando )?sobre|acerca del?|(respecto|referente) al?|preguntando por|pidiendo(le)?",
        "para",
    ),
    purposes=Phrases("(agradecie|confirma|invita|desea|recorda)ndo(les?)?|preguntando(les?)? si"),
    body_markers=Phrases(
        "((con|y) )?((en )?el )?cuerpo( es)?",
        "(con|y) (el )?(mensaje|texto)|(mensaje|texto|lo siguiente)(?=:)",
        "((diciendo|avisando|informando)(les?)?|que diga)( (de )?que)?",
        "(para (decir|avisar|informar)(les?)?|y (di|diga|avisa)les?)( (de )?que)?",
        r"preguntando(les?)?(?! (sobre|por|si)\b)",
    ),
    body_labels=Phrases(r"(?<!\b(el|tu|su)\s)(mensaje|texto)(?= (?!del? )\w+ \w)"),
    clause_markers=Phrases("(de )?que"),
    spoken_at_sign="arroba",
    spoken_dot="punto",
)

DEAL_VOCABULARY = DealVocabulary(
    nouns=Phrases("negocio|negociación|oportunidad|trato|acuerdo|deal"),
    verbs=Phrases(
        "(cambi|pas|ajust|aument|baj|retras|fij)(ar?|e)|(actuali|avan|apla)(zar?|ce)|pon(er|ga)?",
        "(mar|modifi|cu?alifi)(car?|que)|mover|muev[ea]|cerrar|cierr[ae]|sub(ir|e|a)",
        "reduc(ir|e)|estable(cer?|zca)",
    ),
    target_markers=Phrases("a|en|como|es|(fase|etapa|estado)( de)?"),
    date_markers=Phrases("al?|para|hasta"),
    doubts=Phrases("si|quizás?|tal vez|espero|casi|ojalá"),
    outcomes={
        "lost": Phrases(
            "perdid[oa]|perdimos|perdí|perdió|se cayó(?= (el negocio|el trato|la venta|lo de))",
            "rechazó(?= la (propuesta|oferta))|se fue con (la competencia|otro)|se echó atrás",
        ),
        "won": Phrases(
            "ganad[oa]|ganamos|gané|ganó|cerramos|cerré|(hemos|he|trato) cerrado|firmamos(?= con)",
            f"{AFTER_PUNCTUATION}(ya )?(firmó|ha firmado)"
            r"(?=\s*($|[.,!])| (el contrato|por|hoy|ayer)\b)",
            "(aceptó|aprobó|ha aceptado)(?= la (propuesta|oferta))",
        ),
        "qualified": Phrases("cu?alificad[oa]|cu?alificación|cu?alifi(car?|que)"),
    },
    stages={"lead": Phrases("lead|prospecto|cliente potencial"), "proposal": Phrases("propuesta")},
    other_objects=Phrases(
        r"(el|las?|los|una?|sus?) (?!negocio|oportunidad|(con)?trato|acuerdo|propuesta|oferta)\w+"
    ),
    value_markers=Phrases("valor|vale|importe|monto|precio|por"),
    relative_changes=Phrases(
        r"(aument|reduc|baj|sub|increment)\w+ (.* )?en", "(sum|agreg|rest|quit|añad)[ae](le)?"
    ),
    close_markers=Phrases("cierre|cierra|cerrará?|previst[oa]|apla(zar?|ce)|retras(ar?|e)"),
)

SPANISH = Vocabulary(
    function_words=build_word_set(
        """el la los las un una y o pero de del en a al para por con sin sobre que si se yo me mi
        mis tu usted él ella le lo su sus este esta ese esa esto no es está fue hay tengo nuevo
        nueva favor"""
    ),
    generic_words=build_word_set(
        """proyecto negocio oportunidad trato acuerdo tarea reunión correo contrato renovación
        propuesta revisión plan informe factura pedido presupuesto piloto lanzamiento expansión
        ampliación soporte servicio servicios venta ventas equipo oficina cliente empresa grupo"""
    ),
    ambiguous_given_names=build_word_set(
        "marco luz paz sol mar domingo julio abril victoria cruz rosa clara blanca"
    ),
    person_markers=Phrases(f"con( {ANY_WORD} y)?|a|^que"),
    honorifics=Phrases("sra?|srta|dra?|señora?|doña|don|doctora?|ing|lic"),
    affiliations=Phrases("del?"),
    project_nouns=Phrases("proyecto"),
    filing_prepositions=Phrases("en( el| la)?|(vinculad|asociad)[oa] (al|a la)"),
    preambles=Phrases(
        "por favor|porfa|favor de|hola|oye|ok|vale|bueno|solo|también|ahora|y|minuta",
        "(urgente|importante)(?=:)|buenos días|buenas (tardes|noches)",
        "(me )?(puedes?|podrías?|podés)(?! recordar )|vamos a|ayúdame a",
        "(yo )?(quiero|quisiera|me gustaría|necesito|necesitamos)(?! una? )( que)?",
        "(yo )?(tengo|tenemos|hay) que|debo|me toca",
        f"abr(ir|e)( el| la| mi)? (calendario|agenda|correo)(?= (y|{CREATE}|{SEND}) )",
    ),
    closings=Phrases(
        f"por favor|porfa|para mí|{REMIND_ME}(lo)?",
        f"{AFTER_PUNCTUATION}((muchas )?gracias|vale|ok)",
    ),
    conjunctions=Phrases("y( luego| también| después| además)?|luego|después|también|además|pero"),
    repetitions=Phrases(r"(otra vez|otr[oa]|una más)(?=\s*($|[.,]|con\b))"),
    questions=Phrases(
        "qué|cuál(es)?|cuándo|dónde|(con )?quién(es)?|cómo|cuánt[oa]s?|(por|a|para) qué|hay",
        "tengo (algún|alguna|algo)|algún|alguna|he recibido|recibí",
        "dime|dígame|dame l[oa]s|abr(ir|e) .*(calendario|agenda)",
        "muestra(me)?|mostrar(me)?|enséñame|listar?|leer?|léeme|ver|saber|buscar?|comprueba",
        f"{REMIND_ME} (cuál|cuáles|quién|dónde)",
    ),
    negations=Phrases("(yo |ya )?(no|nunca|jamás|tampoco)( hace falta| quiero)?"),
    cancellations=Phrases(
        "(cancel|elimin|borr|quit|anul|descart|desactiv|limpi)(ar?|e|ad[oa])(me|l[oa])?",
        "suprim(ir|e|a)|olvida|olvídate|deja de",
    ),
    reports=Phrases("(envi|mand|agend|program)(ó|ado)|(escrib|respond|recib)(í|ió|ido)"),
    states=Phrases("est(án?|oy|amos|ará)(?= (de|en|fuera|[a-z]+d[oa]s?) )"),
    other_requests=Phrases(
        "(agregar?|guardar?|añad(ir|e)) .* (a|en|como) (mis? |los |nuevo )?contactos?",
        "(avísa|alérta|notifíca)r? ?me si",
        "(reprogram|reagend|renombr)(ar?|e)",
        f"((cambi|pas|aplaz|retras)(ar?|e)|mover|mueve|pospón(er)?)( {ANY_WORD}){{0,2}} {MEETING}",
        f"mar(car?|que) .* como (hech|completad|terminad)[oa]|complet(ar?|e) la {TASK}",
        f"({CREATE}|nuev[oa])( una?)?( nuev[oa])? (contacto|empresa|proyecto)",
        "(cre(ar?|e)|añad(ir|e)|nuev[oa])( una?)?( nuev[oa])? (negocio|oportunidad|trato)",
        f"({ARTICLE} )?{MEETING}( {ANY_WORD}){{0,4}} (fue|salió|estuvo)|(yo )?(tuve|ya)",
    ),
    creation_verbs=Phrases(
        f"({CREATE}|tengo|tenemos|quiero|necesito)( {ARTICLE})?", "una?|otr[oa]|nuev[oa]|para"
    ),
    title_markers=Phrases(
        r"llamad[oa](?! (con|de|para|sobre|a|al)\b)",
        "titulad[oa]|que se llame|con el (título|nombre)( de)?",
    ),
    dangling_words=Phrases("y|pero|con|de|para|hasta|porque|que|el|durante"),
    task=TASK_VOCABULARY,
    meeting=MEETING_VOCABULARY,
    email=EMAIL_VOCABULARY,
    deal=DEAL_VOCABULARY,
)
