"""Spanish phrases, European and American. base.Vocabulary describes each field."""

from minuta.nlp.notes.vocabulary.base import Vocabulary
from minuta.nlp.notes.vocabulary.patterns import (
    CAPITALIZED_WORD,
    compile_phrases,
    split_words,
)
from minuta.nlp.notes.vocabulary.spanish.cues import CUES, DELIVERABLE
from minuta.nlp.notes.vocabulary.spanish.verbs import VERBS

CONNECTIVES = split_words("""
    a al con de del e el en hasta la las le les lo los me mi mis nuestra nuestro o para pero por
    porque que se si sin su sus te tu tus un una unas unos y yo
""")
STOP_WORDS = CONNECTIVES | split_words("""
    además ahí ahora algo alguien algún alguna algunos allí antes aquí así aún aunque bien buenas
    bueno buenos cada chicos claro como cómo conmigo contigo cosa cosas creo cuál cuando cuándo
    cuánto dale desde después donde dónde él ella ellas ello ellos entonces entre era es esa esas
    ese eso esos esta está estaba estamos están estas este esto estos estoy exacto favor finalmente
    fue genial gracias ha había han has hay he hecho hemos hola igual listo luego más menos mí mira
    misma mismo mucha mucho muchos muy nada nadie ni no nos nosotros nunca ok os otra otro oye
    perdón perdona perfecto poco podemos primero puede puedo pues qué quien quién quizá quizás sea
    ser será sería sí sobre solo somos son soy tal también tampoco tan tenemos tener tengo ti tiene
    tienen toda todas todavía todo todos tú usted ustedes va vale vamos van venga ver vos vosotros
    voy ya
""")

