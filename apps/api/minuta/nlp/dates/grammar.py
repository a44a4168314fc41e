"""Compiles a language's vocabulary into regular expressions."""

import re
from dataclasses import dataclass
from functools import cache
from typing import Generic, TypeVar

from minuta.languages import Language
from minuta.nlp.dates.english import ENGLISH
from minuta.nlp.dates.locales import get_month_patterns, get_weekday_patterns
from minuta.nlp.dates.portuguese import PORTUGUESE
from minuta.nlp.dates.spanish import SPANISH
from minuta.nlp.dates.time_zones import get_zone_keys
from minuta.nlp.dates.vocabulary import Rule, Unit

Value = TypeVar("Value")

VOCABULARIES = {Language.EN: ENGLISH, Language.PT: PORTUGUESE, Language.ES: SPANISH}
CALENDAR_UNITS = {Unit.WEEK, Unit.MONTH, Unit.QUARTER, Unit.YEAR}

# An expression neither starts nor ends inside a word, a longer number or a possessive.
LEFT_BOUNDARY = r"(?<![\w#])(?!(?<=[0-9][.,:/-])[0-9])"
RIGHT_BOUNDARY = r"(?![\w%]|'s|(?<=[0-9])[.,:/-][0-9])"

SHARED_PLACEHOLDERS = {
    "ordinal_suffix": r"st|nd|rd|th|\.?o|\.?er|ro|°",
    "day_number": r"3[01]|[12][0-9]|0?[1-9]",
    "day": r"(?P<day>{day_number}){ordinal_suffix}?",
    "ordinal_day": r"(?=[0-9]+[a-z]){day}",
    "month_number": r"(?P<month>1[0-2]|0?[1-9])",
    "month_reference": r"{month}|({this_or_next} )?{the_month}",
    "quarter": r"(?P<quarter>[1-4])",
    "year": r"(?P<year>(19|20)[0-9]{2})",
    "year_suffix": r"((\.?,? | {of} |,)(?=[0-9]{4})|[/.-]| ')(?P<year>(19|20)?[0-9]{2})",
    "separator": r"\.? ?|[/-]",
    "clause_boundary": r" ?($|[.,;:!?)\"-])| {function_word}\b",
    "this_or_next": r"{this}|(?P<next>{next})",
    # Without a year, "1/2" can be a fraction, "4.22" a decimal and "4-22" a range.
    "numeric_date": (
        r"(?=[0-9]+/[0-9/]{2}|[0-9]{2}/|[0-9]+-[0-9]+-|[0-9]+\.[0-9]+\.[0-9]{4}|([0-9]{2}\.){2}[0-9])"
        r"{number_pair}({year_suffix})?"
    ),
    "ambiguous_numeric_date": r"{number_pair}({year_suffix})?",
    "number_pair": r"(?P<first_number>{day_number})[/.-](?P<second_number>{day_number})",
    # What distinguishes a time from a number. "1h30" to "6h" alone are durations.
    "clock_marker": (
        r"[a-z]|[0-9]{1,2}:[0-9]{2}|(0[0-9]|[7-9]|[12][0-9]) ?(h|hs|hrs)(?![a-z])"
        r"|[0-9][0-9 .oh-]{0,7}([ap]\.? ?m\b|o'? ?clock)"
    ),
    # After a weekday, "6.30" and "3-4" are a time and a time range rather than numeric dates.
    "dotted_clock": r"[0-9]{1,2}\.(00|15|30|45)",
    "hour_pair": r"[0-9]{1,2}-[0-9]{1,2}",
    "weekday_prefix": r"{weekday}(?! ({dotted_clock}|{hour_pair}))",
    "marked_clock": r"(?={clock_marker}){clock}",
    "marked_end_clock": r"(?={clock_marker}){end_clock}",
    "compact_clock": (
        r"(?P<compact_clock>(?![0-9]00\b)(?P<hour>[01]?[0-9]|2[0-3])(?P<minute>00|15|30|45))"
    ),
    "utc_offset": r"(utc|gmt) ?(?P<sign>[+-])(?P<hours>1[0-4]|0?[0-9])(:?(?P<minutes>[0-5][05]))?",
    "zone_abbreviation": r"(utc|[a-z]{1,2}t|[ac]e[sd]t)\b",
    "number": r"[0-9]{1,3}([.,][0-9]{1,2})?",
    # The "m" of "15m". Beside a currency, or after an article or "em", it means millions.
    "minute_symbol": (
        r"(?<=\b[1-9][05])(?<![$€£.,]..)(?<!(the| e[mn]) ..)m(?! (eur|dol|usd|reais|pesos))"
    ),
    # "hora y media" has no count.
    "implied_count": r"(?={unit_name} {and_a_half})",
    "length_term": (
        r"({number}[ -]?|{quantity}[ -]|{implied_count})({and_a_half} )?{unit_name}"
        r"( {and_a_half}|(?<=h)[0-5][0-9]( ?min|m)?)?"
    ),
    "length": r"(?P<length>{length_term}(,? ({and} )?{length_term}){0,3})",
    "calendar_length": r"(?P<length>({number}|{quantity}) {calendar_unit})",
}

