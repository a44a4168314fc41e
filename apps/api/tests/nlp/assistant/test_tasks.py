from datetime import date, datetime

import pytest

from tests.support.assistant import LISBON, RUI, parse_action


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        (
            "Create a task to review the Alder contract tomorrow, it's urgent",
            "Review the Alder contract",
        ),
        ("add a high priority task for friday to send the invoice", "Send the invoice"),
        ("Can you remind me to call Rui at 3pm, please?", "Call Rui"),
        ("The contract is late, remind me to chase Rui on Thursday", "Chase Rui"),
        ("Remind me tomorrow to prepare for Friday's meeting", "Prepare for Friday's meeting"),
        ("Remind me to say thank you", "Say thank you"),
        ('New task "Plan Monday\'s launch" due Thursday', "Plan Monday's launch"),
        ("todo: iPhone charger", "iPhone charger"),
        ("Add order shelves to my to-do list", "Order shelves"),
        ("Add a task to the Depot rollout project to order shelves", "Order shelves"),
        (
            "Create a task to order shelves in the Depot project and assign it to Rui",
            "Order shelves",
        ),
        ("Don't forget to renew the domain next week, no rush", "Renew the domain"),
        ("I need to finish the slides by Wednesday", "Finish the slides"),
        ("create a task", ""),
        ("criar tarefa para rever o contrato amanha", "Rever o contrato"),
        ("Lembra-me de pedir a segunda via do contrato", "Pedir a segunda via do contrato"),
        ("adiciona uma tarefa urgente pra amanhã: fechar o orçamento", "Fechar o orçamento"),
        ("Recuérdame que tengo que llamar al proveedor pasado mañana", "Llamar al proveedor"),
        ("que no se me olvide pagar el IVA", "Pagar el IVA"),
        ("remind me first thing friday to chase the PO", "Chase the PO"),
        ("todo send the invoice by friday", "Send the invoice"),
        ("urgent: fix the pricing sheet", "Fix the pricing sheet"),
        ("assign the budget review to Rui, due Thursday", "Budget review"),
        ("remind me to number the slides from one to seven", "Number the slides from one to seven"),
        ("adiciona à lista de tarefas levantar a encomenda", "Levantar a encomenda"),
        ("diz-me logo à tarde para regar as plantas", "Regar as plantas"),
        ("pagar o das dia 20", "Pagar o das"),
        ("Revisar o plano A amanhã", "Revisar o plano A"),
        ("Have Rui check the budget by Friday", "Check the budget"),
        ("Have Greg check the budget by Friday", "Have Greg check the budget"),
        ("Remind me to answer the urgent ticket", "Answer the urgent ticket"),
    ],
)
def test_title_keeps_only_the_words_of_the_task(text, expected_title):
    assert parse_action(text).fields["title"] == expected_title


@pytest.mark.parametrize(
    ("text", "expected_priority"),
    [
        ("remind me to call Rui", "normal"),
        ("remind me to call Rui, it's urgent", "high"),
        ("remind me to call Rui asap", "high"),
        ("remind me to call Rui, it's not urgent", "low"),
        ("remind me to file the important papers", "normal"),
        ("me lembra de ligar pro Rui, prioridade alta", "high"),
        ("recuérdame llamar a Rui, sin prisa", "low"),
    ],
)
def test_priority_follows_the_wording(text, expected_priority):
    assert parse_action(text).fields["priority"] == expected_priority


def test_day_without_a_time_sets_the_due_date():
    assert parse_action("remind me to pay by friday").fields["due_date"] == date(2027, 1, 15)


def test_separate_day_and_time_set_one_local_due_time():
    action = parse_action("Tomorrow remind me to call Rui at 3pm")

    assert action.fields["due_at"] == datetime(2027, 1, 12, 15, tzinfo=LISBON)


@pytest.mark.parametrize(
    ("title", "expected_date"),
    [
        ("prepare for tomorrow's demo", date(2027, 1, 12)),
        ("print the slides before Friday's demo", date(2027, 1, 15)),
        ("file Friday's notes", None),
    ],
)
def test_possessive_day_is_due_only_if_it_is_upcoming(title, expected_date):
    assert parse_action(f"remind me to {title}").fields["due_date"] == expected_date


def test_day_of_the_reminder_wins_over_a_day_in_its_title():
    action = parse_action("Remind me tomorrow to confirm the demo on Thursday at 3")

    assert action.fields["due_date"] == date(2027, 1, 12)


def test_past_date_is_not_a_due_date():
    assert parse_action("remind me to file the receipts from yesterday").fields["due_date"] is None


@pytest.mark.parametrize(
    "text",
    [
        "remind me every Monday to send the report",
        "me lembra de enviar o relatório toda segunda",
        "recuérdame enviar el informe todos los lunes",
    ],
)
def test_repetition_is_flagged_as_ignored(text):
    assert parse_action(text).is_recurrence_ignored


@pytest.mark.parametrize(
    "text",
    [
        "create a task for Rui to check the invoice",
        "create a task to check the invoice and assign it to Rui",
        "cria uma tarefa para o Rui conferir a fatura",
        "crea una tarea para revisar la factura y asígnala a Rui",
        "assign the budget review to Rui",
        "atribui ao Rui a tarefa de rever as contas",
        "Have Rui check the invoice",
        "o Rui ficou de conferir a fatura",
        "que Rui revise la factura",
    ],
)
def test_assignment_sets_the_responsible_contact(text):
    assert parse_action(text).fields["assignee_contact_id"] == str(RUI.id)
