"""Brazilian and European Portuguese."""

from minuta.nlp.assistant.phrases import AFTER_PUNCTUATION, ANY_WORD, Phrases, build_word_set
from minuta.nlp.assistant.vocabulary.types import (
    DealVocabulary,
    EmailVocabulary,
    MeetingVocabulary,
    TaskVocabulary,
    Vocabulary,
)
from minuta.nlp.dates.types import DayPeriod

CREATE = (
    "((cri|adicion|agend|program|anot|acrescent|configur|organiz|combin|reserv|registr?|bot)(ar?|e)"
    "|(mar|colo)(car?|que)|defin(ir|e|a)|inclu(ir|i|a)|inser(ir|e)|insira|faz(er)?|faça|põe|ponha"
    "|assinal(ar?|e)|bloque(ar|ia|ie))"
)
ARTICLE = "(uma?|[oa]|outr[oa]|mais uma?)"
TO = "((para|pra)( [oa]s?)?|pro|aos?|à)"
TASK = "(tarefa|lembrete|notificação|alerta|pendência|to ?do(?=:))"
MEETING = (
    "(reunião|(vídeo ?)?chamada|call|ligação|compromisso|consulta|evento|almoço|jantar|café|demo"
    "|demonstração|entrevista|encontro|conversa|visita|sessão|workshop|alinhamento|kick ?off"
    "|ponto de situação|videoconferência|papo|treinamento|formação|daily|brunch|happy hour"
    "|pequeno almoço|bate papo|1:1|one on one|audiência|palestra|webinar|retro(spectiva)?|comitê)"
)
REMIND = "((re)?lembr|record)(ar?|es?)"
ALERT = "((avis|alert)(ar?|e)|notifi(car?|que))"
SEND = "(((re)?envi|mand|dispar|encaminh)(ar?|e)|escrev(er?|a)|redig(ir|e)|redija|compor)"
TELL = "(diz(er)?|diga|(avis|inform|pergunt)(a|e)|fala)"
TELL_ME = "((diz(er)?|diga|informar?) me|me (diz|diga|fala))"
REPLY = "respond(er?|a)"
EMAIL = "(e ?mail|mail|correio( eletrónico)?|mensagem|resposta)"
NAME = f"{ANY_WORD}( {ANY_WORD})??"
IT_IS = "((isso |isto )?é|com|como|de)"

