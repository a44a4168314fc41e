"""Brazilian and European Portuguese date vocabulary. vocabulary.py describes the notation."""

from minuta.nlp.dates import holidays
from minuta.nlp.dates.types import DayPeriod
from minuta.nlp.dates.vocabulary import Rule, Unit, Vocabulary

PORTUGUESE = Vocabulary(
    relative_days={
        "anteontem|antes de ontem": -2,
        "ontem": -1,
        "(ainda |dia de )?hoje( mesmo| ainda)?|hj": 0,
        "(dia de )?amanha|proximo dia|dia seguinte": 1,
        "(dia )?depois de amanha": 2,
    },
    day_periods={
        "madrugada": DayPeriod.EARLY_MORNING,
        "manha( cedo)?|cedo": DayPeriod.MORNING,
        "tarde|tardinha": DayPeriod.AFTERNOON,
        "noite|noitinha": DayPeriod.EVENING,
    },
    units={
        "minutos?|mins?|m": Unit.MINUTE,
        "horas?|hrs?|hs?": Unit.HOUR,
        "dias?": Unit.DAY,
        "dia util|dias uteis": Unit.BUSINESS_DAY,
        "semanas?": Unit.WEEK,
        "quinzenas?": Unit.FORTNIGHT,
        "mes(es)?": Unit.MONTH,
        "trimestres?": Unit.QUARTER,
        "anos?": Unit.YEAR,
    },
    quantities={"mei[ao]": 0.5, "1 quarto de": 0.25, "1 par de": 2},
    named_hours={"meio[ -]?dia": 12, "meia[ -]?noite": 0},
    named_minutes={"meia": 30, "(1 )?quarto": 15},
    holidays={
        "(dia de )?ano[ -]novo": holidays.NEW_YEARS_DAY,
        "dia de reis": holidays.EPIPHANY,
        "dia do trabalh(o|ador)": holidays.WORKERS_DAY,
        "(vespera|noite) de natal": holidays.CHRISTMAS_EVE,
        "(dia de )?natal": holidays.CHRISTMAS,
        "reveillon|passagem de ano|(vespera|noite) de ano[ -]novo": holidays.NEW_YEARS_EVE,
        "(terca([ -]feira)? de )?carnaval": holidays.CARNIVAL,
        "sexta([ -]feira)? santa": holidays.GOOD_FRIDAY,
        "((dia|domingo) de )?pascoa": holidays.EASTER,
    },
    extra_months={},
    extra_weekdays={
        "segunda([ -]feira)?|2\\.?a[ -]feira": 0,
        "terca([ -]feira)?|3\\.?a[ -]feira": 1,
        "quarta([ -]feira)?|4\\.?a[ -]feira": 2,
        "quinta([ -]feira)?|5\\.?a[ -]feira": 3,
        "sexta([ -]feira)?|6\\.?a[ -]feira": 4,
    },
    words={
        "this": "[nd]?es[st][ae]",
        "next": "proxim[ao]",
        "coming": "que vem|seguinte",
        "every": "tod[ao]s?( [ao]s)?|(a )?cada",
        "at": "(la )?(as|pelas|pras)|(por volta|cerca|perto|antes|depois|a partir) das?|a(?= 1\\b)",
        "to": " ?- ?| (as?|ao|ate( as?| a?o)?) ",
        "end": "(fim|final)",
        "start": "(inicio|comeco|principio)",
        "and": "e",
        "of": "de",
        "the_month": "mes",
        "and_a_half": "e mei[ao]",
        "minute_separator": "( ?h| horas?)? e ",
        "clock_suffix": "(horas?|hrs?|hs?)( em ponto)?|em ponto",
        "preposition": "em|n[ao]s?|a partir|de|d[ao]s?|para|pr[ao]|aos?|as?|o|{this}|{next}",
        "deadline": "ate|antes|(com )?prazo",
        "after": "(depois|a partir|a contar) d[eao]|apos",
        "before": "antes d[eao]",
        "after_day": (
            "(?<=hoje )|(?<=(feira|terca|sexta) )|(?<=(amanha|quarta|quinta|sabado) )"
            "|(?<=(segunda|domingo) )"
        ),
        "after_time_word": (
            "(?<=\\bn[ao] )|(?<=ate [ao] )|(?<=ate ao )|(?<=antes d[ao] )|(?<=depois d[ao] )"
        ),
        "numbered_quarter": "(q|(?=[1-4]\\S{1,2} trimestre)){quarter}(\\S{1,2} trimestre)?",
        "period_preposition": "em|no|(para|ate)( o)?|pr[ao]|e",
        "correction": "nao(?=,| (melhor|espera))|(ou )?melhor|espera|alias|quer dizer|digo",
        "time_zone": (
            "(((n[ao] |pelo )?(horario|hora|fuso) |(?<=hora )|(?<=horas ))d[eoa] "
            "|(?={zone_abbreviation})){zone_name}"
        ),
        "duration_preposition": "(com )?duracao|de|por|durante|com|cerca",
        "ordinal_weekday": "segunda|quarta|quinta|sexta",
        "function_word": (
            "e|ou|mas|com|para|pra|sobre|em|n[ao]|as?|ao|o|pel[ao]|por|que|se|eu|nos|tenho|temos"
            "|vou|vamos|me|[a-z]+[aei]r"
        ),
    },
    templates={
        Rule.RELATIVE_DAY: ["{relative_day}"],
        Rule.WEEKDAY: [
            "{weekday}( {coming}| (?P<past>passad[ao]))?",
            "(?P<past>ultim[ao]|passad[ao]) {weekday}",
        ],
        Rule.WEEKDAY_OF_WEEK: [
            "{weekday},? ([dn]a |de )?{this_or_next} semana",
            "{weekday},? ([dn]a )?semana (?P<next>{coming})",
            "{this_or_next} semana,? (n[ao] )?{weekday}",
            "semana (?P<next>{coming}),? (n[ao] )?{weekday}",
            "{weekday},? ([dn]a )?semana (?P<past>passada)",
        ],
        Rule.WEEKDAY_OF_MONTH: ["({day}|ultim[ao]) {weekday} (d[eo] )?{month_reference}"],
        Rule.WEEKEND: ["{end}[ -]de[ -]semana( {coming})?"],
        Rule.START_OF_UNIT: [
            "({start} d[ao] )?{next} {calendar_unit}",
            "({start} d[ao] )?{calendar_unit} {coming}",
            "{start} de {month}( de {year})?",
        ],
        Rule.END_OF_UNIT: [
            "{end} (d[ao] )?({this_or_next} )?{calendar_unit}",
            "{end} d[ao] {calendar_unit} (?P<next>{coming})",
            "({end}|ultimo dia) d[eo] {month_reference}( de {year})?",
            "(ainda )?{this} (?=semana|mes){calendar_unit}",
        ],
        Rule.END_OF_QUARTER: ["{end} do {numbered_quarter}( de {year})?"],
        Rule.MIDDLE_OF_MONTH: ["(meados|meio) d[eo] {month_reference}( de {year})?"],
        Rule.HOLIDAY: ["{holiday} (de )?{year}"],
        Rule.DAY_OF_MONTH: [
            "({weekday},? (n?o )?)?dia {day}",
            "(dia )?{day} (d[eo] )?{this_or_next} mes",
            "(dia )?{day} do mes (?P<next>{coming})",
        ],
        Rule.CALENDAR_DATE: [
            "({weekday},? )?(dia )?{day}( de |{separator}){month}({year_suffix})?",
            "dia {day} d[eo] {month_number}( de {year})?",
            "{month}[/-]{day}({year_suffix})?",
        ],
        Rule.NUMERIC_DATE: [
            "({weekday},? )?dia {numeric_date}",
            "({weekday},? )?dia {ambiguous_numeric_date}",
        ],
        Rule.OFFSET: [
            "(em( ate)?|daqui( a| ha)?|dentro de|n[ao]s proxim[ao]s|(?P<past>ha|faz)) {length}",
            "{weekday},? daqui( a)? {calendar_length}",
            "(em|daqui( a)?) {calendar_length},? (n[ao] )?{weekday}",
            "{length} (depois|mais tarde|a partir de agora|(?P<past>atras))",
        ],
        Rule.NOW: [
            "agora mesmo|imediatamente|(o )?quanto antes",
            "(assim|logo) que (for )?(possivel|puder)|o mais (rapido|cedo|breve|depressa) possivel",
        ],
        Rule.CLOCK_TIME: [
            "{at} {clock}",
            "{marked_clock}",
            "({at} )?{clock} d[ae] {day_period}",
            "({at} )?{minutes_before}( minutos)? (para (as?|o)|pr[ao]s?) {clock}",
            "({at} )?{clock} menos {minutes_before}",
        ],
        Rule.TIME_RANGE: [
            "(das?|desde as|{at}) {clock}{to}{end_clock}",
            "{clock}{to}{marked_end_clock}",
            "de {clock} (as|ate as) {end_clock}",
            "entre as? {clock} e (as? |o )?{end_clock}",
            "entre {clock} e {marked_end_clock}",
        ],
        Rule.DAY_PERIOD: ["(de|a|pela|na|(na parte|no {end}|no {start}) da) {day_period}"],
        Rule.DAY_PERIOD_TODAY: ["({this}|logo a) {day_period}"],
        Rule.END_OF_DAY: ["{end} do (dia|expediente)"],
        Rule.RECURRENCE: [
            "{every} ({weekday}s?([ -]feiras)?|{day_period}s?|([0-9]+ )?{unit})",
            "(as|aos|n[ao]s) {weekday}s([ -]feiras)?",
            "{every} dias? {day}",
            "(diaria|semanal|quinzenal|mensal|anual)mente",
        ],
    },
    weak_templates={
        Rule.START_OF_UNIT: [
            "(para a|para o|pra) {calendar_unit}",
            "((?<=lembr[ae] )|(?<=lembr[ae][ -]me ))em {month}( de {year})?",
        ],
        Rule.END_OF_UNIT: ["ate {month}( de {year})?"],
        Rule.HOLIDAY: ["({after_time_word}|(?=dia |sexta|terca|domingo)){holiday}"],
        Rule.DAY_OF_MONTH: ["{weekday},? {day}"],
        Rule.CALENDAR_DATE: ["em {month} {day}({year_suffix})?"],
        Rule.NUMERIC_DATE: ["(em|no|ate|{weekday_prefix}) {ambiguous_numeric_date}"],
        Rule.NOW: ["(?<=[a-z] )(?<!por )(?<!ate )agora(?=[.!?]|$)"],
        Rule.CLOCK_TIME: [
            "(?=[0-9]{1,2} e meia){clock}",
            "{after_day}(?=([7-9]|[12][0-9]) horas|[1-6]h){clock}",
        ],
        Rule.DAY_PERIOD: ["(?<=amanha ){day_period}"],
        Rule.END_OF_DAY: ["{end}(?= d[a-z]+ (hoje|amanha|terca|sabado|domingo|{ordinal_weekday}))"],
    },
    non_dates=[
        "{ordinal_weekday}s? (via|vez|parcela|prestacao|fase|etapa|opcao|versao|parte|metade|mao)",
        "{ordinal_weekday} (rodada|ronda|edicao|tentativa|chance|opiniao|pagina|linha|coluna|dose)",
        "{ordinal_weekday} (semana|quinzena|pergunta|questao|coisa|pessoa|clausula|posicao|vista)",
        # "Na segunda reunião" is the second meeting, unless a time follows.
        "(?<=\\b[nd]a ){ordinal_weekday} ([a-z]+[cis]ao|chamada|entrevista|visita|proposta|fatura)"
        "(?!.{0,40} (as [0-9]|[0-9]+h))",
        "com( o)? domingo",
        # No preposition follows an article, so these are acronyms: "pagar o DAS", "abrir a OS".
        "(o das|a os)(?! [0-9])",
        "(?<!ate )(?<!para )(a|1|minha|nossa|sua) {ordinal_weekday}(?![ -]feira| que vem| as? )",
        "(?<!na )(ter|dom)(?![.,]+ ?[0-9])|[0-9]+ seg",
        "(por|durante|duracao( de)?) [0-9]{1,2} ?h[0-9]{0,2}|[1-6]h[0-9]{0,2} de duracao",
        "(bom|por|ao) dia|hoje em dia|boa (tarde|noite)|bom {end} de semana|1 (mar|set|marco) de",
        # "um" and "uma" are articles in "ligar a um cliente".
        "(?<!daqui )a 1 (?!({function_word}|hora|menos|hoje|amanha)\\b)[a-z]{4,}",
        # "as" is the article before a plural noun: "as duas propostas".
        "as [0-9]+ (?!horas|minutos|menos|antes|depois|apos|alias|tod[ao]s|[a-z]+mos\\b)[a-z]{3,}s",
        "[0-9.,]{1,20} (por cento|reais|euros?|dolares|mil|milhoes)",
    ],
)
