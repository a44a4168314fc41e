"""Currency symbols, names and codes, as they appear in folded text."""

from babel.numbers import get_territory_currencies

DOLLAR_CODES = ["USD", "CAD", "AUD", "NZD", "SGD", "HKD"]
PESO_CODES = ["MXN", "ARS", "CLP", "COP", "UYU", "DOP"]
OTHER_CODES = ["BRL", "EUR", "GBP", "CHF", "JPY", "CNY", "INR", "AOA", "MZN", "ZAR"]

CODES_BY_NAME = {
    **{code.lower(): code for code in DOLLAR_CODES + PESO_CODES + OTHER_CODES},
    **dict.fromkeys(["r$", "real", "reais", "reales"], "BRL"),
    **dict.fromkeys(["€", "euro", "euros"], "EUR"),
    **dict.fromkeys(["£", "pound", "pounds", "libra", "libras"], "GBP"),
    **dict.fromkeys(["us$", "u$s", "us dollars", "dolares americanos"], "USD"),
    **dict.fromkeys(["c$", "ca$", "canadian dollars"], "CAD"),
    **dict.fromkeys(["a$", "au$", "australian dollars"], "AUD"),
    **dict.fromkeys(["mx$", "pesos mexicanos", "mexican pesos"], "MXN"),
    **dict.fromkeys(["yen", "yenes", "ienes"], "JPY"),
    "pesos argentinos": "ARS",
    "pesos chilenos": "CLP",
    "pesos colombianos": "COP",
    "soles": "PEN",
}

# Names that several currencies share: the possible codes, and the code in any other region.
SHARED_NAMES: dict[str, tuple[list[str], str | None]] = {
    "$": (DOLLAR_CODES + PESO_CODES, "USD"),
    **dict.fromkeys(["dollar", "dollars", "bucks", "dolar", "dolares"], (DOLLAR_CODES, "USD")),
    **dict.fromkeys(["peso", "pesos"], (PESO_CODES, None)),
}

CURRENCY_NAMES = [*CODES_BY_NAME, *SHARED_NAMES]


def resolve_currency(name: str, region: str | None) -> str | None:
    """Return the ISO 4217 code of name, one of CURRENCY_NAMES, for a user in region."""
    if name in CODES_BY_NAME:
        return CODES_BY_NAME[name]
    possible_codes, default_code = SHARED_NAMES[name]
    region_codes = get_territory_currencies(region) if region else []
    return next((code for code in possible_codes if code in region_codes), default_code)