SHARED_TEMPLATES = {
    Rule.CALENDAR_DATE: [
        "({weekday},? )?{year}[/.-]{month_number}[/.-]{day}",
        "{year}[ /-]{month}[ /-]{day}",
        "{year}[/-]{day}[/-]{month}",
        "{month}[/-]{year}[/-]{day}",
        "{day}[/-]{year}[/-]{month}",
    ],
    Rule.NUMERIC_DATE: ["({weekday},? )?{numeric_date}"],
}

SHARED_WEAK_TEMPLATES = {
    Rule.CLOCK_TIME: ["{after_day}(?={dotted_clock}){clock}"],
    Rule.TIME_RANGE: ["{after_day}(?={hour_pair}){clock}-{end_clock}(?={clause_boundary})"],
}

SHARED_NON_DATES = [
    r"[a-z]{0,2}[$€£] ?[0-9][0-9.,]*",
    r"[0-9.,]{1,20} ?[€%k]",
    r"(v|version|versao|release|build) ?[0-9]+(\.[0-9]+)+",
    r"\+[0-9][0-9 ()-]{6,18}[0-9]{2}",
]


class Lexicon(Generic[Value]):
    """Maps words, given as patterns, to values."""

    def __init__(self, values_by_pattern: dict[str, Value]) -> None:
        self.entries = [(re.compile(key), value) for key, value in values_by_pattern.items()]
        # Longest first, so that "dias uteis" is tried before "dias".
        self.pattern = "|".join(sorted(values_by_pattern, key=len, reverse=True))

    def get_value(self, word: str) -> Value:
        return next(value for pattern, value in self.entries if pattern.fullmatch(word))


@dataclass(frozen=True)
class RulePattern:
    rule: Rule
    pattern: re.Pattern[str]
    is_weak: bool


