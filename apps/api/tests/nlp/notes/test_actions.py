from datetime import datetime

import pytest

from tests.support.notes import FRIDAY, THURSDAY, TUESDAY, WEDNESDAY, create_notes, list_titles


@pytest.mark.parametrize(
    ("language", "text", "expected_title", "expected_due_date"),
    [
        ("en", "i will send the revised proposal on friday", "Send the revised proposal", FRIDAY),
        ("en", "So, um, I'll, uh, check the the stock levels.", "Check the stock levels", None),
        ("en", "Tomorrow I'm going to call the bank, because it's late.", "Call the bank", TUESDAY),
        ("en", "I'm meeting their CFO on Thursday.", "Meet their CFO", THURSDAY),
        ("en", "I’ll send you the invite on Tuesday, no, Wednesday.", "Send the invite", WEDNESDAY),
        ("en", "The contract is ready. I'll sign it tomorrow.", "Sign the contract", TUESDAY),
        ("en", "I'll notarize the deed by Friday.", "Notarize the deed", FRIDAY),
        ("en", "I've read it and will send comments tomorrow.", "Send comments", TUESDAY),
        ("en", "I still have the report to finish by Friday.", "Finish the report", FRIDAY),
        ("en", "I owe you the quote--I'll get it to you tomorrow.", "Send the quote", TUESDAY),
        ("en", "You'll have the quote by Friday.", "Provide the quote", FRIDAY),
        ("en", "I'll take the action to update the plan.", "Update the plan", None),
        ("pt", "Envio a proposta até sexta", "Enviar a proposta", FRIDAY),
        ("pt", "Eu te mando a lista amanhã, tá?", "Mandar a lista", TUESDAY),
        ("pt", "Enviar-lhe-ei a minuta na quinta-feira.", "Enviar a minuta", THURSDAY),
        ("pt", "O relatório está pronto. Vou enviá-lo amanhã.", "Enviar o relatório", TUESDAY),
        ("pt", "Amanhã ligo ao fornecedor.", "Ligar ao fornecedor", TUESDAY),
        ("pt", "Fico responsável pela ata.", "Assumir a ata", None),
        ("pt", "Vou estar enviando o boleto até sexta.", "Enviar o boleto", FRIDAY),
        ("pt", "Tenho o relatório para terminar até sexta.", "Terminar o relatório", FRIDAY),
        ("pt", "Fico te devendo a tabela de preços.", "Mandar a tabela de preços", None),
        ("es", "Te debo la lista de precios.", "Mandar la lista de precios", None),
        ("es", "Tengo un informe que entregar el viernes.", "Entregar un informe", FRIDAY),
        ("es", "Yo me encargo de llamar al proveedor mañana", "Llamar al proveedor", TUESDAY),
        ("es", "La oferta está lista. Te la mando el viernes.", "Mandar la oferta", FRIDAY),
        ("es", "Haré el informe para el jueves.", "Hacer el informe", THURSDAY),
        ("es", "El miércoles me reúno con el banco.", "Reunirse con el banco", WEDNESDAY),
        ("es", "Bueno, eh, voy a enviarte el contrato.", "Enviar el contrato", None),
    ],
)
def test_commitment_becomes_a_step_of_its_speaker(
    language, text, expected_title, expected_due_date
):
    [step] = create_notes(text, language=language).steps

    assert (step.title, step.due_date) == (expected_title, expected_due_date)
    assert step.assignee_speaker == "Ana"


