import pytest
from hypothesis import given
from hypothesis import strategies as st

from minuta.mail.replies import extract_new_text

HEADERS = "From: Ana <ana@rio.example>\nDate: 4 Jan 2027\nSubject: Price\nTo: rui@alder.example"
QUOTED_HEADERS = "> " + HEADERS.replace("\n", "\n> ")


@pytest.mark.parametrize(
    "quote",
    [
        "On Mon, Jan 4, 2027 at 9:00 AM Ana <ana@rio.example> wrote:\n> Old text",
        "Em seg., 4 de jan. de 2027 às 09:00, Ana <\nana@rio.example> escreveu:\n\n> Old text",
        "Ana <ana@rio.example> escreveu no dia segunda,\n4/01/2027 à(s) 09:00:\n\n> Old text",
        "El lun, 4 ene 2027 a las 9:00, Ana (<ana@rio.example>)\nescribió:\n\n> Old text",
        'On 04/01/2027 09:00, "Ana" <ana@rio.example> wrote:\n\n    Old text',
        "2027/1/4 Ana <ana@rio.example>\n\n> Old text",
        "-----Original Message-----\nOld text",
        f"________________________________\n{HEADERS}\n\nOld text",
        "De: Ana\nEnviada em: segunda-feira\nPara: Rui\nAssunto: Preço\n\nOld text",
        "*De:* Ana\n*Enviado el:* lunes\n*Para:* Rui\n*Asunto:* Precio\n\nOld text",
        f"Ana wrote:\n> ---------- Forwarded message ---------\n{QUOTED_HEADERS}\n> Old text",
    ],
)
def test_quoted_reply_is_dropped(quote):
    assert extract_new_text(f"Agreed.\n\n{quote}") == "Agreed."


@pytest.mark.parametrize(
    "signature",
    [
        "-- \nRui Costa\nAlder Foods",
        "Best regards,\n\nRui Costa\n+351 210 000 000",
        "Atenciosamente,\nRui",
        "Un saludo,\nLucía Prado",
        "Sent from my iPhone",
        "Enviado do meu iPhone",
        "Enviado desde mi Samsung Galaxy",
        "Obter o Outlook para Android",
    ],
)
def test_signature_is_dropped(signature):
    assert extract_new_text(f"Agreed.\n\n{signature}") == "Agreed."


@pytest.mark.parametrize(
    "forward",
    [
        f"---------- Forwarded message ---------\n{HEADERS}\n\nNew price",
        f"Begin forwarded message:\n\n{QUOTED_HEADERS}\n>\n> New price",
        f"> Início da mensagem encaminhada:\n>\n{QUOTED_HEADERS}\n>\n> New price",
        "---- Mensaje reenviado ----\nAsunto: Un asunto\nmuy largo\nDe: Ana\n\nNew price",
        "----- Mensagem encaminhada ----- De: Ana <ana@rio.example>Para: Rui\n New price",
        f"{HEADERS}\nNew price",
        'El 4/1/2027 9:00, "Ana" <ana@rio.example> escribió:\n\n    New price',
        "Ana wrote:\n> New price",
    ],
)
def test_forward_shows_the_forwarded_text(forward):
    assert extract_new_text(forward) == "New price"


@pytest.mark.parametrize(
    "body",
    [
        "Hi Marta,\n\nThanks!\nRui",
        "Got it.\nThanks.\nCan you call me?",
        "The pallets are ready.\nSent from our Porto depot today.",
        "The route:\nFrom: Lisbon\nTo: Porto\nDate: Monday",
        "This is what legal wrote:\nThe clause must go.",
    ],
)
def test_text_that_resembles_a_quote_or_signature_is_kept(body):
    assert extract_new_text(body) == body


def test_forward_keeps_the_senders_note_first():
    assert extract_new_text(f"FYI\n\n{HEADERS}\n\nNew price", "ENC: Price") == "FYI\n\nNew price"


def test_answers_between_quotes_are_kept():
    assert extract_new_text("Ana wrote:\n> When?\nMonday.\n> Where?\nPorto.") == "Monday.\nPorto."


def test_reply_with_only_a_quote_has_no_new_text():
    assert extract_new_text("Ana wrote:\n> Old text", "Re: Price") == ""


@given(st.lists(st.sampled_from([*HEADERS.splitlines(), "", ">", "-----", "Ana wrote:", "Text"])))
def test_new_text_has_only_words_of_the_body(lines):
    body = "\n".join(lines)

    assert set(extract_new_text(body).split()) <= set(body.split())
