from datetime import date

import pytest

from tests.support.assistant import ALDER_RENEWAL, LEAD_SCORING, list_candidate_labels, parse_action


@pytest.mark.parametrize(
    ("text", "expected_changes"),
    [
        ("Move the Alder deal from qualified to proposal", {"stage": "proposal"}),
        ("We lost the Alder renewal", {"stage": "lost"}),
        ("set alder value to 50k", {"value": "50000.00"}),
        ("Change the Alder deal from 40k to $55,000", {"value": "55000.00", "currency": "USD"}),
        ("Change the Alder deal to euros", {"currency": "EUR"}),
        ("Close the Alder deal as won for 12,500", {"stage": "won", "value": "12500.00"}),
        ("Mark Alder as won and set the value to 9k", {"stage": "won", "value": "9000.00"}),
        ("The Alder renewal closes on February 28", {"expected_close": date(2027, 2, 28)}),
        ("We won the Alder deal yesterday", {"stage": "won"}),
        ("Update the Alder deal", {}),
        ("Ganhamos o negócio da Alder", {"stage": "won"}),
        ("muda o valor do negocio alder para 50.000", {"value": "50000.00"}),
        ("atualiza o negócio Alder para R$ 1,5 mi", {"value": "1500000.00", "currency": "BRL"}),
        ("Marca el trato de Alder como perdido", {"stage": "lost"}),
        ("cambia el cierre de alder al 30 de marzo", {"expected_close": date(2027, 3, 30)}),
        ("the Alder deal should close in March", {"expected_close": date(2027, 3, 31)}),
        ("a Alder deve fechar no segundo trimestre", {"expected_close": date(2027, 6, 30)}),
        ("update the Alder deal, the close may slip", {}),
        ("we closed Alder in December", {"stage": "won"}),
        ("set Alder to €30k no sorry 35k", {"value": "35000.00", "currency": "EUR"}),
        ("passa a Alder a proposta", {"stage": "proposal"}),
        ("Alder signed!", {"stage": "won"}),
        ("Alder rechazó la propuesta", {"stage": "lost"}),
        ("Mark Alder as closed", {}),
        ("Close Alder at 1500", {"value": "1500.00"}),
    ],
)
def test_only_the_stated_fields_change(text, expected_changes):
    assert parse_action(text).fields == {"deal_id": str(ALDER_RENEWAL.id), **expected_changes}


@pytest.mark.parametrize(
    "text",
    [
        "Increase the Alder deal by 10k",
        "aumenta o negócio Alder em 10 mil",
        "sube el trato de Alder en 10 mil",
        "add 5k to the Alder deal",
        "sumale 5 mil al negocio de Alder",
    ],
)
def test_relative_amount_is_not_taken_as_the_value(text):
    assert parse_action(text).fields["value"] is None


def test_stage_and_number_in_the_name_are_not_changes():
    action = parse_action("Update the deal: Lead scoring 2027")

    assert action.fields == {"deal_id": str(LEAD_SCORING.id)}


def test_unknown_deal_is_left_open():
    assert parse_action("Move Zeta to won").fields == {"stage": "won"}


def test_ambiguous_deal_offers_its_candidates():
    action = parse_action("We lost the Birch deal")

    assert list_candidate_labels(action, "deal_id") == ["Birch expansion", "Birch pilot"]
