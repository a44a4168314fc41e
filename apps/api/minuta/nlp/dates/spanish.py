"""Spanish date vocabulary. vocabulary.py describes the notation."""

from minuta.nlp.dates import holidays
from minuta.nlp.dates.types import DayPeriod
from minuta.nlp.dates.vocabulary import Rule, Unit, Vocabulary

SPANISH = Vocabulary(
    relative_days={
        "anteayer|antier|antes de ayer": -2,
        "ayer": -1,
        "(dia de )?hoy( mismo)?": 0,
        "(dia de )?(?<!\\bla )(?<!esta )manana|(proximo|siguiente) dia|dia siguiente": 1,
        "pasado manana|(dia )?despues de manana": 2,
    },
    day_periods={
        "madrugada": DayPeriod.EARLY_MORNING,
        "manana( temprano)?|temprano|1th hora": DayPeriod.MORNING,
        "tarde": DayPeriod.AFTERNOON,
        "noche": DayPeriod.EVENING,
    },
    units={
        "minutos?|mins?|m": Unit.MINUTE,
        "horas?|hrs?|hs?": Unit.HOUR,
        "dias?": Unit.DAY,
        "dias? (habil(es)?|laborables?)": Unit.BUSINESS_DAY,
        "semanas?": Unit.WEEK,
        "quincenas?": Unit.FORTNIGHT,
        "mes(es)?": Unit.MONTH,
        "trimestres?": Unit.QUARTER,
        "anos?": Unit.YEAR,
    },
    quantities={"medi[ao]": 0.5, "(1 )?cuarto de": 0.25, "1 par de": 2},
    named_hours={"(12 del )?medio ?dia": 12, "(12 de la )?media ?noche": 0},
    named_minutes={"media": 30, "(1 )?cuarto": 15},
    holidays={
        "(dia de )?ano nuevo": holidays.NEW_YEARS_DAY,
        "(dia de )?reyes": holidays.EPIPHANY,
        "(dia de )?san valentin": holidays.VALENTINES_DAY,
        "dia del trabaj(o|ador)": holidays.WORKERS_DAY,
        "noche ?buena": holidays.CHRISTMAS_EVE,
        "(dia de )?navidad": holidays.CHRISTMAS,
        "noche ?vieja": holidays.NEW_YEARS_EVE,
        "viernes santo": holidays.GOOD_FRIDAY,
        "((dia|domingo) de )?pascua": holidays.EASTER,
        "lunes de pascua": holidays.EASTER_MONDAY,
    },
    extra_months={"sep|setiembre": 9},
    extra_weekdays={"mier": 2},
    words={
        "this": "est[ae]",
        "next": "proxim[ao]|siguiente",
        "coming": "que viene|que entra|entrante|siguiente|proxim[ao]",
        "every": "tod[ao]s l[ao]s|cada",
        "at": (
            "(a|para|sobre|hacia|hasta|(a eso|alrededor|cerca|antes|despues|a partir) de)"
            " (las|la(?= 1\\b))"
        ),
        "to": " ?- ?| (al?|hasta)( las?| el)? ",
        "end": "fin|final|finales|fines",
        "start": "principios?|inicios?|comienzos?",
        "and": "y",
        "of": "del?",
        "the_month": "mes",
        "and_a_half": "y medi[ao]",
        "minute_separator": "( horas?)? (y|con(?= [0-5][05])) | (?=(15|30|45)(?! de [a-z]{3}))",
        "clock_suffix": "(horas?|hrs?|hs?)( en punto)?|en punto",
        "preposition": "en|el|las?|a partir|del?|desde|para|al?|{this}|{next}",
        "deadline": "hasta|antes|a mas tardar|como (muy )?tarde",
        "after": "(despues|a partir) del?|desde",
        "before": "antes del?",
        "after_day": (
            "(?<=hoy )|(?<=lunes )|(?<=(manana|martes|jueves|sabado) )|(?<=(viernes|domingo) )"
            "|(?<=miercoles )"
        ),
        "after_time_word": "(?<=\\be[nl] )|(?<=hasta )|(?<=antes de )|(?<=despues de )",
        "numbered_quarter": "(q|(?=[1-4]\\S{1,3} trimestre)){quarter}(\\S{1,3} trimestre)?",
        "period_preposition": "(en|para|hasta|es)( el)?|al?",
        "correction": "no(?=,| (mejor|espera|perdon))|(o )?mejor( dicho)?|espera|perdon|digo",
        "time_zone": (
            "((horario |hora |(?<=hora ))(del? )?|(?={zone_abbreviation}|cdmx)){zone_name}"
        ),
        "duration_preposition": "(con (1 )?)?duracion|de|por|durante|que dure",
        "function_word": (
            "y|o|pero|con|para|sobre|en|al?|el|la|por|que|si|yo|me|tengo|tenemos|hay|voy|vamos"
            "|[a-z]+[aei]r"
        ),
    },
    templates={
        Rule.RELATIVE_DAY: ["{relative_day}"],
        Rule.WEEKDAY: [
            "{weekday}( {coming}| (?P<past>pasado))?",
            "(?P<past>pasado|ultimo) {weekday}",
        ],
        Rule.WEEKDAY_OF_WEEK: [
            "{weekday},? (de )?(la )?{this_or_next} semana",
            "{weekday},? (de )?la semana (?P<next>{coming})",
            "{this_or_next} semana,? (el )?{weekday}",
            "semana (?P<next>{coming}),? (el )?{weekday}",
            "{weekday},? (de )?la semana (?P<past>pasada)",
        ],
        Rule.WEEKDAY_OF_MONTH: ["({day}|ultimo) {weekday} del? {month_reference}"],
        Rule.WEEKEND: ["(fin de semana|finde)( {coming})?"],
        Rule.START_OF_UNIT: [
            "({start} (de la|del) )?{next} {calendar_unit}",
            "({start} (de la|del) )?{calendar_unit} {coming}",
            "{start} de {month}( del? {year})?",
        ],
        Rule.END_OF_UNIT: [
            "(?!fin de semana){end} del? (la )?({this_or_next} )?{calendar_unit}",
            "{end} (del|de la) {calendar_unit} (?P<next>{coming})",
            "({end}|ultimo dia) del? {month_reference}( del? {year})?",
            "{this} (mism[ao] )?(?=semana|mes){calendar_unit}",
        ],
        Rule.END_OF_QUARTER: ["{end} del {numbered_quarter}( del? {year})?"],
        Rule.MIDDLE_OF_MONTH: ["mediados del? {month_reference}( del? {year})?"],
        Rule.HOLIDAY: ["{holiday} (del? )?{year}"],
        Rule.DAY_OF_MONTH: [
            "({weekday},? (el )?)?dia {day}",
            "(dia )?{day} del? {this_or_next} mes",
            "(dia )?{day} del mes (?P<next>{coming})",
        ],
        Rule.CALENDAR_DATE: [
            "({weekday},? )?(dia )?{day}( de |{separator}){month}({year_suffix})?",
            "(el|dia) {day} del {month_number}( del? {year})?",
            "{month}[/-]{day}({year_suffix})?",
        ],
        Rule.NUMERIC_DATE: [
            "({weekday},? )?dia {numeric_date}",
            "({weekday},? )?dia {ambiguous_numeric_date}",
        ],
        Rule.OFFSET: [
            "(en( l[ao]s proxim[ao]s)?|dentro de|de aqui a|(?P<past>hace)) {length}",
            "{weekday},? (de )?(en|dentro de) {calendar_length}",
            "(en|dentro de) {calendar_length},? (el )?{weekday}",
            "{length} (despues|mas tarde|(a partir de|desde) ahora|(?P<past>atras))",
        ],
        Rule.NOW: [
            "ahora mismo|ahorita|inmediatamente|de inmediato|cuanto antes",
            "lo (antes|mas (pronto|rapido)) posible|tan pronto como (sea posible|p(ue|o)da[a-z]*)",
        ],
        Rule.CLOCK_TIME: [
            "{at} {clock}",
            "{marked_clock}",
            "({at} )?{clock} (de|por|en) la {day_period}",
            "({at} )?{clock} menos {minutes_before}",
            "(?<!el )(?<!dia ){minutes_before}( minutos)? para las? {clock}",
        ],
        Rule.TIME_RANGE: [
            "(de|desde|a) las? {clock}{to}{end_clock}",
            "{clock}( ?- ?| a ){marked_end_clock}",
            "{marked_clock}{to}{end_clock}",
            "entre las? {clock} y (las? |el )?{end_clock}",
        ],
        Rule.DAY_PERIOD: ["((por|en|de|a|durante) la|de(?! manana)|a(?= 1th)) {day_period}"],
        Rule.DAY_PERIOD_TODAY: ["esta (misma )?{day_period}"],
        Rule.END_OF_DAY: ["({end} del?|(finalizar|terminar|acabar) el) dia|{end} de la jornada"],
        Rule.RECURRENCE: [
            "{every} ({weekday}s?|{day_period}s?|([0-9]+ )?{unit})",
            "los {weekday}s?",
            "(dia )?{day} de cada mes",
            "(diaria|semanal|quincenal|mensual|anual)mente|a diario",
        ],
    },
    weak_templates={
        Rule.START_OF_UNIT: ["(?<=recuerdame )en {month}( del? {year})?"],
        Rule.END_OF_UNIT: ["(hasta|a mas tardar en) {month}( del? {year})?"],
        Rule.HOLIDAY: ["({after_time_word}|(?=dia )){holiday}"],
        Rule.DAY_OF_MONTH: ["{weekday},? {day}", "d?el (?![0-9]+th){day}"],
        Rule.CALENDAR_DATE: ["(en|el) {month} {day}({year_suffix})?"],
        Rule.NUMERIC_DATE: ["(el|{weekday_prefix}) {ambiguous_numeric_date}"],
        Rule.NOW: ["(?<=[a-z] )(?<!por )(?<!hasta )ahora(?=[.!?]|$)"],
        Rule.CLOCK_TIME: [
            "(?=[0-9]{1,2} y (media|cuarto)){clock}",
            "de las {clock}",
            "{after_day}tipo {clock}",
        ],
        Rule.TIME_RANGE: ["de {clock} a {end_clock}"],
        Rule.DAY_PERIOD: ["(?<=manana )(?=temprano){day_period}"],
        Rule.END_OF_DAY: [
            "{end}(?= del? (este )?(hoy|manana|(lun|mart|miercol|juev|viern)es|sabado|domingo))"
        ],
    },
    non_dates=[
        "hoy (en dia|por hoy)|(por|al) dia(?= [0-9]+ [a-z]{4})|buen fin de semana|santo domingo",
        # Domingo is also a given name.
        "(con|(?<!es )a|don|senor) domingo",
        # "mar" is the sea unless it is beside a day number.
        "(?<![0-9][ /-])(?<![0-9] de )mar(?![.,]*[ /-][0-9])|1 mar de",
        "(capitulos|paginas|puntos|diapositivas|escala) del? [0-9]+ al? [0-9]+",
        "(numer|puntu|calific|aument)ar( [a-z]+){0,2} del? [0-9]+ al? [0-9]+",
        # "las" is the article before a plural noun: "a las dos empresas".
        "las [0-9]+ (?!horas|menos|antes|despues|tod[ao]s|[a-z]+mos\\b)[a-z]{2,}[ao]s",
        "las [0-9]+ [a-z]+(ones|ades)",
        "[0-9.,]{1,20} (por ciento|pesos|euros?|dolares|mil|millones)",
    ],
)