TASK_VOCABULARY = TaskVocabulary(
    cues=Phrases(
        f"({CREATE}|{SEND} me|d[áê] me|me d[áê]|abr(ir|e|a)(?= uma)|preciso de|quero)( me)?"
        f"( {ARTICLE})?( nov[oa])? {TASK}s?( nov[oa])?",
        rf"^\s*((uma?|outr[oa]) )?(nov[oa] )?{TASK}|^\s*outr[oa](?= (para|pra) \w+r\b)",
        rf"(me {REMIND}|{REMIND} ?me)(?! (o que|qual|quais|quem|onde)\b)",
        "ser (lembrad|avisad|notificad)[oa]",
        "(anot|apont)(ar?|e)( aí| que|(?=:| [a-z]+[aei]r ))",
    ),
    indirect_cues=Phrases(
        "não (me |se |te )?(deixes? |deixa |posso )?(me )?esque(cer?|ças?)",
        rf"{REMIND}(?! me\b)",
        f"(me {ALERT}|{ALERT} me)(?! (se|quando houver) )",
        f"{TELL_ME}( mais tarde)?(?= (para|pra) [a-z]*r )",
    ),
    obligations=Phrases(
        "(eu )?((precis(o|amos)|(tô|estou) precisando)(?! de uma? )|(tenho|temos) (que|de))"
    ),
    verbs=Phrases(
        "ligar|telefonar|revisar|rever|preparar|enviar|mandar|terminar|finalizar|entregar|assinar",
        "pagar|comprar|renovar|escrever|cobrar|imprimir|corrigir|confirmar|aprovar|contac?tar",
        "falar com|fazer|pedir|analisar|conferir|emitir|ac?tualizar",
        "(pede|peça|liga|ligue|telefona) (para|pra|pro|ao)|retornar|faturar|acompanhar|validar",
        "dar (um )?(retorno|baixa|entrada|feedback)|tratar d[eoa]s?|ver com|protocolar|submeter",
        "levantar|encomendar|elaborar|montar|arquivar|testar|solicitar|providenciar|checar|cotar",
        "(manda|envia|paga|revisa|prepara|entrega|cobra)(?= [oa]s? )",
        "devolver|transferir|declarar|lançar|preencher|resolver|estudar|digitalizar|cadastrar",
        f"{CREATE}( [oa]s?| uma?)? {ANY_WORD} (d[oa]|para [oa]|pr[oa]) {MEETING}",
    ),
    general_verbs=Phrases("[a-z]{2,}[aei]r"),
    inquiries=Phrases("verificar|ver se|procurar"),
    delegations=Phrases(f"([oa] )?{NAME} (precisa( de)?|tem (que|de)|ficou de)(?= [a-z]+[aei]r )"),
    containers=Phrases(
        "(n?[oa]s?|aos|em) ((minhas?|meus) )?(lista de )?(tarefas|lembretes|afazeres|pendências)",
        f"como {TASK}|na minha lista(?! de )",
    ),
    title_connectors=Phrases(
        f"(para|pra) (mim|eu|me {REMIND}|{REMIND} me)|por favor|dizendo",
        "(eu )?(preciso|tenho (que|de)|devo)|para|pra|de|d[oa]s?|que|sobre|(a|uma) tarefa",
    ),
    assignments=Phrases(
        f"(e )?(atribu(ir|i|a|íd[oa])|deleg(ar?|ue)) {TO}", "responsável(?=:)", rf"^\s*{TO}"
    ),
    assignment_verbs=Phrases("(atribu(ir|i|a)|deleg(ar?|ue))( (a|uma) tarefa)?"),
    priorities={
        "low": Phrases(
            f"({IT_IS} )?(baixa prioridade|prioridade:? baixa)",
            "não (é )?(muito )?(urgente|importante)|(sem|não (tem|há)) (pressa|urgência)",
            "quando (der|puder)",
        ),
        "normal": Phrases(f"({IT_IS} )?prioridade:? (normal|média)"),
        "high": Phrases(
            f"({IT_IS} )?((alta|máxima) prioridade|prioridade:? (alta|máxima))",
            f"({IT_IS} )?((muito|super) )?(urgente(mente)?|urgência|prioritári[oa])",
            r"(é )?(muito )?importante(?=\s*($|[,.:!]))|(?<=tarefa\s)importante",
            "o (quanto antes|mais (rápido|depressa) possível)",
        ),
    },
)

MEETING_VOCABULARY = MeetingVocabulary(
    cues=Phrases(
        f"{CREATE}( (?!(d[oa]|para [oa]|pr[oa]) {MEETING}){ANY_WORD}){{0,4}}? {MEETING}",
        f"(quero|preciso de) uma? {MEETING} com",
        f"bloque(ar|ia|ie)( {ANY_WORD}){{0,2}} (horas?|agenda)",
        f"convid(ar?|e)( {ANY_WORD}){{1,7}} {TO} uma? {MEETING}",
        "agend(ar|e)|(me (reunir|encontrar)|(reunir|encontrar)( me)?|(vou )?(almoçar|jantar)) com",
    ),
    verbless_cues=Phrases(
        f"((uma?|outr[oa]) )?{MEETING}( {ANY_WORD}){{0,3}} com",
        f"((nov|outr)[oa]|(tenho|temos) uma?) {MEETING}",
    ),
    nouns=Phrases(f"{MEETING}s?|reuniões|calendário|agenda"),
    noun_phrases=Phrases(f"(uma? )?({MEETING}|apresentação)|(tenho )?(dentista|médico)"),
    attendee_markers=Phrases("com"),
    topic_markers=Phrases("sobre|(para|pra) [a-z]+[aei]r"),
    containers=Phrases("(n[oa]|ao|à|em|para [oa]) ((meu|minha) )?(calendário|agenda)"),
    meals={
        DayPeriod.MORNING: Phrases("café da manhã"),
        DayPeriod.EVENING: Phrases("jantar|happy hour"),
    },
    link_markers=Phrases("(o )?(link|url)( da (chamada|reunião))?( é)?|em|no|pelo|via|com"),
    location_markers=Phrases("(no |o )?local( é)?"),
    location_prepositions=Phrases("n[oa]s?|em", "(pelo|por|via)(?= (zoom|teams|(google )?meet))"),
    location_nouns=Phrases(
        "escritório|sala|sede|café|restaurante|hotel|auditório|prédio|andar|rua|avenida|armazém",
        "aeroporto|instalações|fábrica|loja|padaria|casa|zoom|teams|(google )?meet",
    ),
    location_terminators=Phrases("com|sobre|para|pra|e|chamad[oa]"),
)