class Grammar:
    def __init__(self, language: Language) -> None:
        vocabulary = VOCABULARIES[language]
        self.months = Lexicon(get_month_patterns(language) | vocabulary.extra_months)
        self.weekdays = Lexicon(get_weekday_patterns(language) | vocabulary.extra_weekdays)
        self.relative_days = Lexicon(vocabulary.relative_days)
        self.day_periods = Lexicon(vocabulary.day_periods)
        self.units = Lexicon(vocabulary.units)
        self.quantities = Lexicon(vocabulary.quantities)
        self.named_hours = Lexicon(vocabulary.named_hours)
        self.named_minutes = Lexicon(vocabulary.named_minutes)
        self.holidays = Lexicon(vocabulary.holidays)
        self.placeholders = SHARED_PLACEHOLDERS | vocabulary.words | self.build_placeholders()
        zone_names = sorted(get_zone_keys(language), key=len, reverse=True)
        self.placeholders["zone_name"] = f"(?P<zone_name>{'|'.join(map(re.escape, zone_names))})"

        self.rule_patterns = [
            *self.compile_rules(SHARED_TEMPLATES, is_weak=False),
            *self.compile_rules(vocabulary.templates, is_weak=False),
            *self.compile_rules(SHARED_WEAK_TEMPLATES, is_weak=True),
            *self.compile_rules(vocabulary.weak_templates, is_weak=True),
        ]
        self.non_date = self.compile_phrase("|".join(SHARED_NON_DATES + vocabulary.non_dates))
        self.duration = self.compile_phrase("({duration_preposition} ){0,3}{length}")
        self.length_term = self.compile_phrase(
            "((?P<number>{number})[ -]?|(?P<quantity>{quantity})[ -]|{implied_count})"
            "(?P<leading_half>{and_a_half} )?{unit}"
            "((?P<trailing_half> {and_a_half})|(?P<minutes>[0-5][0-9])( ?min|m)?)?"
        )
        self.deadline = self.compile_phrase("{deadline}")
        self.correction = self.compile_template("[,.]? ({correction}[,.]? ){1,3}")
        self.month_or_quarter = self.compile_phrase(
            "(^:? |{period_preposition} )({month}|{numbered_quarter})( ({of} )?{year})?"
            "(?={clause_boundary})"
        )
        # The next two match the text before an expression, and the last two the text after it.
        self.prepositions = self.compile_template(r"(?<![\w-])(({preposition}|{deadline}) ){1,4}$")
        self.shift = self.compile_template(
            LEFT_BOUNDARY + "{length} ({after}|(?P<past>{before})) ({preposition} )?$"
        )
        self.clause_boundary = self.compile_template("{clause_boundary}")
        self.time_zone = self.compile_template(r",? \(?({utc_offset}|{time_zone})(?![\w'])\)?")

    def build_placeholders(self) -> dict[str, str]:
        calendar_units = [key.pattern for key, unit in self.units.entries if unit in CALENDAR_UNITS]
        return {
            "month": f"(?P<month>{self.months.pattern})",
            # The period of an abbreviation belongs to the expression when more of it follows.
            "weekday": rf"(?P<weekday>{self.weekdays.pattern})((?<!\w\w\w\w)\.(?=,? ))?",
            "relative_day": f"(?P<relative_day>{self.relative_days.pattern})",
            "day_period": f"(?P<day_period>{self.day_periods.pattern})",
            "holiday": f"(?P<holiday>{self.holidays.pattern})",
            "unit_name": rf"(?!m\b)({self.units.pattern})|{{minute_symbol}}",
            "unit": "(?P<unit>{unit_name})",
            "calendar_unit": f"(?P<unit>{'|'.join(calendar_units)})",
            "quantity": self.quantities.pattern,
            "named_hour": self.named_hours.pattern,
            "minutes": f"{self.named_minutes.pattern}|[0-5]?[0-9]",
            "minutes_after": "(?P<minutes_after>{minutes})",
            "minutes_before": "(?P<minutes_before>{minutes})",
            "clock": build_clock_template(""),
            "end_clock": build_clock_template("end_"),
        }

    def compile_rules(self, templates: dict[Rule, list[str]], is_weak: bool) -> list[RulePattern]:
        return [
            RulePattern(rule, self.compile_phrase(template), is_weak)
            for rule, rule_templates in templates.items()
            for template in rule_templates
        ]

    def compile_phrase(self, template: str) -> re.Pattern[str]:
        return self.compile_template(f"{LEFT_BOUNDARY}({template}){RIGHT_BOUNDARY}")

    def compile_template(self, template: str) -> re.Pattern[str]:
        # Templates use plain parentheses for readability; capturing them all would be slow.
        return re.compile(re.sub(r"(?<!\\)\((?![?)])", "(?:", self.expand_placeholders(template)))

    def expand_placeholders(self, template: str) -> str:
        return re.sub(
            r"\{([a-z_]+)\}",
            lambda name: f"({self.expand_placeholders(self.placeholders[name[1]])})",
            template,
        )


def build_clock_template(group_prefix: str) -> str:
    """Return the template of a time: "3", "14h30", "8:00:31 p.m.", "3 y cuarto" or "noon"."""
    hour = f"(?P<{group_prefix}hour>{{named_hour}}|2[0-4]|[01]?[0-9])"
    separator = "((: ?|[.h])(?=[0-5][0-9])|{minute_separator})"
    minute = f"(?P<{group_prefix}minute>{{minutes}})(:[0-5][0-9]| ?min(ut[eo]s)?|m)?"
    meridiem = rf"( (?=[ap]\.? ?m\b))?(?P<{group_prefix}meridiem>[ap])(\. ?m\.?| ?m)?"
    return f"{hour}({separator}{minute})?( ?{{clock_suffix}})?({meridiem})?"


@cache
def get_grammar(language: Language) -> Grammar:
    return Grammar(language)
