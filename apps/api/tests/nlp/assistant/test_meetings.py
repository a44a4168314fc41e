from datetime import date, datetime

import pytest

from tests.support.assistant import BILL, JOAO, LISBON, RUI, parse_action, parse_actions


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        (
            "Schedule a call with Rui tomorrow at 3pm for 45 minutes about fees",
            "Call with Rui about fees",
        ),
        ("schedule a meeting called Budget review on Jan 20 at 9", "Budget review"),
        ("Put dentist on my calendar for Friday at 4pm", "Dentist"),
        ("The quote is late, please set up a call with Rui on Friday", "Call with Rui"),
        ("Book a call with Rui at 11, link is https://zoom.us/j/1", "Call with Rui"),
        ("Marca uma reunião com o Rui amanhã às 10h por 1 hora na sala 2", "Reunião com o Rui"),
        ("agende uma chamada rápida amanhã às 9", "Chamada rápida"),
        ("Call with Rui 8am Friday JST", "Call with Rui"),
        ("¿Puedes agendar una reunión con Rui mañana a las 10 en la oficina?", "Reunión con Rui"),
    ],
)
def test_title_keeps_only_the_words_of_the_meeting(text, expected_title):
    assert parse_action(text).fields["title"] == expected_title


@pytest.mark.parametrize(
    "text",
    [
        "meeting with rui thursday at 2:30pm",
        "reuniao de alinhamento quinta as 14h30",
        "ponme una reunión el jueves a las dos y media de la tarde",
    ],
)
def test_start_is_in_the_time_zone_of_the_user(text):
    assert parse_action(text).fields["starts_at"] == datetime(2027, 1, 14, 14, 30, tzinfo=LISBON)


def test_day_without_a_time_is_kept_apart_from_the_start():
    action = parse_action("Schedule a kickoff on Friday")

    assert (action.fields.get("starts_at"), action.requested_date) == (None, date(2027, 1, 15))


@pytest.mark.parametrize(
    ("text", "expected_duration_min"),
    [
        ("set up a 45 minute call monday 10am", 45),
        ("Meeting with Rui on Thursday from 2 to 3:30pm", 90),
        ("marca uma reunião amanhã às 10h por 2 horas", 120),
        ("programa una videollamada de media hora el lunes a las 9", 30),
    ],
)
def test_duration_comes_from_a_length_or_a_range(text, expected_duration_min):
    assert parse_action(text).fields["duration_min"] == expected_duration_min


@pytest.mark.parametrize("link", ["https://meet.jit.si/Friday-10am", "meet.jit.si/Friday-10am"])
def test_link_becomes_the_call_url(link):
    action = parse_action(f"Book a call tomorrow at 9 on {link}.")

    assert action.fields["call_url"] == "https://meet.jit.si/Friday-10am"


@pytest.mark.parametrize(
    ("text", "expected_location"),
    [
        ("Book lunch at Café Central with Rui on Friday at noon", "Café Central"),
        ("book a meeting in room 4 tomorrow at 9", "Room 4"),
        ("book a meeting about changes in pricing tomorrow at 9", None),
        ("book a meeting in the Depot project tomorrow at 9", None),
        ("almoço com João sexta ao meio-dia no restaurante Bela Vista", "Restaurante Bela Vista"),
        ("reunión con Rui el jueves a las 4 en la sala Norte", "Sala Norte"),
        ("Schedule a kickoff in March", None),
        ("Call with Rui in Sales tomorrow at 2", None),
        ("Book a meeting tomorrow at 2 to look at Q1 numbers", None),
    ],
)
def test_location_is_a_proper_name_or_a_kind_of_place(text, expected_location):
    assert parse_action(text).fields.get("location") == expected_location


@pytest.mark.parametrize(
    ("text", "expected_hour"),
    [
        ("dinner with Rui tuesday at 7", 19),
        ("breakfast with Rui tuesday at 6", 6),
        ("jantar com o Rui quinta às 8", 20),
        ("cena con Rui el jueves a las 9", 21),
        ("book a call about the dinner tuesday at 9", 9),
    ],
)
def test_meal_decides_an_ambiguous_hour(text, expected_hour):
    assert parse_action(text).fields["starts_at"].hour == expected_hour


def test_ordinary_word_is_a_name_after_a_person_marker():
    assert parse_action("book 45 min with bill at 2pm").fields["contact_ids"] == [str(BILL.id)]


def test_every_named_contact_is_linked():
    action = parse_action("set up a call with rui and joao monday 10am")

    assert action.fields["contact_ids"] == [str(RUI.id), str(JOAO.id)]


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("Reunión con Rui el jueves a las 10 y otra el martes", "Reunión con Rui"),
        ("Call with Rui on Thursday at 10 and another with Bill on Friday", "Call with Bill"),
    ],
)
def test_repetition_takes_the_words_of_the_previous_request(text, expected_title):
    assert parse_actions(text)[1].fields["title"] == expected_title


def test_repetition_without_a_day_is_on_the_day_of_the_previous_request():
    actions = parse_actions("Call with Rui on Friday at 10 and another at 4")

    assert actions[1].fields["starts_at"] == datetime(2027, 1, 15, 16, tzinfo=LISBON)
