"""Portuguese phrases, Brazilian and European. base.Vocabulary describes each field."""

from minuta.nlp.notes.vocabulary.base import Vocabulary
from minuta.nlp.notes.vocabulary.patterns import (
    CAPITALIZED_WORD,
    compile_phrases,
    split_words,
)
from minuta.nlp.notes.vocabulary.portuguese.cues import CUES, DELIVERABLE
from minuta.nlp.notes.vocabulary.portuguese.verbs import VERBS

CONNECTIVES = split_words("""
    a à ao aos as às até com da das de do dos e em eu mas meu minha na nas no nos nossa nosso o os
    ou para pela pelo por porque pra pro que se sem seu sua teu tua um uma
""")
STOP_WORDS = CONNECTIVES | split_words("""
    acho agora aí ainda alguém algum alguma algumas alguns ali aliás antes aquela aquele aqui aquilo
    assim beleza bem boa bom cá cada certo claro coisa coisas combinado comigo como dela dele depois
    desculpa desculpe dessa desse desta deste disso disto é ela elas ele eles enfim então entre
    entretanto era essa essas esse esses esta está estamos estão estas estava este estes estou
    exatamente exato excelente favor finalmente foi foram gente há isso isto já lá legal lhe lhes
    logo mais malta me mesma mesmo mim muita muito muitos nada não né nem nessa nesse nesta neste
    ninguém nisso nós num numa nunca obrigada obrigado oi ok olá olha onde ótimo outra outro pá
    perfeito pessoal pode podemos pois posso pouco primeiro pronto quais qual quando quanto quem são
    seja ser será seria sim só sobre somos sou tá tal talvez também tão te tem têm temos tenho ter
    ti tinha tipo toda todas todo todos tu tudo vai vamos vão você vocês vos vou
""")

