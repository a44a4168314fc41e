from uuid import uuid4

import pytest

from minuta.nlp.assistant.types import KnownRecords, NamedRecord
from tests.support.assistant import (
    ALDER_RENEWAL,
    ANA_SILVA,
    ANA_TORRES,
    BILL,
    BIRCH_PILOT,
    DEPOT_ROLLOUT,
    JOAO,
    LEAD_SCORING,
    RUI,
    list_candidate_labels,
    parse_action,
)


@pytest.mark.parametrize(
    ("title", "field_name", "expected_record"),
    [
        ("call joao", "contact_id", JOAO),
        ("call ana torres", "contact_id", ANA_TORRES),
        ("call Ana from Alder", "contact_id", ANA_SILVA),
        ("call Dr. Costa", "contact_id", RUI),
        ("read Rui's notes", "contact_id", RUI),
        ("call Bill", "contact_id", BILL),
        ("review the alder contract", "deal_id", ALDER_RENEWAL),
        ("price the pilot for Birch", "deal_id", BIRCH_PILOT),
        ("invoice Vega", "deal_id", LEAD_SCORING),
        ("plan the depot rollout", "project_id", DEPOT_ROLLOUT),
    ],
)
def test_record_is_found_by_part_of_its_name(title, field_name, expected_record):
    assert parse_action(f"remind me to {title}").fields[field_name] == str(expected_record.id)


@pytest.mark.parametrize(
    "title",
    [
        "pay the bill",
        "call Rui Lopes",
        "call Pedro Costa",
        "park the van",
        "invite rui@elm.example",
        "plan a renewal",
    ],
)
def test_ordinary_word_or_other_person_links_nothing(title):
    action = parse_action(f"remind me to {title}")

    assert not [field_name for field_name in action.fields if field_name.endswith("_id")]


def test_ambiguous_name_offers_its_candidates():
    action = parse_action("remind me to call Ana")

    assert list_candidate_labels(action, "contact_id") == ["Ana Silva", "Ana Torres"]


def test_type_noun_excludes_a_namesake_of_another_type():
    records = KnownRecords(projects=[NamedRecord(uuid4(), "Alder rollout")], deals=[ALDER_RENEWAL])

    assert "deal_id" not in parse_action("remind me to staff the Alder project", records).fields


def test_task_prefers_an_open_deal_to_a_closed_one():
    closed_deal = NamedRecord(uuid4(), "Alder pilot", is_closed=True)
    records = KnownRecords(deals=[closed_deal, ALDER_RENEWAL])

    action = parse_action("remind me to call Alder", records)

    assert action.fields["deal_id"] == str(ALDER_RENEWAL.id)