SPANISH = Vocabulary(
    stemmer_name="spanish",
    verbs=VERBS,
    cues=CUES,
    stop_words=STOP_WORDS,
    connectives=CONNECTIVES,
    fillers=compile_phrases(r"""
        ah+|eh+m*|em+|hm+|(?<!\d )mm+|ajá
        (?:o sea|digamos|en plan|(?:^|(?<=, ))este)(?=,)
    """),
    discourse_markers=compile_phrases("""
        a ver|además(?! de)|bien(?=,)|bueno|claro|dale|de acuerdo(?=,)|después$|entonces|genial
        listo(?=,)|luego|mira|ok|oye|perfecto|pero|por favor|porfa|pues|sí|también|vale|venga|y
        sin falta|cuanto antes|lo antes posible|más tarde|a más tardar|mismo$|a primera hora
        (?<=, )no$
    """),
    cue_blockers=compile_phrases(r"""
        (?:no(?! [ts]e preocup| hay problema)|nunca|ni|nadie|tampoco|dudo)(?: \w+){0,3}$
        (?:^|(?<=, )|y |pero |solo )si(?! (?:\w+ )?(?:quiere|queréi?s|puede|parece|posible))
        en caso de|suponiendo|supongamos|imagina(?:te)?|imagínate|a menos que|en teoría|ojalá
        (?:cómo|cuándo|cuando|dónde|cuánto|quién|qué|lo que|siempre que|si)(?: \w{2,3})?$
        quizás?|tal vez|a lo mejor|puede que|espero que
    """),
    leading_conditions=compile_phrases(r"(?:^|(?<=, )|(?<=\by ))si [^,]{1,80}(?=,)"),
    clause_boundaries=compile_phrases(r"""
        porque|pues|pero|ya que|así que|en cuanto|para que|aunque|gracias|y (?:luego|después|así|no)
        (?:si|cuando) (?:pued|quier)\w+|si es posible|si (?:te|os|les?) parece
        y (?:yo|tú|usted|él|ella|nosotros)|y(?: (?:te|se|os))? l[oa]s?(?= \w+(?:o|ré)$)
        (?<=, )(?:yo|tú|usted|él|ella|nosotros|que|así|entonces|es|está|vale|ok|no(?!,))
    """),
    coordinators=compile_phrases("[ye](?: luego| después| también)?(?: te| les?| os| me)?"),
    future_markers=compile_phrases("""
        (?<!esta )(?<!la )mañana|antes del?|para|próxim[oa]|que viene|dentro de
    """),
    date_attributes=compile_phrases(r"""
        (?:del?|desde|sobre)(?: \S+)?$
        (?:(?:aplaz|reprogram|cambi|adelant)(?:ar?|o)|mover|posponer) .* (?:para|al)(?: \S+)?$
    """),
    non_task_contexts=compile_phrases(r"""
        siempre|normalmente|generalmente|a veces|tod[oa]s l[oa]s (?:días|semanas|meses|años)
        cada (?:día|semana|mes|año)|desde hace|ahora|aquí|un (?:momento|segundo)|algún día
        en el chat|me llamo|me pregunto|en unos minutos|de vez en cuando|hacer mi presentación
        deberías visitar
    """),
    title_rewrites=[
        # A subject can follow its verb: "envío yo la oferta".
        (compile_phrases(r"^(\w+) (?:yo|tú|vos)(?: mism[oa])?"), r"\1"),
        # Pronominal verbs lose their pronoun in find_infinitive.
        (compile_phrases(r"^(reunir|comunicar|sentar) (con)"), r"\1se \2"),
        (compile_phrases(r"^(encargar|ocupar|asegurar) (del?)"), r"\1se \2"),
        (compile_phrases(r"^(poner) (en contacto|con)"), r"\1se \2"),
    ],
    task_phrases=compile_phrases(r"""
        ^(?:(?:hablar|quedar|ver) con|ponerse en contacto|echar un (?:vistazo|ojo)|dar seguimiento)
        ^(?:(?:encargar|ocupar|asegurar)se del?|trabajar en (?:el|la|los|las)|dar de (?:alta|baja))
        ^marcar al?
    """),
    non_task_phrases=compile_phrases(r"""
        ^(?:\w+ ){1,4}(?:agua|café|cafecito|té|cerveza|pausa|descanso|baño)$
        ^compartir (?:\w+ )?pantalla|micro|micrófono|cámara$|siguiente (?:diapositiva|punto)
        ^(?:abrir|cerrar|encender|apagar) la (?:puerta|ventana|luz|reunión)
        ^(?:empezar|comenzar|terminar|acabar|continuar|seguir|cerrar)(?: por| con|$)
        ^(?:repetir|recapitular|explicar|mostrar|enseñar|contar|almorzar|cenar|comer|beber|jugar)
        ^(?:hablar (?:sobre|del?|más|un poco)|pasar (?:la palabra|al|a la)|dejar|acabar de)
        ^(?:hacer (?:una pregunta|falta|calor|frío|una? (?:mes|año|semana|rato|día))|pedir perdón)
        ^(?:dar (?:las gracias|la bienvenida|igual|la impresión|cuenta)|preguntar si$|presentar a)
        ^trabajar (?:con|desde|para)|^\w+ algo$|^pedir disculpas|abrazos?|besos?|saludos?|^mantener
        ^(?:dar|poner) un(?:os)? (?:ejemplo|minut\w+)|^grabar (?:la|esta) (?:reunión|llamada|sesión)
        ^terminar (?:la|mi) idea$
        ^tomar notas?|^(?:levantar|terminar) la (?:reunión|sesión)|si necesita[sn]? ayuda
        mis? (?:hij[oa]s?|madre|padres?|mujer|marido|familia)|playa|el partido|la película
    """),
    agenda_phrases=compile_phrases(
        "(?:discutir|repasar|revisar|analizar|comentar|mirar|presentar|tratar|abordar)(?!.* con )"
    ),
    placeholder_titles=compile_phrases("""
        (?:hacer|mirar|(?:encargar|ocupar)(?:se)?)(?:(?: de)? (?:est?o|ello))?
    """),
    inquiry_titles=compile_phrases("""
        (?P<verb>averiguar|checar|comprobar|confirmar|consultar|investigar|verificar)(?: est?o)?
    """),
    missing_objects=compile_phrases(
        rf"^\w+(?: est?o|(?=$| (?:al|a l[oa]s?|por) | a {CAPITALIZED_WORD}))"
    ),
    deliverables=compile_phrases(rf"(?:el|l[oa]s|la|una?) {DELIVERABLE}s?"),
    parties=compile_phrases(f"""
        (?:abogad[oa]|agencia|banco|cliente|contable|departamento|equipo|socio)s?
        contador|dirección|finanzas|legal|proveedor(?:es)?|{CAPITALIZED_WORD}
    """),
    acceptances=compile_phrases("""
        ^(?:sí|claro|ok|vale|dale|listo|perfecto|hecho|venga|bueno|entendido|puedo)
        de acuerdo|por supuesto|sin problemas?|no hay problema|cuenta con ello|con gusto
    """),
    volunteer_replies=compile_phrases("déjamelo|cuenta conmigo|^yo(?: puedo| mism[oa])?(?=[.!]?$)"),
    refusals=compile_phrases(r"""
        ^no(?=[.!]?$)|no (?:puedo|podré|voy a poder|me da tiempo)
        ya (?:\w+ ){0,2}(?:hice|envié|mandé|hecho|enviado|mandado)
    """),
    retractions=compile_phrases(r"""
        olvídalo|olvida eso|déjalo|mejor no|no (?:hace falta|es necesario)(?! \w)
    """),
    planning_markers=compile_phrases("""
        (?:próximos?|siguientes?) pasos?|próxima reunión|tareas|acciones|pendientes|resumiendo
        en resumen|recapitulando|mientras tanto|quién hace qué
    """),
    small_talk=compile_phrases(r"""
        hola|adiós|chao|buenos días|buenas (?:tardes|noches)|gracias(?! al? (?!todos))
        bienvenid[oa]s?
        qué tal|me (?:oyes|oís|oyen|escuchan?|escuchas)|(?:buen|tu) fin de semana|café|tráfico
        mi pantalla|micrófono|siguiente diapositiva|vamos a empezar|hasta (?:luego|pronto)|playa
        ^déj[ae]me|^perd[oó]na?|disculpas?|deberías (?:ver|visitar|conocer)|me llamo|un abrazo
    """),
    conversational_words=compile_phrases("yo|tú|usted|me|te|mi|tu|cosas?|algo|creo|est?o|aquí"),
    decisions=compile_phrases(r"""
        decidimos|decidí|acordamos|optamos por|elegimos|aprobamos|quedamos en|decisión (?:es|fue)
        (?:hemos|he|queda|quedó|está) (?:entonces )?(?:decidid|acordad|aprobad|elegid)[oa]
        nos quedamos con|seguimos adelante con|vamos a (?:mantener|optar por)|^decidido
    """),
    open_questions=compile_phrases(r"""
        (?:queda|sigue|pregunta|tema|punto) abiert[oa]|(?:por|sin) (?:decidir|definir)|en el aire
        (?:falta|pendiente) (?:decidir|definir|saber)|la duda es
        no (?:hemos decidido|(?:está|queda|tenemos) (?:claro|decidido|definido))
        (?:(?:todavía|aún) no sé|no sabemos) (?:\w+ )?(?:si|quién|cuándo|cómo|cuál|cuánto|qué|dónde)
    """),
    non_answers=compile_phrases("""
        no (?:lo )?(?:sé|sabemos)|ni idea|no estoy segur[oa]|buena pregunta|ya veremos
    """),
)
