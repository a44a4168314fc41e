"""A signed-in HTTP test client with a factory method for each record type."""

from uuid import uuid4

from flask.testing import FlaskClient
from werkzeug.security import generate_password_hash

from minuta.extensions import db
from minuta.languages import Language
from minuta.models.user import User
from minuta.services.logins import start_login

PASSWORD = "correct horse battery"
# The production hash takes about 100 ms, which every test would pay.
FAST_PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


class ApiClient(FlaskClient):
    def __init__(self, app, credentials):
        super().__init__(app, app.response_class)
        self.user_id = credentials.user.id
        self.email = credentials.user.email
        self.access_token = credentials.access_token
        self.refresh_token = credentials.refresh_token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.access_token}"

    def create_record(self, path, **fields):
        response = self.post(path, json=fields)
        assert response.status_code == 201, response.json
        return response.json

    def create_project(self, **fields):
        return self.create_record("/projects", **{"name": "Depot rollout", **fields})

    def create_task(self, **fields):
        return self.create_record("/tasks", **{"title": "Review the contract", **fields})

    def create_deal(self, **fields):
        return self.create_record("/deals", **{"name": "Alder renewal", **fields})

    def create_company(self, **fields):
        return self.create_record("/companies", **{"name": "Alder Foods", **fields})

    def create_contact(self, **fields):
        return self.create_record("/contacts", **{"fullName": "Rui Costa", **fields})

    def create_meeting(self, **fields):
        defaults = {"title": "Pricing call", "startsAt": "2027-01-11T10:00:00Z"}
        return self.create_record("/meetings", **{**defaults, **fields})

    def create_next_step(self, meeting, **fields):
        defaults = {"title": "Send the proposal", "meetingId": meeting["id"]}
        return self.create_record("/next-steps", **{**defaults, **fields})

    def create_link(self, from_type, from_record, to_type, to_record):
        return self.create_record(
            "/links", **build_link(from_type, from_record, to_type, to_record)
        )

    def list_changes(self, cursor=0):
        page = self.get("/sync", query_string={"cursor": cursor}).json
        return page["changes"] + (self.list_changes(page["cursor"]) if page["hasMore"] else [])

    def list_synced_records(self, record_type):
        return [
            change["record"]
            for change in self.list_changes()
            if change["type"] == record_type and change["record"]
        ]

    def get_cursor(self):
        return max((change["version"] for change in self.list_changes()), default=0)


def create_signed_in_client(app, locale=Language.EN, time_zone="UTC", region="US"):
    with app.app_context():
        user = User(
            email=generate_email(),
            password_hash=FAST_PASSWORD_HASH,
            display_name="Marta Silva",
            locale=Language(locale),
            time_zone=time_zone,
            region=region,
        )
        db.session.add(user)
        db.session.flush()
        return ApiClient(app, start_login(user))


def generate_email():
    return f"{uuid4().hex}@minuta.example"


def build_link(from_type, from_record, to_type, to_record):
    return {
        "fromType": from_type,
        "fromId": from_record["id"],
        "toType": to_type,
        "toId": to_record["id"],
    }


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def get_error(response):
    return response.status_code, response.json["error"]["code"]


def get_field_errors(response):
    assert response.status_code == 422, response.json
    return response.json["error"]["fields"]
