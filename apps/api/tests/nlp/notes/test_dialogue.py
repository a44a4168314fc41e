import pytest

from tests.support.notes import THURSDAY, TUESDAY, create_notes


@pytest.mark.parametrize(
    ("language", "request_text", "reply", "expected_title"),
    [
        (
            "en",
            "Rui, can you check the invoice by Thursday?",
            "Sure, I'll do it.",
            "Check the invoice",
        ),
        ("pt", "Rui, podes rever a fatura até quinta?", "Claro, eu trato disso.", "Rever a fatura"),
        ("pt", "Rui, você consegue pagar o boleto até quinta?", "Pode deixar.", "Pagar o boleto"),
        ("es", "Rui, ¿puedes pagar la factura el jueves?", "Sí, yo lo hago.", "Pagar la factura"),
    ],
)
def test_request_and_acceptance_give_one_step(language, request_text, reply, expected_title):
    [step] = create_notes(("1", request_text), ("2", reply), language=language).steps

    assert (step.title, step.due_date) == (expected_title, THURSDAY)
    assert (step.assignee_name, step.assignee_speaker) == ("Rui", "2")


@pytest.mark.parametrize(
    ("language", "obligation", "reply"),
    [
        ("en", "Somebody needs to rewrite the guide.", "I can do that tomorrow."),
        ("en", "We need to call the auditors.", "I'll call them tomorrow."),
        ("pt", "Temos de atualizar os preços.", "Eu faço isso amanhã."),
        ("es", "Hay que avisar a los clientes.", "Yo me ocupo mañana."),
    ],
)
def test_volunteer_supplies_the_assignee_and_date(language, obligation, reply):
    [step] = create_notes(obligation, ("Rui", reply), language=language).steps

    assert (step.assignee_speaker, step.due_date) == ("Rui", TUESDAY)


@pytest.mark.parametrize(
    ("language", "request_text", "reply"),
    [
        ("en", "Can you renew the domain?", "No, I can't."),
        ("en", "Can you send the quote?", "I already sent it."),
        ("en", "Should I call the plumber?", "No."),
        ("pt", "Podes renovar o domínio?", "Não consigo."),
        ("es", "¿Puedes renovar el dominio?", "No puedo."),
    ],
)
def test_refused_request_or_offer_gives_no_step(language, request_text, reply):
    assert create_notes(request_text, ("Rui", reply), language=language).steps == []


@pytest.mark.parametrize(
    ("reply", "expected_speaker"), [("Leave it with me.", "Rui"), ("Yes.", None)]
)
def test_obligation_is_assigned_only_to_a_volunteer(reply, expected_speaker):
    [step] = create_notes("We need to renew the domain.", ("Rui", reply)).steps

    assert step.assignee_speaker == expected_speaker


def test_another_speaker_can_accept_a_refused_request():
    notes = create_notes("Dan, can you renew the domain?", ("Dan", "No."), ("Rui", "I'll do it."))

    assert [(step.assignee_speaker, step.assignee_name) for step in notes.steps] == [("Rui", None)]


def test_retracted_commitment_gives_no_step():
    assert create_notes("I'll order new laptops. Actually, scratch that.").steps == []


def test_acceptance_of_another_topic_does_not_reassign_a_commitment():
    notes = create_notes(
        "I'll send the deck.", "The printer is broken.", ("Rui", "I'll handle it.")
    )

    assert [step.assignee_speaker for step in notes.steps] == ["Ana"]


@pytest.mark.parametrize(
    ("language", "question", "reply", "expected_verb"),
    [
        ("en", "Is the limit per user?", "I don't know. I'll look into that.", "Look into"),
        ("pt", "O limite é por usuário?", "Não sei. Vou verificar.", "Verificar"),
        ("es", "¿El límite es por usuario?", "No lo sé. Lo voy a averiguar.", "Averiguar"),
    ],
)
def test_promise_of_an_answer_has_the_question_in_its_title(
    language, question, reply, expected_verb
):
    [step] = create_notes(("1", question), ("2", reply), language=language).steps

    assert step.title == f"{expected_verb}: {question}"


@pytest.mark.parametrize(
    ("language", "text", "expected_title"),
    [
        ("en", "I'll check with legal and I'll confirm by Thursday.", "Check with legal"),
        ("pt", "Vou alinhar com o gestor e aviso vocês na quinta.", "Alinhar com o gestor"),
        ("es", "Lo consulto con mi jefe y les aviso el jueves.", "Consultar con mi jefe"),
    ],
)
def test_date_of_a_promised_reply_is_the_due_date_of_the_work(language, text, expected_title):
    [step] = create_notes(text, language=language).steps

    assert (step.title, step.due_date) == (expected_title, THURSDAY)


@pytest.mark.parametrize(
    ("language", "question", "reply", "expected_title"),
    [
        ("en", "Who's going to tell the customer?", "I will.", "Tell the customer"),
        ("pt", "Quem vai avisar o cliente?", "Eu aviso.", "Avisar o cliente"),
        ("es", "¿Quién va a avisar al cliente?", "Yo le aviso.", "Avisar al cliente"),
    ],
)
def test_speaker_who_answers_a_who_question_is_the_assignee(
    language, question, reply, expected_title
):
    [step] = create_notes(("1", question), ("2", reply), language=language).steps

    assert (step.title, step.assignee_speaker) == (expected_title, "2")
