"""The demo account's companies, each with its contacts, deals and project."""

from dataclasses import dataclass
from datetime import date

from dev.demo.clock import DemoClock
from minuta.models.company import Company
from minuta.models.contact import Contact
from minuta.models.deal import Deal, DealStage
from minuta.models.project import Project, ProjectStatus
from minuta.services.companies import create_company
from minuta.services.contacts import create_contact
from minuta.services.deals import create_deal
from minuta.services.links import link_records
from minuta.services.projects import create_project
from minuta.services.records import Fields
from minuta.services.transactions import WriteTransaction

# Long enough ago that these records stay out of "Since yesterday".
CREATION_DAY_OFFSET = -14


@dataclass(frozen=True)
class Customer:
    """A company with its main contact, its main deal and its project."""

    company: Company
    contact: Contact
    deal: Deal
    project: Project


@dataclass(frozen=True)
class Customers:
    alder: Customer
    rio: Customer
    prado: Customer


def create_customers(transaction: WriteTransaction, clock: DemoClock) -> Customers:
    return Customers(
        alder=_create_alder_foods(transaction, clock),
        rio=_create_rio_cargo(transaction, clock),
        prado=_create_prado_logistica(transaction, clock),
    )


def _create_alder_foods(transaction: WriteTransaction, clock: DemoClock) -> Customer:
    return _create_customer(
        transaction,
        clock,
        company={
            "name": "Alder Foods",
            "domain": "alder.example",
            "notes": "Chilled food distributor with four depots. Purchasing signs off on Fridays.",
        },
        contacts=[
            {"full_name": "Rui Costa", "email": "rui@alder.example", "phone": "+351 912 345 678"},
            {"full_name": "Helen Ward", "email": "helen@alder.example", "notes": "Legal counsel."},
        ],
        deals=[
            _build_deal("Alder renewal", DealStage.PROPOSAL, "45000", "EUR", clock.get_date(18)),
            _build_deal("Support add-on", DealStage.PROPOSAL, "12500", "EUR", clock.get_date(49)),
        ],
        project={
            "name": "Depot rollout",
            "due_date": clock.get_date(40),
            "notes": "Lisbon and Setúbal are live. Porto and Braga follow after the renewal.",
        },
    )


def _create_rio_cargo(transaction: WriteTransaction, clock: DemoClock) -> Customer:
    return _create_customer(
        transaction,
        clock,
        company={"name": "Rio Cargo", "domain": "riocargo.example"},
        contacts=[
            {
                "full_name": "João Pereira",
                "email": "joao@riocargo.example",
                "phone": "+55 11 91234-5678",
                "notes": "Head of operations. Prefers calls in Portuguese, after 14:00.",
            },
            {"full_name": "Tiago Nunes", "email": "tiago@riocargo.example"},
        ],
        deals=[
            _build_deal(
                "Fleet tracking pilot", DealStage.PROPOSAL, "26000", "EUR", clock.get_date(32)
            ),
            _build_deal(
                "Santos terminal", DealStage.QUALIFIED, "180000", "BRL", clock.get_date(75)
            ),
            _build_deal("Onboarding package", DealStage.WON, "9000", "EUR", clock.get_date(-15)),
        ],
        project={"name": "Driver onboarding", "due_date": clock.get_date(21)},
    )


def _create_prado_logistica(transaction: WriteTransaction, clock: DemoClock) -> Customer:
    return _create_customer(
        transaction,
        clock,
        company={"name": "Prado Logística", "domain": "pradologistica.example"},
        contacts=[
            {
                "full_name": "Lucía Prado",
                "email": "lucia@pradologistica.example",
                "phone": "+34 612 345 678",
            },
            {"full_name": "Diego Muñoz", "email": "diego@pradologistica.example"},
        ],
        deals=[
            _build_deal("Northern depots", DealStage.QUALIFIED, "31000", "EUR", clock.get_date(60)),
            _build_deal("Cold chain sensors", DealStage.LEAD, "14000", "EUR", clock.get_date(90)),
            _build_deal("Route audit", DealStage.LOST, "6500", "EUR", clock.get_date(-20)),
        ],
        project={"name": "Warehouse survey", "status": ProjectStatus.PAUSED},
    )


def _build_deal(
    name: str, stage: DealStage, value: str, currency: str, expected_close: date
) -> Fields:
    return {
        "name": name,
        "stage": stage,
        "value": value,
        "currency": currency,
        "expected_close": expected_close,
    }


def _create_customer(
    transaction: WriteTransaction,
    clock: DemoClock,
    *,
    company: Fields,
    contacts: list[Fields],
    deals: list[Fields],
    project: Fields,
) -> Customer:
    """Create a company's records. The first of contacts and of deals are the main ones."""
    created_at = clock.get_time(CREATION_DAY_OFFSET)
    created_company = create_company(transaction, {**company, "updated_at": created_at})
    shared_fields = {"company_id": created_company.id, "updated_at": created_at}
    main_contact, *_ = [
        create_contact(transaction, {**shared_fields, **contact}) for contact in contacts
    ]
    main_deal, *_ = [create_deal(transaction, {**shared_fields, **deal}) for deal in deals]
    created_project = create_project(transaction, {**shared_fields, **project})
    link_records(transaction, main_contact, main_deal)
    link_records(transaction, main_contact, created_project)
    return Customer(created_company, main_contact, main_deal, created_project)
