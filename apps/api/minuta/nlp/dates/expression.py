"""One match of a rule's pattern, with the context needed to evaluate it."""

import datetime as dt
from dataclasses import dataclass

from minuta.nlp.dates.grammar import Grammar, Lexicon


@dataclass(frozen=True)
class Context:
    grammar: Grammar
    reference_time: dt.datetime
    is_day_first: bool


@dataclass(frozen=True)
class Expression:
    span: tuple[int, int]
    # The named groups that took part in the match.
    groups: dict[str, str]
    context: Context

    @property
    def grammar(self) -> Grammar:
        return self.context.grammar

    @property
    def today(self) -> dt.date:
        return self.context.reference_time.date()

    def get_number(self, group_name: str, names: Lexicon[int]) -> int:
        """Return the value of a group that holds either digits or one of names."""
        word = self.groups[group_name]
        return int(word) if word.isdigit() else names.get_value(word)

    def get_weekday(self) -> int:
        return self.grammar.weekdays.get_value(self.groups["weekday"])

    def get_month(self) -> int:
        return self.get_number("month", self.grammar.months)

    def get_year(self) -> int | None:
        if "year" not in self.groups:
            return None
        year = int(self.groups["year"])
        if year >= 100:
            return year
        # The POSIX pivot for two-digit years.
        return year + (2000 if year < 69 else 1900)
