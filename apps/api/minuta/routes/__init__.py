"""One blueprint per resource. A view validates, calls a service and serializes."""

from minuta.routes import (
    account,
    auth,
    companies,
    contacts,
    deals,
    health,
    links,
    meetings,
    next_steps,
    projects,
    sync,
    tasks,
)

BLUEPRINTS = [
    health.blueprint,
    auth.blueprint,
    account.blueprint,
    sync.blueprint,
    projects.blueprint,
    tasks.blueprint,
    deals.blueprint,
    companies.blueprint,
    contacts.blueprint,
    links.blueprint,
    meetings.blueprint,
    next_steps.blueprint,
]
