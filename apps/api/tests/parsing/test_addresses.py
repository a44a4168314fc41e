import pytest

from minuta.parsing.addresses import parse_domain, parse_email
from minuta.parsing.errors import ParseError


@pytest.mark.parametrize("text", [" Rui@Alder.Example ", "Rui Costa <rui@alder.example>"])
def test_parse_email_returns_the_lowercase_address(text):
    assert parse_email(text) == "rui@alder.example"


@pytest.mark.parametrize(
    "text",
    [
        "Alder.example",
        "https://www.alder.example:8443/about?x=1",
        "www.alder.example/",
        "rui@alder.example",
    ],
)
def test_parse_domain_returns_the_bare_domain(text):
    assert parse_domain(text) == "alder.example"


@pytest.mark.parametrize("text", ["alder", "alder foods.com", "https://", "http://["])
def test_parse_domain_refuses_other_text(text):
    with pytest.raises(ParseError):
        parse_domain(text)