@pytest.mark.parametrize(
    ("language", "text", "expected_title", "expected_name"),
    [
        ("en", "Tom will schedule the audit.", "Schedule the audit", "Tom"),
        ("en", "My assistant, Nora, will schedule the audit.", "Schedule the audit", "Nora"),
        ("en", "We agreed that Luis would print the labels.", "Print the labels", "Luis"),
        ("en", "Sam said he'd renew the domain.", "Renew the domain", "Sam"),
        ("en", "Action item for Maria: update the rota.", "Update the rota", "Maria"),
        ("pt", "O Pedro disse que ia renovar o domínio.", "Renovar o domínio", "Pedro"),
        ("pt", "Ação para a Maria: atualizar a escala.", "Atualizar a escala", "Maria"),
        ("es", "Mi asistente, Nora, va a agendar la visita.", "Agendar la visita", "Nora"),
        ("es", "Tarea para María: actualizar los turnos.", "Actualizar los turnos", "María"),
        ("en", "Would you mind booking the room, Priya?", "Book the room", "Priya"),
        ("en", "maria can you check the lease", "Check the lease", "maria"),
        ("en", "Elena, I need the budget by Friday.", "Provide the budget", "Elena"),
        ("en", "Great, can you update the forecast?", "Update the forecast", None),
        ("en", "Tomorrow, please call the bank.", "Call the bank", None),
        ("en", "For Acme, can you update the forecast?", "Update the forecast", None),
        ("en", "I was wondering if you could call the insurer, Dan.", "Call the insurer", "Dan"),
        ("en", "I'd like Marta to book the van.", "Book the van", "Marta"),
        ("en", "For next time Kate will be working on the rota.", "Work on the rota", "Kate"),
        ("en", "Dan, your task is to renew the lease.", "Renew the lease", "Dan"),
        ("pt", "Seria ótimo se pudesses ligar ao banco, Rui.", "Ligar ao banco", "Rui"),
        ("pt", "A Inês fica de marcar a visita.", "Marcar a visita", "Inês"),
        ("pt", "O Pedro prepara a apresentação.", "Preparar a apresentação", "Pedro"),
        ("pt", "Preciso que você revise o contrato, Bruno.", "Revisar o contrato", "Bruno"),
        ("pt", "Joana, envias o cronograma?", "Enviar o cronograma", "Joana"),
        ("pt", "Rui, manda-me a fatura, por favor.", "Mandar a fatura", "Rui"),
        ("es", "Jorge se encarga de reservar la sala.", "Reservar la sala", "Jorge"),
        ("es", "Sería genial si pudieras llamar al banco, Luis.", "Llamar al banco", "Luis"),
        ("es", "Luis, te toca renovar el permiso.", "Renovar el permiso", "Luis"),
        ("es", "Carmen preparará la demo.", "Preparar la demo", "Carmen"),
        ("es", "Lucía, ¿me mandas el informe?", "Mandar el informe", "Lucía"),
        ("es", "Necesito que actualices el plan, Luis.", "Actualizar el plan", "Luis"),
        ("es", "Nico, envíame la factura.", "Enviar la factura", "Nico"),
    ],
)
def test_request_or_assignment_keeps_the_name(language, text, expected_title, expected_name):
    [step] = create_notes(text, language=language).steps

    assert (step.title, step.assignee_name) == (expected_title, expected_name)


