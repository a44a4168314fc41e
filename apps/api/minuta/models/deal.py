from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Numeric, String
from sqlalchemy.orm import Mapped, mapped_column

from minuta.models.base import (
    MAX_NAME_LENGTH,
    MAX_NOTES_LENGTH,
    EditableRecord,
    RecordType,
    declare_reference,
    require_text,
)

MAX_DEAL_VALUE = Decimal("999999999999.99")


class DealStage(StrEnum):
    LEAD = auto()
    QUALIFIED = auto()
    PROPOSAL = auto()
    WON = auto()
    LOST = auto()


class Deal(EditableRecord):
    __tablename__ = "deals"
    __table_args__ = (
        require_text("name"),
        CheckConstraint("value >= 0", name="value_not_negative"),
        CheckConstraint("currency ~ '^[A-Z]{3}$'", name="currency_code"),
    )
    record_type = RecordType.DEAL

    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    stage: Mapped[DealStage] = mapped_column(default=DealStage.LEAD)
    value: Mapped[Decimal] = mapped_column(Numeric(14, 2), default=Decimal("0.00"))
    currency: Mapped[str] = mapped_column(String(3))
    company_id: Mapped[UUID | None] = declare_reference("companies")
    expected_close: Mapped[date | None]
    notes: Mapped[str] = mapped_column(String(MAX_NOTES_LENGTH), default="")

    @property
    def activity_title(self) -> str:
        return self.name


IS_OPEN_DEAL = Deal.stage.not_in([DealStage.WON, DealStage.LOST])
