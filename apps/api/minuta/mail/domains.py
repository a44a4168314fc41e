"""The domains that identify a sender's organization."""

import re

PUBLIC_PROVIDER_DOMAIN = re.compile(
    r"""(gmail|googlemail|outlook|hotmail|live|msn|yahoo|ymail|rocketmail|aol|icloud|gmx|yandex
        |protonmail|fastmail|tutanota|zohomail|terra|uol|bol|orange|wanadoo|movistar)
        (\.com?)?\.[a-z]{2,3}
    | (me|mac|mail|email|hey|tuta|zoho|qq|163|126|naver|globo|globomail|r7|btinternet|ono)\.com
    | (proton|pm)\.me
    | (comcast|verizon|att|sbcglobal|cox|telefonica)\.net
    | (ig|oi|zipmail)\.com\.br
    | (sapo|netcabo|clix|iol|meo|mail\.telepac)\.pt
    | prodigy\.net\.mx | fibertel\.com\.ar | web\.de | t-online\.de | free\.fr | mail\.ru""",
    re.VERBOSE,
)


def get_domain(address: str) -> str:
    return address.rpartition("@")[2]


def is_public_provider(domain: str) -> bool:
    return bool(PUBLIC_PROVIDER_DOMAIN.fullmatch(domain))


def list_organization_domains(sender_address: str, own_address: str) -> list[str]:
    """Return the sender's domain and its parent domains, the most specific first.

    The list is empty for a public provider, and for the domain of own_address: neither says
    which client a message is about.
    """
    domain = get_domain(sender_address)
    if is_public_provider(domain) or domain == get_domain(own_address):
        return []
    labels = domain.split(".")
    return [".".join(labels[index:]) for index in range(len(labels) - 1)]