@pytest.mark.parametrize(
    ("language", "text"),
    [
        (
            "en",
            "I'll grab some water. You should see Lisbon. I already sent it. We won't call them.",
        ),
        ("en", "I don't think we need to call the supplier."),
        ("en", "Please don't send the contract yet."),
        ("en", "I was going to send the quote."),
        ("en", "If we win the deal, I'll hire an engineer."),
        ("en", "Maybe I'll call the agency."),
        ("en", "Can you hear me? I'll share my screen."),
        ("en", "Revenue will grow next week. The system will send a reminder."),
        ("en", "Let me know if you have any questions."),
        ("en", "The lease never needs to be signed. The lease will not be renewed."),
        ("en", "The office will be closed on Friday."),
        ("en", "The printer will print the labels. The API will send a webhook."),
        ("en", "I'm going to Lisbon tomorrow. You should visit Porto."),
        ("en", "What about shipping costs?"),
        ("en", "I'm going to record this call. I'll give you an example."),
        ("en", "Customers will need to log in again."),
        ("en", "I have a plan to reduce costs. We might hire someone."),
        ("en", "Sam said he'd send the contract last week."),
        ("en", "Do I need to sign the form? Why would we need to hire a lawyer?"),
        ("pt", "Tenho um plano para reduzir os custos. Preciso assinar alguma coisa?"),
        ("pt", "O Pedro disse que ia enviar o contrato, mas não enviou."),
        ("en", "I owe you an apology. I'm going to get fired."),
        ("en", "I think the price is high and will drop."),
        ("pt", "O contrato não precisa de ser renovado. A ata já deve estar assinada."),
        ("pt", "Vou buscar um café. Devias visitar Lisboa. Já enviei a fatura."),
        ("pt", "Não vou ligar ao fornecedor."),
        ("pt", "Se eles assinarem, vou emitir a fatura."),
        ("pt", "Enviamos a proposta na sexta passada."),
        ("pt", "O envio da proposta atrasou."),
        ("pt", "Envio o relatório todos os meses."),
        ("pt", "Vou gravar a reunião. Vou dar um exemplo."),
        ("pt", "Vou compartilhar a minha tela."),
        ("es", "Voy a buscar un café. Deberías visitar Sevilla. Ya envié la factura."),
        ("es", "El contrato nunca será firmado. El acta ya debe estar firmada."),
        ("es", "Pedro dijo que iba a enviar el contrato la semana pasada."),
        ("es", "Voy a grabar la reunión. Voy a poner un ejemplo."),
        ("es", "Marta envió el contrato el viernes."),
        ("es", "No voy a renovar la licencia."),
        ("es", "Si firman, voy a emitir la factura."),
        ("es", "Me llamo Raúl. Os mando un abrazo."),
        ("es", "¿Me pueden escuchar bien? Voy a compartir la pantalla."),
    ],
)
def test_statement_without_future_work_gives_no_step(language, text):
    assert create_notes(text, language=language).steps == []


@pytest.mark.parametrize(
    ("language", "text", "expected_titles"),
    [
        ("en", "I'll book the venue and call the caterer.", {"Book the venue", "Call the caterer"}),
        ("en", "i will pay the rent i will call the bank", {"Pay the rent", "Call the bank"}),
        ("en", "I'll review and sign the contract.", {"Review and sign the contract"}),
        (
            "en",
            "I'll write the report and send it to Rui.",
            {"Write the report and send it to Rui"},
        ),
        ("en", "The deed must be signed and filed.", {"Sign the deed", "File the deed"}),
        ("pt", "Ligo ao banco e peço o extrato.", {"Ligar ao banco", "Pedir o extrato"}),
        ("pt", "A ata deve ser revista e enviada.", {"Rever a ata", "Enviar a ata"}),
        ("es", "Llamaré al banco y pediré el saldo.", {"Llamar al banco", "Pedir el saldo"}),
    ],
)
def test_each_verb_with_its_own_object_is_a_step(language, text, expected_titles):
    assert set(list_titles(create_notes(text, language=language))) == expected_titles


@pytest.mark.parametrize(
    ("language", "text", "expected_title"),
    [
        ("en", "I'll send the notes from Thursday.", "Send the notes from Thursday"),
        ("en", "I'll move the demo to Thursday.", "Move the demo to Thursday"),
        ("pt", "Vou adiar a reunião para quinta.", "Adiar a reunião para quinta"),
        ("es", "Voy a enviar el acta del jueves.", "Enviar el acta del jueves"),
    ],
)
def test_date_that_is_not_a_deadline_stays_in_the_title(language, text, expected_title):
    [step] = create_notes(text, language=language).steps

    assert (step.title, step.due_date) == (expected_title, None)


def test_listed_commitments_share_their_speaker():
    steps = create_notes("I'll order the signs today, book the inspector and call Rui.").steps

    assert [step.assignee_speaker for step in steps] == ["Ana"] * 3


def test_each_clause_keeps_its_own_date():
    steps = create_notes("I'll call Rui tomorrow and I'll pay the rent on Friday.").steps

    assert {step.title: step.due_date for step in steps} == {
        "Call Rui": TUESDAY,
        "Pay the rent": FRIDAY,
    }


def test_leading_date_applies_to_coordinated_clauses():
    steps = create_notes("Tomorrow I'll call Rui and book the room.").steps

    assert [step.due_date for step in steps] == [TUESDAY, TUESDAY]


