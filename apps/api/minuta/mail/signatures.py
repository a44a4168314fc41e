"""Removes the signature from the text of a message in English, Portuguese or Spanish."""

import re

from minuta.nlp.text import fold_text

MAX_NAME_WORD_COUNT = 6

# The patterns match a whole folded line.
SIGNATURE_START = re.compile(
    r"""--|_{8,}
    | sent\ (from|via|with|using)\ (my\ )?(\w+\ ){0,3}?(
        iphone|ipad|android|samsung|galaxy|blackberry|huawei|xiaomi|(smart)?phone|mobile|tablet
        |outlook|yahoo|gmail|mail|sparrow|superhuman)\b.*
    | enviad[oa]\ (a\ partir\ )?(d[eoa]|desde|pelo|con|com)\ (\w+\ ){0,3}?(
        iphone|ipad|android|samsung|galaxy|blackberry|huawei|xiaomi|smartphone|celular|telemovel
        |movil|telefon[eo]|tablet|outlook|yahoo|gmail|(email|correio|correo)\ para)\b.*
    | (get|obter\ o|obtenha\ o|baixe\ o|obtener|descargar?)\ outlook\ (for|para)\ .*
    | (confidentiality\ notice|aviso\ de\ confidencialidade?)\b.*""",
    re.VERBOSE,
)
VALEDICTION = re.compile(
    r"""(
        ((best|kind|warm|thanks\ (and|&))\ )?regards|best(\ wishes)?|all\ the\ best|cheers
        |(yours\ )?sincerely|(many\ )?thanks|thank\ you
        |atenciosamente|atte?|abs|(um\ )?abracos?|(com\ (os\ )?)?(melhores\ )?cumprimentos
        |(muito\ )?obrigad[oa]|grat[oa]|cordialmente
        |(un\ )?(cordial\ )?saludos?(\ cordial(es)?)?|atentamente|un\ abrazo|(muchas\ )?gracias
    )[.,!]*""",
    re.VERBOSE,
)


def remove_signature(lines: list[str]) -> list[str]:
    text_indices = [index for index, line in enumerate(lines) if line.strip()]
    texts = [lines[index].strip() for index in text_indices]
    neighbours = zip(text_indices, ["", *texts], texts, [*texts[1:], ""], strict=False)
    for index, previous_text, text, next_text in neighbours:
        if SIGNATURE_START.fullmatch(fold_text(text)):
            return lines[:index]
        # "Thanks!" that stands alone, or after only a greeting, is the message itself.
        follows_content = previous_text and not previous_text.endswith(",")
        if follows_content and VALEDICTION.fullmatch(fold_text(text)) and _is_name(next_text):
            return lines[:index]
    return lines


def _is_name(text: str) -> bool:
    words = text.strip("-*").split()
    is_sentence = text.endswith((".", "?", "!", ":")) and len(words) > 1 and words[-1].islower()
    return 0 < len(words) <= MAX_NAME_WORD_COUNT and words[0][0].isupper() and not is_sentence