EMAIL_VOCABULARY = EmailVocabulary(
    cues=Phrases(
        rf"{SEND}(?! me\b)( {ANY_WORD}){{0,5}}? {EMAIL}",
        f"(cri(ar?|e)|prepar(ar?|e)|faz(er)?|faça|nov[oa])( {ARTICLE})?( nov[oa])? {EMAIL}",
        f"{SEND}( {ANY_WORD}){{0,6}}? {ANY_WORD}@{ANY_WORD}",
        f"(e ?mail|escrev(er?|a)) (para|pra|pro|ao)|e ?mail (à|meu|minha)|{REPLY}",
        f"({TELL}|avisar|escrev(er?|a)) ({TO}|o)( {ANY_WORD}){{1,5}}? (que|se|dizendo|a dizer)",
    ),
    channels=Phrases("(por|via) (e ?mail|correio eletrónico)"),
    verbs=Phrases(
        f"({SEND}|{TELL}|{REPLY}|(cri|prepar|avis)(ar?|e))( lhe)?( o(?! {EMAIL}))?", EMAIL
    ),
    fillers=Phrases(
        f"((por|via) )?({ARTICLE} )?(nov[oa] )?{EMAIL}( (rápid|curt|nov)[oa])?",
        f"ao (último )?{EMAIL} d[eoa]|agora",
    ),
    recipient_markers=Phrases(TO),
    recipient_separators=Phrases(f"(e|cc|com (cópia|conhecimento)|copiando)( {TO}| o)?"),
    possessives=Phrases("meus?|minhas?|noss[oa]s?"),
    subject_markers=Phrases("((com|e) )?(o )?(assunto|título)( é)?"),
    trailing_subject_markers=Phrases("com (o )?assunto|assunto(?=:)"),
    topic_markers=Phrases(
        "((falando|perguntando) )?sobre|(a respeito|acerca) d[eoa]|referente ao?|pedindo|a pedir",
        "para|pra",
    ),
    purposes=Phrases(
        "(agradec|confirm|convid|desej|lembr)[ae]ndo",
        "a (agradecer|confirmar|convidar|desejar|lembrar)|(perguntando|a perguntar) se",
    ),
    body_markers=Phrases(
        "((com|e) )?(n?o )?corpo( é)?",
        "(com|e) ([oa] )?(mensagem|texto)|(mensagem|texto|o seguinte)(?=:)",
        "(dizendo|avisando|informando|falando(?! sobre)|que diga)( lhe)?( que)?",
        "((a|para) (dizer|avisar|informar)|e (diz|diga|avis[ae]|fal[ae]))( lhe)?( que)?",
        "(perguntando|a perguntar)(?! (sobre|se) )( lhe)?",
    ),
    body_labels=Phrases(r"(?<!\b[ao]\s)(?<!sua\s)(mensagem|texto)(?= (?!d[eoa] )\w+ \w)"),
    clause_markers=Phrases("(de )?que"),
    spoken_at_sign="arroba",
    spoken_dot="ponto",
)