PORTUGUESE = Vocabulary(
    stemmer_name="portuguese",
    verbs=VERBS,
    cues=CUES,
    stop_words=STOP_WORDS,
    connectives=CONNECTIVES,
    fillers=compile_phrases(r"""
        ah+n?|eh+|éh+|hã+|hu?m+|uhum|né|pá
        (?:tipo(?: assim)?|quer dizer|ou seja)(?=,)
    """),
    discourse_markers=compile_phrases("""
        aí|aliás|beleza|bem(?=,)|bom(?=,)|certo|claro|depois$|e|enfim|então|está bem|mas|ok|olha
        ótimo(?=,)|perfeito|pois|por favor|por gentileza|portanto|pronto(?=,)|se faz favor|sim
        tá(?: bom)?|também|ainda$|sem falta|o quanto antes|pa?ra mim|mais tarde|logo$|mesmo$|cedo$
        (?<=, )não$
    """),
    cue_blockers=compile_phrases(r"""
        (?:não(?! [ts]e preocup| há problema| tem problema)|nunca|nem|ninguém|duvido)(?: \w+){0,3}$
        (?:^|(?<=, )|e |mas |só )se(?! (?:\w+ ){0,2}(?:quiser|puder|importa)| possível| faz favor)
        (?<!nesse )(?<!neste )(?<!no )(?<!o )caso|supondo|imagin[ae]|a não ser que|em teoria
        talvez|se calhar|quem sabe|pode ser que|espero que
        (?:como|quando|onde|quanto|quem|o que|por que|é que|sempre que|se)$
    """),
    leading_conditions=compile_phrases(r"(?:^|(?<=, )|(?<=\be ))(?:se|caso) [^,]{1,80}(?=,)"),
    clause_boundaries=compile_phrases(r"""
        porque|pois|mas|já que|assim que|logo que|para que|senão|portanto|obrigad[oa]
        e (?:depois|aí|não)
        (?:se|quando) (?:\w+ )?(?:puder|quiser)\w*|se possível|e (?:eu|tu|você|ele|ela|nós|a gente)
        (?<=, )(?:eu|tu|você|ele|ela|nós|a gente|que|assim|então|aí|é|está|tá|pode ser|ok|não(?!,))
    """),
    coordinators=compile_phrases("e(?: depois| também| já)?(?: te| lhes?| me)?"),
    future_markers=compile_phrases("amanhã|até|próxim[oa]|que vem|daqui|dentro de|logo"),
    date_attributes=compile_phrases(r"""
        (?:de|d[oa]|dest[ae]|desde|sobre)(?: \S+)?$
        (?:adi|remarc|reagend|mud|antecip)(?:ar?|o) .* (?:para|pr[oa])(?: \S+)?$
    """),
    non_task_contexts=compile_phrases(r"""
        sempre|normalmente|geralmente|às vezes|tod[oa]s [oa]s (?:dias|semanas|meses|anos)
        tod[oa] (?:dia|semana|mês|ano)|há \w+ (?:anos|meses)|agora|aqui|rapidinho|um dia|no chat
        pergunto-me|me pergunto|daqui a pouco|de vez em quando|fazer (?:a )?minha apresentação
        dev(?:er)?ias? visitar|vou te (?:falar|contar)$
    """),
    title_rewrites=[
        # A subject can follow its verb: "envio eu a proposta".
        (compile_phrases(r"^(\w+) (?:eu|tu)(?: mesm[oa])?"), r"\1"),
    ],
    task_phrases=compile_phrases(r"""
        ^(?:(?:falar|conversar|ver) com|entrar em contac?to|dar (?:uma olhada|uma vista|retorno))
        ^(?:(?:tratar|cuidar) d\w+|trabalhar n[oa]s?|ver se|ficar com [oa]s?)
    """),
    non_task_phrases=compile_phrases(r"""
        ^(?:\w+ ){1,4}(?:água|café|cafezinho|chá|cerveja|pausa|intervalo|banheiro|casa de banho)$
        ^(?:com)?partilhar (?:\w+ ){1,2}(?:tela|ecrã)|microfone|câm[ae]ra$|próximo (?:slide|ponto)
        ^(?:abrir|fechar|ligar) (?:a (?:porta|janela|luz|reunião)|o (?:ar|som))
        ^(?:começar|terminar|acabar|continuar|avançar|ver|fechar)(?: por| pel[oa]|$)
        ^(?:repetir|recapitular|explicar|mostrar|almoçar|jantar|comer|beber|passear|jogar|dar certo)
        ^(?:falar (?:sobre|d[eoa]s?|mais|um pouco)|passar (?:a palavra|ao?s? próxim\w+|ao|à))
        ^(?:fazer (?:uma pergunta|sentido|parte|anos)|pedir desculpas?|tirar férias|ver (?:que|bem))
        ^trabalhar (?:com|de|em|para)|^\w+ (?:algo|alguma coisa)$
        abraços?|beijos?|cumprimentos|^manter
        ^dar (?:mais )?(?:um|uns) (?:exemplo|minut\w+)|^gravar (?:a|esta|essa) (?:reunião|chamada)
        (?:o|meu) raciocínio$|^deixar (?:\w+ ){1,2}falar|^ver (?:como fica|no que dá)$
        ^(?:tomar|tirar) notas?|^(?:encerrar|terminar) a reunião
        se (?:você )?precisar(?:es)? de ajuda
        (?:meus?|minhas?) (?:filh[oa]s?|mãe|pais?|mulher|marido|família)|praia|o (?:jogo|filme)
    """),
    agenda_phrases=compile_phrases(
        "(?:discutir|ver(?! com| se)|rever|revisar|analisar|olhar|apresentar|abordar)(?!.* com )"
    ),
    placeholder_titles=compile_phrases("(?:fazer|tratar|cuidar|ver|resolver)(?: d?is[st]o)?"),
    inquiry_titles=compile_phrases("""
        (?P<verb>apurar|averiguar|checar|conferir|confirmar|investigar|verificar)(?: is[st]o)?
    """),
    missing_objects=compile_phrases(r"^\w+(?: is[st]o| el[ae]s?|(?=$| (?:para|pr[oa]|ao|à|por) ))"),
    deliverables=compile_phrases(rf"(?:[oa]s?|uma?) {DELIVERABLE}s?"),
    parties=compile_phrases(f"""
        (?:advogad[oa]|agência|banco|cliente|contabilista|departamento|equip[ae]|parceiro)s?
        contador|direção|financeiro|fornecedor(?:es)?|jurídico|time|{CAPITALIZED_WORD}
    """),
    acceptances=compile_phrases(r"""
        ^(?:sim|claro|ok|certo|combinado|beleza|fechado|perfeito|posso|consigo|tá|tudo bem)
        está bem|pode ser|com certeza|sem problemas?|^\w+,? sim
    """),
    volunteer_replies=compile_phrases("""
        pode deixar|(?:deix[ae]|fica) comigo|^eu(?: posso)?(?=[.!]?$)
    """),
    refusals=compile_phrases(r"""
        ^não(?=[.!]?$)|não (?:posso|consigo|vai dar|dá)
        já (?:\w+ )?(?:fiz|enviei|mandei|tratei|está feito)
    """),
    retractions=compile_phrases(r"""
        esque[cç][ea] isso|deixa (?:pa?ra lá|estar)|não (?:é preciso|precisa)(?! \w)
    """),
    planning_markers=compile_phrases("""
        próximos? passos?|próxima reunião|encaminhamentos|tarefas|ações|pendências|resumindo
        recapitulando|quem faz o quê
    """),
    small_talk=compile_phrases(r"""
        olá|oi|tchau|adeus|bom dia|boa (?:tarde|noite)|obrigad[oa]|bem-vind[oa]s?|tudo bem\?
        ouvir-me|me ouv\w+|(?:bom|foi o|seu|teu) fim de semana|café|almoço|trânsito|chuva|praia
        minha tela|meu ecrã|microfone|próximo slide|vamos começar|até (?:logo|já|à próxima)
        ^deix[ae](?: eu|-me)|desculp[ae]|devias? (?:ver|visitar|conhecer)|meu nome é|chamo-me
    """),
    conversational_words=compile_phrases(
        "eu|tu|você|me|te|meu|minha|coisas?|tipo|acho|is[st]o|aqui"
    ),
    decisions=compile_phrases(r"""
        decidimos|decidi|combin[aá]mos|acord[aá]mos|opt[aá]mos por|escolhemos|aprov[aá]mos
        (?:fica|ficou|está|foi) (?:então )?(?:decidid|combinad|acordad|definid|aprovad)[oa]
        decisão (?:é|foi)|vamos (?:avançar com|seguir com|ficar com|manter)
        (?:ficamos|avançamos) com
    """),
    open_questions=compile_phrases(r"""
        em aberto|por (?:decidir|definir)|falta (?:decidir|definir|saber)|resta saber|a dúvida é
        não (?:decidimos|definimos|(?:está|ficou|foi) (?:claro|decidido|definido))
        (?:ainda não sei|não sabemos) (?:ainda )?(?:se|quem|quando|como|qual|quanto|onde)
    """),
    non_answers=compile_phrases("""
        não (?:sei|sabemos|faço ideia|tenho (?:a )?certeza)|boa pergunta|logo se vê
    """),
)
