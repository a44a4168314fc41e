"""Spanish verbs, European and American, and their conjugation."""

import re

from minuta.nlp.notes.vocabulary.base import VerbForm, Verbs
from minuta.nlp.notes.vocabulary.conjugation import (
    Conjugation,
    index_conjugations,
    inflect_participle,
    parse_replacements,
    replace_ending,
)
from minuta.nlp.notes.vocabulary.patterns import split_words
from minuta.nlp.text import fold_text

DOCUMENT_VERBS = split_words("""
    actualizar adjuntar ajustar analizar aprobar archivar armar checar chequear compartir completar
    comprobar corregir distribuir editar elaborar emitir entregar enviar escanear escribir finalizar
    firmar imprimir mandar pagar preparar publicar redactar reenviar reescribir rehacer rellenar
    resumir revisar terminar traducir validar verificar
""")
TASK_VERBS = DOCUMENT_VERBS | split_words("""
    aclarar agendar anunciar aplazar arreglar auditar averiguar avisar calcular cancelar cobrar
    comparar comprar comunicar concertar configurar confirmar consultar contactar contestar
    contratar convocar coordinar cotizar crear definir documentar entrevistar estimar evaluar
    facturar gestionar identificar implementar informar instalar investigar invitar llamar migrar
    negociar notificar obtener organizar pedir planear planificar posponer preguntar presupuestar
    priorizar programar reclamar recopilar reembolsar registrar renegociar renovar reparar
    reprogramar reservar resolver responder reunir solicitar solucionar telefonear tramitar
""")
GENERAL_VERBS = split_words("""
    abrir acabar agregar añadir ayudar borrar buscar cambiar cerrar comenzar conseguir construir dar
    decidir desarrollar discutir diseñar echar elegir eliminar empezar encargar estudiar exportar
    generar hablar hacer incluir iniciar lanzar leer llenar llevar marcar mirar modificar montar
    mostrar mover ocupar pasar poner presentar probar producir proponer quitar recoger reducir
    repasar sacar subir sustituir trabajar traer transferir visitar
""")
STATIVE_VERBS = split_words("""
    admitir agradecer conocer costar crecer creer decir depender descansar disfrutar dormir encantar
    entender escuchar esperar estar gustar haber imaginar ir llegar llover necesitar oir olvidar
    parecer pensar perder poder preferir quedar querer saber salir sentir ser tardar tener venir ver
    vivir volver
""")

# Each table maps an ending to its replacement, irregular endings first.
STRESSED_STEM_ENDINGS = parse_replacements("""
    enviar:enví evaluar:evalú reunir:reún probar:prueb mostrar:muestr renovar:renuev solver:suelv
    mover:muev cerrar:cierr empezar:empiez comenzar:comienz ferir:fier tener:tien pedir:pid
    seguir:sigu egir:ig uir:uy ar: er: ir:
""")
# From the third person to the first.
FIRST_PERSON_ENDINGS = parse_replacements("""
    hace:hago pone:pongo tiene:tengo trae:traigo duce:duzco sigue:sigo ge:jo a:o e:o
""")
# From the first person of an -ar verb.
SUBJUNCTIVE_ENDINGS = parse_replacements("doy:dé guo:güe co:que go:gue zo:ce o:e")
PLURAL_SUBJUNCTIVE_ENDINGS = parse_replacements("""
    hacer:hagamos poner:pongamos car:quemos gar:guemos zar:cemos ar:emos er:amos ir:amos
""")
IMPERATIVE_ENDINGS = parse_replacements("hace:haz pone:pon tiene:tén")
FUTURE_STEM_ENDINGS = parse_replacements("hacer:har poner:pondr tener:tendr")
PARTICIPLE_ENDINGS = parse_replacements("""
    hacer:hecho scribir:scrito abrir:abierto poner:puesto solver:suelto ar:ado er:ido ir:ido
""")
CLITICS = r"(?:me|te|se|nos|os)?(?:l[oae]s?)?"
INFINITIVE = re.compile(rf"(\w*?)([aeiáéí]r){CLITICS}")
IMPERATIVE_WITH_CLITICS = re.compile(rf"(\w{{2,}}?){CLITICS}")


def conjugate_verb(infinitive: str) -> Conjugation:
    is_first_conjugation = infinitive.endswith("ar")
    stem = replace_ending(infinitive, STRESSED_STEM_ENDINGS)
    third = stem + ("a" if is_first_conjugation else "e")
    first = "doy" if infinitive == "dar" else replace_ending(third, FIRST_PERSON_ENDINGS)
    subjunctive = replace_ending(first, SUBJUNCTIVE_ENDINGS if is_first_conjugation else {"o": "a"})
    plural_subjunctive = replace_ending(infinitive, PLURAL_SUBJUNCTIVE_ENDINGS)
    future_stem = replace_ending(infinitive, FUTURE_STEM_ENDINGS)
    voseo = replace_ending(infinitive, {"ar": "á", "er": "é", "ir": "í"})
    imperatives = [replace_ending(third, IMPERATIVE_ENDINGS), subjunctive, f"{subjunctive}n"]
    return {
        VerbForm.PARTICIPLE: inflect_participle(replace_ending(infinitive, PARTICIPLE_ENDINGS)),
        VerbForm.FIRST_PERSON: [first, f"{future_stem}é"],
        VerbForm.SECOND_PERSON: [f"{third}s", f"{voseo}s", f"{future_stem}ás"],
        VerbForm.THIRD_PERSON: [third, f"{third}n", f"{future_stem}á", f"{future_stem}án"],
        VerbForm.PLURAL_PRESENT: [f"{infinitive[:-1]}mos"],
        VerbForm.PLURAL_FUTURE: [f"{future_stem}emos"],
        VerbForm.SUBJUNCTIVE: [
            subjunctive,
            f"{subjunctive}s",
            f"{subjunctive}n",
            plural_subjunctive,
        ],
        # A clitic moves the written accent ("manda", "mándame"), so the folded form is indexed too.
        VerbForm.IMPERATIVE: [*imperatives, *map(fold_text, imperatives), f"{infinitive[:-1]}d"],
    }


INFINITIVES = index_conjugations(TASK_VERBS | GENERAL_VERBS, conjugate_verb)


def find_infinitive(word: str, form: VerbForm) -> str | None:
    if form is VerbForm.INFINITIVE:
        match = INFINITIVE.fullmatch(word)
        return match[1] + fold_text(match[2]) if match else None
    # Accents are significant here: "envío" is a commitment and "envió" a past event.
    if (word, form) in INFINITIVES:
        return INFINITIVES[word, form]
    match = IMPERATIVE_WITH_CLITICS.fullmatch(word)
    if form is VerbForm.IMPERATIVE and match and match[1] != word:
        return INFINITIVES.get((fold_text(match[1]), form))
    return None


VERBS = Verbs(find_infinitive, TASK_VERBS, DOCUMENT_VERBS, GENERAL_VERBS, STATIVE_VERBS)
