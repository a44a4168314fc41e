"""What every evaluation suite receives and returns."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

Record = dict[str, Any]


@dataclass(frozen=True)
class SuiteResult:
    # One prediction per input record, in the same order.
    predictions: list[Record]
    scores: dict[str, float]


def read_records(directory: Path) -> list[Record]:
    """Return the records of every .jsonl file in directory, files in name order."""
    return [
        json.loads(line)
        for path in sorted(directory.glob("*.jsonl"))
        for line in path.read_bytes().splitlines()
        if line.strip()
    ]