DEAL_VOCABULARY = DealVocabulary(
    nouns=Phrases("negócio|negociação|oportunidade|deal"),
    verbs=Phrases(
        "(mud|alter|ac?tualiz|pass|fech|ajust|adi|aument|baix)(ar?|e)|mov(er?|a)|põe|ponha",
        "(mar|colo|qualifi)(car?|que)|avan(çar?|ce)|defin(ir|e|a)|reduz(ir|a)?|sobe|subir",
    ),
    target_markers=Phrases(
        # Only the second "a" of "passa a Alder a proposta" is a preposition.
        r"pass(ar?|e) [\w\s]{1,80}\ba(?=\s*$)",
        "para|pra|como|em|passa a|é|(fase|etapa|estágio)( de)?",
    ),
    date_markers=Phrases("para|pra|até"),
    doubts=Phrases("se|talvez|espero|quase|tomara"),
    outcomes={
        "lost": Phrases(
            "perdid[oa]|perdemos|perdi|perdeu|desistiu(?! d)|(recusou|rejeitou)(?= a proposta)",
            "fechou com (o |a |um )?(concorrente|concorrência|outr[oa])",
        ),
        "won": Phrases(
            "ganh[oa]|ganhamos|ganhei|ganhou|fechamos|fechei|adjudicou|assinamos|negócio fechado",
            f"{AFTER_PUNCTUATION}(já )?(assinou|fechou)"
            r"(?=\s*($|[.,!])| (o contrato|o negócio|por|conosco|hoje|ontem)\b)",
            "(aceitou|aprovou)(?= a proposta)",
        ),
        "qualified": Phrases("qualificad[oa]|qualificação|qualifi(car?|que)"),
    },
    stages={"lead": Phrases("lead|prospecção"), "proposal": Phrases("proposta")},
    other_objects=Phrases(r"([oa]s?|uma?) (?!negócio|oportunidade|contrato|proposta)\w+"),
    value_markers=Phrases("valor|vale|montante|preço|por"),
    relative_changes=Phrases(
        r"(aument|reduz|baix|sub|sob|diminu)\w+ (.* )?(em|mais)",
        "(som|acrescent|adicion|tir)(ar?|e)( mais)?",
    ),
    close_markers=Phrases("fechamento|fecho|fechar?|previsão|previst[oa]|adi(ar?|e)"),
)

