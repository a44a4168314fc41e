"""English date vocabulary. vocabulary.py describes the notation."""

from minuta.nlp.dates import holidays
from minuta.nlp.dates.types import DayPeriod
from minuta.nlp.dates.vocabulary import Rule, Unit, Vocabulary

ENGLISH = Vocabulary(
    relative_days={
        "day before yesterday": -2,
        "yesterday": -1,
        "(later )?today": 0,
        "tomorrow|tomorow|tommorr?ow|tmrw?|(next|following) day": 1,
        "day after tomorrow": 2,
    },
    day_periods={
        "morning": DayPeriod.MORNING,
        "afternoon": DayPeriod.AFTERNOON,
        "evening|night": DayPeriod.EVENING,
    },
    units={
        "minutes?|mins?|m": Unit.MINUTE,
        "hours?|hrs?|h": Unit.HOUR,
        "days?": Unit.DAY,
        "(business|working|work) ?days?": Unit.BUSINESS_DAY,
        "weeks?|wks?|eow": Unit.WEEK,
        "fortnights?": Unit.FORTNIGHT,
        "months?|eom": Unit.MONTH,
        "quarters?(?! of an)|eoq": Unit.QUARTER,
        "years?|yrs?|eoy": Unit.YEAR,
    },
    quantities={
        "an?|another": 1,
        "(a )?half( an?)?": 0.5,
        "(a )?quarter of an": 0.25,
        "3 quarters of an": 0.75,
        "a couple( of)?": 2,
    },
    named_hours={"(12 )?(noon|midday)|lunchtime": 12, "(12 )?midnight": 0},
    named_minutes={"half": 30, "(a )?quarter": 15},
    holidays={
        "new year'?s( day)?(?! eve)": holidays.NEW_YEARS_DAY,
        "((saint|st\\.?) )?valentine'?s( day)?": holidays.VALENTINES_DAY,
        "(saint|st\\.?) patrick('?s)? day": holidays.SAINT_PATRICKS_DAY,
        "may day|(international )?workers'? day": holidays.WORKERS_DAY,
        "halloween": holidays.HALLOWEEN,
        "(christmas|xmas) eve": holidays.CHRISTMAS_EVE,
        "(christmas|xmas)( day)?(?! eve)": holidays.CHRISTMAS,
        "new year'?s eve": holidays.NEW_YEARS_EVE,
        "good friday": holidays.GOOD_FRIDAY,
        "easter( sunday| day)?(?! monday)": holidays.EASTER,
        "easter monday": holidays.EASTER_MONDAY,
        "(mlk|martin luther king) day": holidays.US_MARTIN_LUTHER_KING_DAY,
        "memorial day": holidays.US_MEMORIAL_DAY,
        "labor day": holidays.US_LABOR_DAY,
        "thanksgiving( day)?": holidays.US_THANKSGIVING,
    },
    extra_months={"sept": 9},
    extra_weekdays={"tues": 1, "weds": 2, "thurs?": 3},
    words={
        "this": "this|(the )?current",
        "next": "(the |this )?(next|coming|upcoming|following)",
        "every": "(every|each)( other)?",
        "at": "at( around| about)?|@",
        "to": " ?- ?| (to|till?|until) ",
        "and": "and",
        "of": "of",
        "the_month": "(the )?month",
        "and_a_half": "and a half",
        "minute_separator": " (?![0-9]+[ -](min|hour))(oh )?|-(?=15|30|45)",
        "clock_suffix": "o'? ?clock|sharp|h",
        "preposition": "on|at|for|of|from|around|about|starting|1th thing|(in )?the|{next}",
        "deadline": "by|due|before|until|till|no later than",
        "after": "after|from|(?<=a week )on",
        "before": "before|prior to|ahead of",
        "after_day": "(?<=day )|(?<=days )|(?<=morrow )|(?<=tmrw )|(?<=tmr )",
        "after_time_word": (
            "(?<=\\b(on|by|at) )|(?<=(till|next|this) )|(?<=(after|until) )|(?<=(before|coming) )"
        ),
        "numbered_quarter": "(q|(?=[1-4][a-z]{2} quarter)){quarter}([a-z]{2} quarter)?",
        "period_preposition": "(in|by|to|into|until|for|is)( the)?",
        "correction": "no|wait|sorry|actually|i mean|(or )?rather|make (it|that)",
        # An underscore is a masked URL.
        "end_of_time": "{clause_boundary}| (_|tomorrow|[a-z]+day)",
        "zone_region": "eastern|central|mountain|pacific",
        # Without "time", a city is a location, and so is the "central" of "at 3 Central Park".
        "time_zone": (
            "(?=({zone_abbreviation}|{zone_region}){end_of_time}"
            "|([a-z]{2,3}t|utc) |([a-z]+ ){1,3}time\\b){zone_name}(( standard| daylight)? time)?"
        ),
        "duration_preposition": "for|of|lasting|about",
        "function_word": (
            "and|or|but|so|then|if|because|with|to|for|about|at|on|in|by|from|via|over|regarding"
            "|the|a|an|i|we|you|he|she|they|it|that|this|next|every|is|works|would|will|please"
            "|call|send|remind|meet|book|schedule|set|add|create|email|called|titled"
        ),
    },
    templates={
        Rule.RELATIVE_DAY: ["{relative_day}"],
        Rule.WEEKDAY: [
            "(this )?{weekday}",
            "(?P<past>last|(this )?past|previous) {weekday}",
            "(?P<count>[1-9]) {weekday}s? (from (now|today)|later|(?P<past>ago))",
        ],
        Rule.WEEKDAY_OF_WEEK: [
            "{weekday},? (of |in )?{this_or_next} week",
            "{this_or_next} week('s|,)? (on )?{weekday}",
            "{weekday},? (of )?(?P<past>last|(the )?previous) week",
            "(?P<past>last|previous) week('s|,)? (on )?{weekday}",
            "{weekday},? ((of )?the week )?(?P<after_next>after next)",
        ],
        Rule.WEEKDAY_OF_MONTH: ["({day}|last) {weekday} (of|in) {month_reference}"],
        Rule.WEEKEND: ["({this}|{next}|(over|on|at|by|for|before) the) weekend"],
        Rule.START_OF_UNIT: [
            "(early |sometime |(start|beginning) of )?{next} {calendar_unit}",
            "(early|(start|beginning) of) {month}( {year})?",
            "{calendar_unit} (?P<after_next>after next)",
        ],
        Rule.END_OF_UNIT: [
            "end of (the |{this_or_next} )?{calendar_unit}",
            "(end|last day) of {month_reference}( {year})?",
            "(later |sometime )?this (?=week|month){calendar_unit}",
            "(?<=by ){calendar_unit}[ -]end",
        ],
        Rule.END_OF_QUARTER: ["end of (the )?{numbered_quarter}( {year})?"],
        Rule.MIDDLE_OF_MONTH: ["(mid[ -]|middle of ){month_reference}( {year})?"],
        Rule.HOLIDAY: ["{holiday},? (of )?{year}"],
        Rule.DAY_OF_MONTH: [
            "(this )?{weekday},? (the )?{ordinal_day}",
            "{day} of ({this_or_next}|the) month",
            "{this_or_next} month,? on the {day}",
        ],
        Rule.CALENDAR_DATE: [
            "({weekday},? (the )?)?{day}( day)?( of |{separator}){month}({year_suffix})?",
            "({weekday},? )?{month}( the |{separator}){day}({year_suffix})?",
        ],
        Rule.OFFSET: [
            "(in|within|after) (about |the next )?{length}('? time)?",
            "{length} (from now|later|(?P<past>ago))",
            "{weekday},? {calendar_length} from (now|today)",
            "{weekday},? in {calendar_length}",
            "in {calendar_length}('? time)?,? (on )?{weekday}",
            "{calendar_length} from (now|today),? (on )?{weekday}",
        ],
        Rule.NOW: ["right (now|away)|asap|as soon as (possible|\\w+ can)|immediately"],
        Rule.CLOCK_TIME: [
            "({at} ?)?{marked_clock}",
            "({at} |{after_day})(?=[0-9:]+[ap]\\b){clock}",
            "({at} )?{clock} (in the|at) {day_period}",
            "({at} )?{minutes_after}( minutes?)? (past|after) {clock}",
            "({at} )?(?=(a )?quarter|[0-9]+ min){minutes_before}( minutes?)? (to|till?) {clock}",
            "{at} (?=half ){minutes_after} {clock}",
            "{at} (?=2[05] ){minutes_before} to (?![0-9:]+ ?[ap]\\.?m){clock}",
        ],
        Rule.TIME_RANGE: [
            "{clock}{to}{marked_end_clock}",
            "{marked_clock}{to}{end_clock}",
            "between {clock} and {marked_end_clock}",
        ],
        Rule.DAY_PERIOD: ["((1th thing |early |late )?in the|during the|at) {day_period}"],
        Rule.DAY_PERIOD_TODAY: ["(later )?(this |to){day_period}"],
        Rule.END_OF_DAY: ["end of (the )?(business |work ?)?day|eod|cob|close of business"],
        Rule.RECURRENCE: [
            "{every} ({weekday}|{day_period}|([0-9]+ )?{unit})",
            "(?=[a-z]+days){weekday}s",
            "{day} of {every} month",
        ],
    },
    weak_templates={
        Rule.START_OF_UNIT: ["(?<=remind me )in {month}( {year})?"],
        Rule.END_OF_UNIT: [
            # "Signed by April" can name a person.
            "(by(?! (april|may|june))|due (in|by)) {month}( {year})?",
            "(?=eo[wmqy]){calendar_unit}",
        ],
        Rule.HOLIDAY: ["{after_time_word}{holiday}", "{holiday}(?<=day|eve)"],
        Rule.DAY_OF_MONTH: [
            "{weekday},? (the )?{day}",
            "{ordinal_day}(?=,? at [0-9])",
            "(on|for|{deadline}) (the |(?=[0-9]{2}|[4-9])){ordinal_day}",
            "(on|for|{deadline}) the (?=[0-9]{2}){day}",
            "(the (?=[0-9]{2}[a-z])|on (?=[0-9]+ at )){day}",
        ],
        Rule.NUMERIC_DATE: ["(on|{deadline}|{weekday_prefix}) {ambiguous_numeric_date}"],
        Rule.NOW: ["(?<=[a-z] )(?<!for )now(?=[.!?]|$)"],
        Rule.CLOCK_TIME: [
            "({at}|around|before|until) ?{clock}",
            "({at} |{after_day}){compact_clock}( ?(hours|hrs|h))?"
            "(?={end_of_time}| {zone_abbreviation})",
            "(by|for) (?=[0-9]{1,2} (15|30|45|today|tomorrow)){clock}",
            "((?<=day )|(?<=tomorrow ))by {clock}",
            "(?=(1[0-2]|[1-9]) (15|30|45)){clock}",
            "{clock}(?=,? (tonight|(this|tomorrow) (morning|afternoon|evening)))",
        ],
        Rule.TIME_RANGE: [
            "(from|at) {clock}{to}{end_clock}",
            "between {clock} and {end_clock}",
            "{clock} (till?|until) {end_clock}",
            "{after_day}{clock} to {end_clock}",
        ],
        Rule.DAY_PERIOD: ["{after_day}{day_period}s?"],
        Rule.END_OF_DAY: ["end(?= of (this |next )?(tomorrow|[a-z]+day\\b))"],
        Rule.RECURRENCE: ["(?<!the )(daily|weekly|monthly|yearly)", "everyday|{every} weekday"],
    },
    non_dates=[
        "(i|we|you|they|he|she|it|that|which) (may|march)",
        "may (be|have|need|not|want|take|also|well|get|go|come|work|help|change|seem)",
        "(?<!on )(?<!by )(?<!next )(?<!this )(sat|sun)(?![.,]* (at )?[0-9])",
        "(scale|rang(e|es|ing)|rat(e|ed|ing)|score[ds]?)( [a-z]+)? from [0-9]+ to [0-9]+",
        "((re)?number|rank|rate|score|grade|count|label|increase|raise|grow|reduce)"
        "( the| our| all)?( (?!tomorrow|[a-z]+day)[a-z]+){1,2} from [0-9]+ to [0-9]+",
        "(pages|slides|chapters|items|questions|numbers|rows) from [0-9]+ to [0-9]+",
        "(once|twice|times) a (week|month)",
        "24/7|black friday|cyber monday|(next|coming) (weeks|months|years)",
        "^at the end of the day(?=,| it| we| you| i )",
        "[0-9.,]{1,20} (percent|dollars?|euros?|pounds?|thousand|million)",
    ],
)
