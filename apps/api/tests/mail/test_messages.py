from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.mail.messages import attach_invitation, build_mail
from minuta.mail.categories import MailCategory
from minuta.mail.messages import parse_message
from minuta.schemas.fields import UNSTORABLE_CHARACTER

NOW = datetime(2027, 1, 11, tzinfo=UTC)


def parse_mail(message):
    return parse_message(bytes(message), UTC, NOW)


def parse_html(html):
    return parse_mail(b"Content-Type: text/html\r\n\r\n" + html.encode())


@pytest.mark.parametrize(
    ("header", "expected_sender"),
    [
        ("RUI@Alder.example", (None, "rui@alder.example")),
        ('"Costa, Rui" <rui@alder.example>', ("Costa, Rui", "rui@alder.example")),
        ("Costa, Rui <rui@alder.example>", ("Costa, Rui", "rui@alder.example")),
        ("rui@alder.example (Rui)", ("Rui", "rui@alder.example")),
        ("=?iso-8859-1?q?Jo=E3o?= <joao@alder.example>", ("João", "joao@alder.example")),
        ("João <joao@alder.example>", ("João", "joao@alder.example")),
        ("Rui <rui@alder.example>, Ana <ana@rio.example>", ("Rui", "rui@alder.example")),
        ("Rui <>", ("Rui", None)),
    ],
)
def test_sender_is_read(header, expected_sender):
    message = parse_mail(f"From: {header}\r\n\r\nHello".encode())

    assert (message.sender_name, message.sender_address) == expected_sender


@pytest.mark.parametrize(
    ("charset", "encoding"), [("iso-8859-1", "cp1252"), ("utf8", "utf-8"), ("x-unknown", "utf-8")]
)
def test_body_is_decoded(charset, encoding):
    content = f"Content-Type: text/plain; charset={charset}\r\n\r\nPreço: 5 €".encode(encoding)

    assert parse_mail(content).body == "Preço: 5 €"


@pytest.mark.parametrize(
    ("html", "expected_body"),
    [
        ("<style>p {}</style><p>Hi <b>Ana</b></p><script>alert(1)</script>", "Hi Ana"),
        ("<div>One<br>Two</div><div>Three &amp; four</div>", "One\nTwo\nThree & four"),
        ('<span style="display: none">Preview</span>Text', "Text"),
        ('<a href="https://alder.example/a">Terms</a>', "Terms <https://alder.example/a>"),
        ("<table><tr><td>Pallets</td><td>12</td></tr></table>", "Pallets 12"),
        pytest.param("<div>" * 2000 + "Text", "Text", id="deep nesting"),
    ],
)
def test_html_becomes_plain_text(html, expected_body):
    assert parse_html(html).body == expected_body


def test_html_blockquote_is_not_new_text():
    assert parse_html("Yes<div>Ana wrote:</div><blockquote>Old</blockquote>").new_text == "Yes"


def test_forward_as_an_attachment_shows_the_attached_text():
    message = build_mail(body="")
    message.add_attachment(build_mail(body="New price"))

    assert parse_mail(message).new_text == "New price"


def test_encoded_line_break_in_a_subject_becomes_a_space():
    assert parse_mail(b"Subject: =?utf-8?q?One=0D=0ABcc:_two?=\r\n\r\n").subject == "One Bcc: two"


@pytest.mark.parametrize(
    "fields",
    [
        {"list_unsubscribe": "<https://news.example/leave>"},
        {"precedence": "bulk"},
        {"auto_submitted": "auto-replied"},
        {"x_autoreply": "yes"},
        {"subject": "Resposta automática: Preço"},
        {"sender": "no-reply@shop.example"},
        {"sender": "naoresponda@banco.example"},
        {"sender": "MAILER-DAEMON@alder.example"},
    ],
)
def test_automated_mail_is_recognized(fields):
    assert parse_mail(build_mail(**fields)).category is MailCategory.AUTOMATED


@pytest.mark.parametrize(
    "fields", [{"auto_submitted": "no"}, {"subject": "Out of office next week, can you cover?"}]
)
def test_personal_mail_is_recognized(fields):
    assert parse_mail(build_mail(**fields)).category is MailCategory.PERSONAL


def test_auto_generated_invitation_is_personal():
    message = build_mail(auto_submitted="auto-generated")
    attach_invitation(message, "Kickoff", NOW, 30, "https://call.example/kickoff")

    assert parse_mail(message).category is MailCategory.PERSONAL


@pytest.mark.parametrize(
    "header", ["Content-Type: text/plain; name*", "Subject: =?utf-7?q?+2AA-?=", "Message-ID: <@"]
)
def test_malformed_header_keeps_the_message(header):
    assert parse_mail(f"{header}\r\n\r\nHello".encode()).body == "Hello"


def test_malformed_invitation_keeps_the_message():
    message = build_mail(body="See you")
    message.add_attachment("BEGIN:VCALENDAR\nbroken", subtype="calendar")

    assert parse_mail(message).body == "See you"


@given(st.binary(), st.binary(), st.binary())
def test_any_bytes_give_storable_text(sender, subject, body):
    message = parse_mail(b"From: %s\r\nSubject: %s\r\n\r\n%s" % (sender, subject, body))

    assert not UNSTORABLE_CHARACTER.search(f"{message.sender_name}{message.subject}{message.body}")
