"""The invented conversations of the demo account's recorded meetings."""

from dataclasses import dataclass

from minuta.languages import Language

# Speaker numbers.
OWNER = 1
CONTACT = 2


@dataclass(frozen=True)
class DemoTranscript:
    title: str
    language: Language
    day_offset: int
    lines: list[tuple[int, str]]


PRICING_CALL = DemoTranscript(
    title="Pricing call",
    language=Language.EN,
    day_offset=-1,
    lines=[
        (OWNER, "Good morning, Rui. Thanks for making the time."),
        (CONTACT, "Good morning, Marta. Happy to."),
        (OWNER, "The goal today is to settle the price and the term of the renewal."),
        (CONTACT, "Late deliveries fell by 18 percent since Lisbon and Setúbal went live."),
        (CONTACT, "The main problem is that our budget for the renewal is capped at 50,000 euros."),
        (OWNER, "With all four depots, the renewal comes to 52,000 euros on a one-year term."),
        (OWNER, "On a two-year term the price drops to 48,000 euros a year."),
        (CONTACT, "That fits the budget. We agreed on the two-year term at 48,000 euros, then."),
        (OWNER, "Great. I'll send the revised proposal on Monday."),
        (OWNER, "The price assumes about 9,000 orders a month across the depots."),
        (CONTACT, "I can confirm the order volumes by next Friday."),
        (CONTACT, "Braga also ships on Saturdays, so weekend support matters to us."),
        (OWNER, "Weekend support is in the add-on, with a response time of four hours."),
        (CONTACT, "We still don't know whether the board will approve the support add-on."),
        (OWNER, "Understood. We need to ask legal about the SLA."),
        (CONTACT, "Perfect. Thank you, Marta."),
    ],
)

PILOT_KICKOFF = DemoTranscript(
    title="Reunião sobre o piloto",
    language=Language.PT,
    day_offset=-3,
    lines=[
        (OWNER, "Bom dia, João. Tudo bem?"),
        (CONTACT, "Tudo ótimo, Marta."),
        (OWNER, "O objetivo de hoje é definir o tamanho do piloto de rastreamento da frota."),
        (CONTACT, "Temos 220 caminhões, e o maior problema é o atraso na rota de Santos."),
        (CONTACT, "Cada hora de espera no terminal custa cerca de 300 reais por caminhão."),
        (OWNER, "Um piloto de três meses nessa rota custa 26 mil euros, com o treinamento."),
        (CONTACT, "Então decidimos começar o piloto com 40 caminhões na rota de Santos."),
        (OWNER, "Combinado. Vou enviar o cronograma do piloto na sexta-feira."),
        (CONTACT, "Eu vou confirmar o orçamento com o Tiago na próxima semana."),
        (CONTACT, "Ainda não sabemos se os caminhões antigos aceitam o rastreador."),
        (OWNER, "Está bem. Obrigada, João."),
    ],
)