def test_due_date_resolves_in_the_offset_of_recorded_at():
    recorded_at = datetime.fromisoformat("2027-01-11T22:30:00-03:00")

    [step] = create_notes("I'll call the bank tomorrow.", recorded_at=recorded_at).steps

    assert step.due_date == TUESDAY


@pytest.mark.parametrize(
    ("language", "text", "expected_title"),
    [
        ("en", "If legal agrees, please sign the lease.", "Sign the lease if legal agrees"),
        ("en", "so if legal agrees please sign the lease", "Sign the lease if legal agrees"),
        ("pt", "Rui, se chover, podes adiar a visita?", "Adiar a visita se chover"),
        ("es", "Luis, si llueve, cancela la visita.", "Cancelar la visita si llueve"),
    ],
)
def test_conditional_request_keeps_its_condition(language, text, expected_title):
    assert list_titles(create_notes(text, language=language)) == [expected_title]


@pytest.mark.parametrize(
    ("language", "text", "expected_title"),
    [
        ("en", "The fire permit needs to be renewed by Friday.", "Renew the fire permit"),
        ("en", "the minutes will be sent tomorrow", "Send the minutes"),
        ("pt", "A licença tem de ser renovada até sexta.", "Renovar a licença"),
        ("pt", "as faturas serão pagas amanhã", "Pagar as faturas"),
        ("es", "El permiso tiene que estar firmado para el viernes.", "Firmar el permiso"),
        ("es", "el acta se enviará mañana", "Enviar el acta"),
    ],
)
def test_subject_of_a_passive_becomes_the_object_of_the_title(language, text, expected_title):
    assert list_titles(create_notes(text, language=language)) == [expected_title]


@pytest.mark.parametrize(
    ("language", "text", "expected_title"),
    [
        ("en", "Are you available for a call on Wednesday?", "Schedule a call"),
        ("en", "How about calling the client tomorrow?", "Call the client"),
        ("pt", "Tens tempo para uma reunião na quarta?", "Marcar uma reunião"),
        ("es", "¿Te parece si llamamos al cliente mañana?", "Llamar al cliente"),
    ],
)
def test_question_that_proposes_dated_work_is_a_step(language, text, expected_title):
    assert list_titles(create_notes(text, language=language)) == [expected_title]


@pytest.mark.parametrize(
    ("language", "text", "expected_title"),
    [
        ("en", "I'll check whether we need to pay VAT.", "Check whether we need to pay VAT"),
        ("pt", "Vou verificar se temos de pagar IVA.", "Verificar se temos de pagar IVA"),
        ("es", "Voy a comprobar si hay que pagar IVA.", "Comprobar si hay que pagar IVA"),
    ],
)
def test_embedded_question_stays_in_the_title(language, text, expected_title):
    assert list_titles(create_notes(text, language=language)) == [expected_title]


def test_long_title_is_cut_between_phrases():
    notes = create_notes(
        "I'll prepare a comparison of the three hosting offers for the steering committee "
        "with the projected running costs of each."
    )

    assert list_titles(notes) == [
        "Prepare a comparison of the three hosting offers for the steering committee"
    ]


@pytest.mark.parametrize(
    ("language", "text", "expected_title"),
    [
        ("en", "The deck has to be ready by Friday.", "Get the deck ready"),
        ("en", "It's important that we sign the lease by Friday.", "Sign the lease"),
        ("pt", "A proposta tem que estar pronta até sexta.", "Deixar a proposta pronta"),
        ("pt", "É importante que a gente assine o contrato até sexta.", "Assinar o contrato"),
        ("es", "La oferta tiene que estar lista para el viernes.", "Tener la oferta lista"),
        ("es", "Es importante que firmemos el contrato el viernes.", "Firmar el contrato"),
    ],
)
def test_dated_requirement_is_a_step(language, text, expected_title):
    [step] = create_notes(text, language=language).steps

    assert (step.title, step.due_date) == (expected_title, FRIDAY)
