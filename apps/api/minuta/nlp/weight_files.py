"""The file format of the fitted classifiers: tab-separated rows below a header of comments."""

from pathlib import Path

INTERCEPT_FEATURE = "intercept"


def read_weight_rows(path: Path) -> list[list[str]]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]