PORTUGUESE = Vocabulary(
    function_words=build_word_set(
        """o a os as um uma e ou mas de do da dos das em no na nos nas ao aos para pra pro por pelo
        pela com sem sobre que se eu me meu minha meus minhas você ele ela lhe seu sua este esta
        esse essa isso não é está foi tem tenho há novo nova favor"""
    ),
    generic_words=build_word_set(
        """projeto projecto negócio oportunidade tarefa reunião contrato renovação proposta revisão
        plano relatório fatura pedido orçamento piloto lançamento implantação expansão suporte
        serviço serviços venda vendas equipe escritório cliente empresa grupo ltda lda anual fase"""
    ),
    ambiguous_given_names=build_word_set(
        "marco luz graça vitória domingo socorro flor mar rosa clara branca"
    ),
    person_markers=Phrases(
        f"com( [oa])?( {ANY_WORD} e( [oa])?)?|ao|pr[oa]|para [oa]|^[oa]",
        "(ligar|telefonar|cobrar|pedir|avisar|convidar|contac?tar) [oa]",
    ),
    honorifics=Phrases("sra?|dra?|senhora?|dona|doutora?|eng|prof"),
    affiliations=Phrases("d[aoe]"),
    project_nouns=Phrases("projec?to"),
    filing_prepositions=Phrases("n[oa]|(vinculad|ligad|associad)[oa] (ao|à)"),
    preambles=Phrases(
        "por (favor|gentileza)|se faz favor|favor|oi|olá|ei|ok|então|só|também|agora|e|minuta",
        "(urgente|importante)(?=:)|bom dia|boa (tarde|noite)",
        "(será que )?(você |tu )?(podes?|poderias?|podias?|consegues?)|vamos|dá (para|pra)",
        "(eu )?(quero|queria|gostaria|preciso|precisamos)(?! (de )?uma? )( de| que( você)?)?",
        "(eu )?((tenho|temos) (que|de)|(tô|estou) precisando)",
        f"abr(ir|e|a)( [oa])?( meu| minha)? (calendário|agenda|e ?mail)(?= (e|{CREATE}|{SEND}) )",
    ),
    closings=Phrases(
        f"por (favor|gentileza)|se faz favor|(para|pra) mim|{REMIND} me|me {REMIND}",
        f"{AFTER_PUNCTUATION}(obrigad[oa]|valeu|ok)",
    ),
    # Without accents, the verb of "não é preciso" is spelled like the conjunction.
    conjunctions=Phrases(r"(?<!não\s)e( depois| também| em seguida)?|depois|também|mas|em seguida"),
    repetitions=Phrases(r"(outr[oa]|mais uma?|de novo)(?=\s*($|[.,]|com\b))"),
    questions=Phrases(
        "o que|que|qual|quais|quando(?! eu )|onde|(com )?quem|como|quant[oa]s?|por ?que",
        f"a que horas|{TELL_ME}|(dar|fornecer|providenciar) informaç(ão|ões)",
        "há|existem?|(eu )?(tenho|tem) (algum|alguma|algo)|algum|alguma|(eu )?recebi|será|cadê",
        "abr(ir|e|a) .*(calendário|agenda)|(dá me|me d[áê]) [oa]s",
        "(me )?(mostr(ar?|e)|list(ar|e))|ler|lê|leia|ver(?! com )|saber",
        "procur(ar?|e)|verifi(car?|que)",
        f"(me {REMIND}|{REMIND} me) (o que|qual|quais|quem|onde)",
    ),
    negations=Phrases("(eu )?(não|nunca|jamais|nem)( precisa| quero)?"),
    cancellations=Phrases(
        "(cancel|elimin|delet|limp|tir|retir|descart|desativ)(ar?|e|ad[oa])|apag(ar?|ue)",
        "remov(er?|a)|exclu(ir|i|a)|desmar(car?|que)|esque(ce|ça)|par(ar?|e) de",
    ),
    reports=Phrases("(envi|mand|agend|cri)(ei|ou)|marquei|marcou|(escrev|respond|receb)(i|eu)"),
    states=Phrases("(es)?t(á|ão|ou?)(?= (de|em|n[oa]|fora|[a-z]+d[oa]s?) )|fica|vai estar"),
    other_requests=Phrases(
        "(adicion|guard|salv)(ar?|e) .* (aos|nos|como|lista de) (meus |novo )?contac?tos?",
        f"(me {ALERT}|{ALERT} me) (se|quando houver)",
        "remar(car?|que)|reagend(ar?|e)|renome(ar|ia|ie)",
        f"((adi|mud|alter|pass)(ar?|e)|mov(er?|a))( {ANY_WORD}){{0,2}} {MEETING}",
        f"mar(car?|que) .* como (feit|concluíd)[oa]|conclu(ir|i|a) a {TASK}",
        f"({CREATE}(?! [oa] )|nov[oa])( uma?)?( nov[oa])? (contac?to|empresa|projec?to|negócio)",
        f"({ARTICLE} )?{MEETING}( {ANY_WORD}){{0,4}} (foi|correu)|(eu )?(tive|já)",
    ),
    creation_verbs=Phrases(
        f"(me )?({CREATE}|tenho|temos|quero|preciso de)( me| aí)?( {ARTICLE})?",
        "uma?|outr[oa]|nov[oa]|para|pra",
    ),
    title_markers=Phrases(
        r"chamad[oa](?! (com|de|para|sobre)\b)",
        "intitulad[oa]|com o (título|nome)( de)?",
    ),
    dangling_words=Phrases(
        "e|mas|com|de|para|pra|até|porque|pois|que|(com )?prazo|durante|duração"
    ),
    task=TASK_VOCABULARY,
    meeting=MEETING_VOCABULARY,
    email=EMAIL_VOCABULARY,
    deal=DEAL_VOCABULARY,
)
