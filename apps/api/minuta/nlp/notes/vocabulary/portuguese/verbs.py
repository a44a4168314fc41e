"""Portuguese verbs, Brazilian and European, and their conjugation."""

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

DOCUMENT_VERBS = split_words("""
    actualizar ajustar analisar anexar aprovar arquivar assinar atualizar checar compartilhar
    completar concluir conferir corrigir digitalizar distribuir editar elaborar emitir encaminhar
    entregar enviar escrever finalizar imprimir mandar montar pagar partilhar preencher preparar
    publicar redigir reencaminhar reenviar reescrever refazer resumir rever revisar submeter
    terminar traduzir validar verificar
""")
TASK_VERBS = DOCUMENT_VERBS | split_words("""
    acionar acompanhar adiar agendar alinhar anunciar apurar auditar avaliar averiguar avisar
    cadastrar calcular cancelar cobrar coletar combinar comparar compilar comprar comunicar
    configurar confirmar consertar consultar contactar contatar contratar convidar convocar
    coordenar cotar criar definir desmarcar divulgar documentar encomendar entrevistar esclarecer
    estimar facturar faturar identificar implementar informar instalar investigar levantar ligar
    mapear marcar migrar negociar notificar obter orçamentar orçar organizar pedir perguntar
    pesquisar planear planejar priorizar providenciar reagendar recolher recrutar reembolsar
    registar registrar remarcar renegociar renovar reservar resolver responder retornar reunir
    solicitar telefonar testar
""")
GENERAL_VERBS = split_words("""
    abrir acabar acertar acrescentar adicionar ajudar alterar apagar apresentar arranjar arrumar
    buscar chamar colocar começar construir conversar cuidar dar decidir desenhar desenvolver
    discutir escolher estudar exportar falar fazer fechar gerar importar incluir iniciar juntar
    lançar ler levar liberar listar mostrar mudar olhar passar pegar pôr procurar produzir propor
    reduzir remover repassar separar subir substituir tirar trabalhar transferir tratar trazer
    treinar trocar ver visitar
""")
STATIVE_VERBS = split_words("""
    achar acontecer acreditar admitir adorar agradecer aproveitar chegar chover concordar conhecer
    conseguir correr crescer custar demorar depender descansar dizer dormir entender esperar
    esquecer estar ficar gostar haver imaginar ir morar ouvir parecer pensar perceber perder poder
    precisar preferir querer saber sair sentir ser ter vir viver voltar
""")

# Each table maps the ending of an infinitive to that of the form, irregular endings first.
FIRST_PERSON_ENDINGS = parse_replacements("""
    fazer:faço trazer:trago pedir:peço ferir:firo obter:obtenho reunir:reúno pôr:ponho por:ponho
    ear:eio gir:jo cer:ço ar:o er:o ir:o
""")
THIRD_PERSON_ENDINGS = parse_replacements("""
    azer:az uzir:uz obter:obtém reunir:reúne subir:sobe construir:constrói pôr:põe por:põe uir:ui
    ear:eia ar:a er:e ir:e
""")
# From the first person of an -ar verb.
SUBJUNCTIVE_ENDINGS = parse_replacements("dou:dê co:que go:gue ço:ce o:e")
FUTURE_STEM_ENDINGS = parse_replacements("fazer:far trazer:trar pôr:por")
PARTICIPLE_ENDINGS = parse_replacements("""
    fazer:feito screver:scrito rever:revisto abrir:aberto apagar:apagado pagar:pago
    entregar:entregue pôr:posto por:posto uir:uído ar:ado er:ido ir:ido
""")
# An infinitive loses its "r" before "-lo" and "-la": "enviá-la", "fazê-lo".
CLITIC_INFINITIVE_ENDINGS = parse_replacements("á:ar ê:er í:ir i:ir")
# These cannot be endings: "escrever" is not a compound of "ver".
IRREGULAR_PRESENT = {
    "ver": ("vejo", "vê"),
    "rever": ("revejo", "revê"),
    "ler": ("leio", "lê"),
    "dar": ("dou", "dá"),
}
MESOCLISIS = re.compile(r"(\w+)-\w+-(ei|ás|á|emos|ão)")


def conjugate_verb(infinitive: str) -> Conjugation:
    first, third = IRREGULAR_PRESENT.get(infinitive) or (
        replace_ending(infinitive, FIRST_PERSON_ENDINGS),
        replace_ending(infinitive, THIRD_PERSON_ENDINGS),
    )
    present_stem = f"{third}e" if third.endswith("z") else third
    future_stem = replace_ending(infinitive, FUTURE_STEM_ENDINGS)
    if infinitive.endswith("ar"):
        subjunctive = replace_ending(first, SUBJUNCTIVE_ENDINGS)
    else:
        subjunctive = replace_ending(first, {"o": "a"})
    return {
        VerbForm.GERUND: [f"{infinitive[:-1]}ndo"],
        VerbForm.PARTICIPLE: inflect_participle(replace_ending(infinitive, PARTICIPLE_ENDINGS)),
        VerbForm.FIRST_PERSON: [first, f"{future_stem}ei"],
        VerbForm.SECOND_PERSON: [f"{present_stem}s", f"{future_stem}ás"],
        VerbForm.THIRD_PERSON: [third, f"{present_stem}m", f"{future_stem}á", f"{future_stem}ão"],
        VerbForm.PLURAL_PRESENT: [f"{infinitive[:-1]}mos"],
        VerbForm.PLURAL_FUTURE: [f"{future_stem}emos"],
        VerbForm.SUBJUNCTIVE: [subjunctive + ending for ending in ("", "s", "mos", "m")],
        VerbForm.IMPERATIVE: [third, subjunctive, f"{subjunctive}m"],
    }


INFINITIVES = index_conjugations(TASK_VERBS | GENERAL_VERBS, conjugate_verb)


def remove_clitics(word: str) -> str:
    """Return "envio" for "envio-te", "enviar" for "enviá-la" and "enviarei" for "enviar-lhe-ei"."""
    verb, *clitics = word.split("-")
    if clitics and clitics[0] in {"lo", "la", "los", "las"}:
        verb = replace_ending(verb, CLITIC_INFINITIVE_ENDINGS)
    return verb + clitics[-1] if MESOCLISIS.fullmatch(word) else verb


def find_infinitive(word: str, form: VerbForm) -> str | None:
    verb = remove_clitics(word)
    if form is VerbForm.INFINITIVE:
        return verb if verb.endswith(("ar", "er", "ir", "pôr", "por")) else None
    return INFINITIVES.get((verb, form))


VERBS = Verbs(find_infinitive, TASK_VERBS, DOCUMENT_VERBS, GENERAL_VERBS, STATIVE_VERBS)
