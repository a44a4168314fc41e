"""What alerts say, in each interface language."""

from minuta.languages import Language
from minuta.models.inbox_item import AlertType

Translations = dict[Language, str]

SUBJECTS: dict[AlertType, Translations] = {
    AlertType.NOTES_READY: {
        Language.EN: "Notes are ready: {name}",
        Language.PT: "As notas estão prontas: {name}",
        Language.ES: "Las notas están listas: {name}",
    },
    AlertType.MEETING_FAILED: {
        Language.EN: "We couldn't take notes: {name}",
        Language.PT: "Não foi possível gerar as notas: {name}",
        Language.ES: "No pudimos tomar notas: {name}",
    },
    AlertType.DEAL_OVERDUE: {
        Language.EN: "Past its expected close: {name}",
        Language.PT: "Fechamento atrasado: {name}",
        Language.ES: "Cierre atrasado: {name}",
    },
    AlertType.MAILBOX_ATTENTION: {
        Language.EN: "Your mailbox needs attention: {name}",
        Language.PT: "Sua caixa de e-mail precisa de atenção: {name}",
        Language.ES: "Tu buzón necesita atención: {name}",
    },
}

NO_STEPS: Translations = {
    Language.EN: "Read the summary and the transcript",
    Language.PT: "Leia o resumo e a transcrição",
    Language.ES: "Lee el resumen y la transcripción",
}
ONE_STEP: Translations = {
    Language.EN: "1 next step to review",
    Language.PT: "1 próximo passo para revisar",
    Language.ES: "1 próximo paso por revisar",
}
SEVERAL_STEPS: Translations = {
    Language.EN: "{step_count} next steps to review",
    Language.PT: "{step_count} próximos passos para revisar",
    Language.ES: "{step_count} próximos pasos por revisar",
}
PROCESSING_FAILED: Translations = {
    Language.EN: "Your audio is safe. Open the meeting to see why and try again.",
    Language.PT: "Seu áudio está salvo. Abra a reunião para ver o motivo e tentar de novo.",
    Language.ES: "Tu audio está a salvo. Abre la reunión para ver el motivo y reintentarlo.",
}
BOT_FAILED: Translations = {
    Language.EN: "The bot couldn't record the call. Open the meeting to see why.",
    Language.PT: "O bot não conseguiu gravar a chamada. Abra a reunião para ver o motivo.",
    Language.ES: "El bot no pudo grabar la llamada. Abre la reunión para ver el motivo.",
}
DEAL_OVERDUE: Translations = {
    Language.EN: "It was expected to close on {date}. Update its stage or its date.",
    Language.PT: "O fechamento estava previsto para {date}. Atualize a etapa ou a data.",
    Language.ES: "El cierre estaba previsto para el {date}. Actualiza la etapa o la fecha.",
}
MAILBOX_ATTENTION: Translations = {
    Language.EN: "New mail isn't arriving. Check the connection in Settings.",
    Language.PT: "Os novos e-mails não estão chegando. Verifique a conexão em Configurações.",
    Language.ES: "No está llegando correo nuevo. Revisa la conexión en Ajustes.",
}
