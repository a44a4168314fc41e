import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from minuta.nlp.assistant.types import ActionType
from minuta.nlp.text import fold_text
from minuta.schemas.draft_payloads import PAYLOAD_SCHEMAS
from tests.support.assistant import parse_action, parse_actions

TASK, MEETING, EMAIL, DEAL = ActionType

REQUESTS = [
    ("Remind me to email Rui about the meeting", TASK),
    ("Remind me to cancel the subscription", TASK),
    ("Call Rui tomorrow", TASK),
    ("Send the Alder proposal tomorrow", TASK),
    ("Call with Rui tomorrow", MEETING),
    ("Let Rui know I won't make it", EMAIL),
    ("Mark Alder renewal as won", DEAL),
    ("Você pode me lembrar de enviar a nota amanhã?", TASK),
    ("Almoço com João na sexta", MEETING),
    ("Manda um e-mail pro Rui dizendo que está pronto", EMAIL),
    ("Marca o negócio da Alder como ganho", DEAL),
    ("Añade una tarea para el viernes: enviar el presupuesto", TASK),
    ("Quiero agendar una reunión con Rui mañana", MEETING),
    ("Escríbele a Rui que la propuesta está lista", EMAIL),
    ("Mueve el negocio de Alder a ganado", DEAL),
    ("Create the slides for the board meeting on Thursday", TASK),
    ("Tax return due January 31", TASK),
    ("Check if Alder paid on Friday", TASK),
    ("Email Rui the contract tomorrow", TASK),
    ("Llevar el coche al taller el jueves", TASK),
    ("Pricing deep dive with Rui tomorrow at 3", MEETING),
]
FRAGMENTS = sorted({word for text, _ in REQUESTS for word in text.split()} | set(',.:"?\n@'))


def list_action_types(text):
    return [action.action_type for action in parse_actions(text)]


@pytest.mark.parametrize("transform", [str, fold_text, str.upper])
@pytest.mark.parametrize(("text", "expected_type"), REQUESTS)
def test_request_gets_its_action_in_any_spelling(text, expected_type, transform):
    assert list_action_types(transform(text)) == [expected_type]


@pytest.mark.parametrize(
    "text",
    [
        "hello",
        "I lost my keys",
        "What's the value of the Alder deal?",
        "do I have a meeting with Rui tomorrow",
        "How do I create a task and schedule a meeting?",
        "Please don't send an email to Rui",
        "I don't want you to remind me about it",
        "Cancel my meeting with Rui tomorrow",
        "Move my meeting with Rui to 4pm",
        "The meeting with Rui went well",
        "I sent an email to Rui yesterday",
        "We haven't won the Alder deal",
        "Create a new deal for Vega worth 10k",
        "tenho reunião com o Rui amanhã?",
        "Não marque reunião com o Rui",
        "apaga a tarefa de ligar ao Rui",
        "¿Qué reuniones tengo mañana?",
        "no envíes el correo a Rui",
        "borra la reunión de mañana",
        "nao e preciso marcar reuniao",
        "Alder lost their CFO last week",
        "a Alder perdeu a fatura",
        "The Alder NDA is signed",
        "Rui is away until Friday",
        "great call with Rui today",
        "tenho uma reunião amanhã?",
    ],
)
def test_other_utterance_gets_no_action(text):
    assert parse_actions(text) == []


@pytest.mark.parametrize(
    ("text", "expected_types"),
    [
        ("Create a task to print it and schedule a call with Rui at 10", [TASK, MEETING]),
        ("Remind me to call Rui tomorrow and pay the invoice on Friday", [TASK, TASK]),
        ("Email Rui saying thanks and remind me to call him on Friday", [EMAIL, TASK]),
        ("Create a task to call the bank and another to send the invoice", [TASK, TASK]),
        ("Mark Alder renewal as won and Birch pilot as lost", [DEAL, DEAL]),
        ("Ganhamos o negócio da Alder. Marca uma reunião com o Rui sexta às 9", [DEAL, MEETING]),
        ("recuerdame pagar el iva y envia un correo a rui", [TASK, EMAIL]),
        ("Delete the task and remind me to call Rui", [TASK]),
        ("Remind me to call Rui but don't schedule a meeting", [TASK]),
        ("Remind me to print and email the contract", [TASK]),
        ("Email Rui saying it moved. Can you schedule a call?", [EMAIL]),
        ("Write to Rui: I'll send the quote and schedule a demo", [EMAIL]),
        ('Email Rui saying "review it and schedule a call"', [EMAIL]),
    ],
)
def test_message_gets_one_action_per_request(text, expected_types):
    assert list_action_types(text) == expected_types


def test_request_without_a_cue_is_classified():
    assert list_action_types("save the date in my calendar for the party") == [MEETING]


def test_body_can_be_in_another_language_than_the_instruction():
    body = "Olá, o contrato está pronto para a assinatura"

    assert parse_action(f"Email Rui saying {body}").fields["body"] == body


@pytest.mark.parametrize("verb", ["create", "marca", "envía"])
def test_long_hyphenated_word_does_not_cause_exponential_backtracking(verb):
    assert len(parse_actions(f"{verb} {'x-' * 900}")) <= 1


def test_combining_accents_are_understood():
    text = unicodedata.normalize("NFD", "Recuérdame pagar mañana")

    assert parse_action(text).fields["title"] == "Pagar"


@settings(max_examples=300)
@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=5), max_size=12).map(" ".join))
def test_any_text_gives_serializable_actions(text):
    for action in parse_actions(text):
        assert PAYLOAD_SCHEMAS[action.action_type].dump(action.fields)
