import pytest

from tests.support.assistant import ANA_SILVA, ANA_TORRES, JOAO, RUI, parse_action


@pytest.mark.parametrize(
    ("text", "expected_recipients"),
    [
        ("Send an email to Eva@Elm.example saying hello", ["eva@elm.example"]),
        ("send an email to eva dot lima at elm dot example saying hi", ["eva.lima@elm.example"]),
        ("email rui the contract is ready", [RUI.email]),
        ("Send Rui a quick email about the demo", [RUI.email]),
        ("send an email about the invoice to Rui Costa", [RUI.email]),
        ("Email Rui, João is running late", [RUI.email]),
        ("Tell Rui, Joao and Ana Silva that it is ready", [RUI.email, JOAO.email, ANA_SILVA.email]),
        (
            "Envie um e-mail para o Rui e a Ana Torres sobre o contrato",
            [RUI.email, ANA_TORRES.email],
        ),
        ("envia un email a rui y a joao diciendo hola", [RUI.email, JOAO.email]),
        ("manda correo a rui con copia a joao diciendo hola", [RUI.email, JOAO.email]),
        ("reply to Rui's email saying yes", [RUI.email]),
        ("send an email", []),
    ],
)
def test_recipients_come_from_addresses_and_contacts(text, expected_recipients):
    assert parse_action(text).fields["to"] == expected_recipients


@pytest.mark.parametrize(
    ("text", "expected_recipients"),
    [
        ("Email Rui and Zed saying hello", [RUI.email, "Zed"]),
        ("Email Rui Lopes saying hello", ["Rui Lopes"]),
        ("email rui lopes saying hello", ["rui lopes"]),
        ("email bill saying hello", ["Bill Park"]),
        ("email my boss that I'm sick", ["my boss"]),
        ("email rui's assistant saying hello", ["rui's assistant"]),
        ("manda email pro chefe do rui dizendo oi", ["chefe do rui"]),
    ],
)
def test_recipient_without_a_known_address_stays_a_name(text, expected_recipients):
    assert parse_action(text).fields["to"] == expected_recipients


def test_ambiguous_recipient_offers_each_address():
    candidates = parse_action("email ana saying hello").candidates["to"]

    assert [candidate.value for candidate in candidates] == [ANA_SILVA.email, ANA_TORRES.email]


@pytest.mark.parametrize(
    ("text", "expected_subject", "expected_body"),
    [
        ("Email Rui with subject NDA and body Sign it by Friday.", "NDA", "Sign it by Friday."),
        ("Email Rui, subject: Thank you, body: See you at 10.", "Thank you", "See you at 10."),
        ('Email Rui with the subject "Plan B" saying "Call me"', "Plan B", "Call me"),
        ("Email Rui saying Call me with the subject Plan B", "Plan B", "Call me"),
        ("email rui about the fee saying we can do 10% off", "The fee", "We can do 10% off"),
        (
            "Email Rui: Message received. More soon.",
            "Message received",
            "Message received. More soon.",
        ),
        ("Email Rui about the contract", "The contract", ""),
        ("Send Rui a thank you email", "Thank you", ""),
        ("Email Rui thanking him for the call", "Thanking him for the call", ""),
        ("manda email pro Rui assunto Reunião corpo Pode ser?", "Reunião", "Pode ser?"),
        ("avisa o rui que vou me atrasar", "Vou me atrasar", "Vou me atrasar"),
        (
            "Envíale un correo a Rui sobre la demo diciendo que llego tarde",
            "La demo",
            "Llego tarde",
        ),
        ("correo a Rui asunto Pedido mensaje faltan diez cajas", "Pedido", "Faltan diez cajas"),
        ("email rui asking if he can come", "Asking if he can come", ""),
    ],
)
def test_subject_and_body_keep_the_wording(text, expected_subject, expected_body):
    fields = parse_action(text).fields

    assert (fields["subject"], fields["body"]) == (expected_subject, expected_body)
