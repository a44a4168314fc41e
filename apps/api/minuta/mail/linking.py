"""Scores the projects and deals that a message could be about."""

import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

MIN_AUTOMATIC_CONFIDENCE = 0.7


class LinkReason(StrEnum):
    THREAD = auto()
    NAME_IN_SUBJECT = auto()
    NAME_IN_BODY = auto()
    EARLIER_CHOICE = auto()
    SENDER_CONTACT = auto()
    SENDER_COMPANY = auto()
    COMPANY_DOMAIN = auto()
    # An alert has the link of the meeting or deal that raised it.
    ALERT_SOURCE = auto()
    USER_CHOICE = auto()


@dataclass(frozen=True)
class LinkCandidate:
    """A project or deal, and the evidence for it."""

    record_id: UUID
    reason: LinkReason
    confidence: float


def rank_candidates(*sources: Iterable[LinkCandidate]) -> list[LinkCandidate]:
    """Return one candidate per record, the most likely first.

    Each of sources (the thread, the text, the sender) is independent evidence, so they add up,
    while only a record's strongest candidate counts within one source. Records that tie for the
    first rank share their confidence, which puts them below MIN_AUTOMATIC_CONFIDENCE.
    """
    evidence_by_record: dict[UUID, list[LinkCandidate]] = defaultdict(list)
    for source in sources:
        strongest = {
            candidate.record_id: candidate for candidate in sorted(source, key=_get_confidence)
        }
        for record_id, candidate in strongest.items():
            evidence_by_record[record_id].append(candidate)

    ranking = sorted(
        map(_combine_evidence, evidence_by_record.values()), key=_get_confidence, reverse=True
    )
    tie_count = sum(candidate.confidence == ranking[0].confidence for candidate in ranking)
    return [
        LinkCandidate(candidate.record_id, candidate.reason, candidate.confidence / tie_count)
        for candidate in ranking
    ]


def _combine_evidence(evidence: list[LinkCandidate]) -> LinkCandidate:
    strongest = max(evidence, key=_get_confidence)
    confidence = 1 - math.prod(1 - candidate.confidence for candidate in evidence)
    return LinkCandidate(strongest.record_id, strongest.reason, round(confidence, 4))


def _get_confidence(candidate: LinkCandidate) -> float:
    return candidate.confidence
