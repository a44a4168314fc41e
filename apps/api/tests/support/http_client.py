"""A signed-in client for a server that runs in another process."""

from hashlib import sha256
from uuid import uuid4

import requests

from tests.support.api_client import PASSWORD, build_bearer_header, generate_email
from tests.support.reviews import PROPOSAL_AAC

TIMEOUT_SECONDS = 60


class HttpClient(requests.Session):
    def __init__(self, api_url):
        super().__init__()
        self.api_url = api_url
        self.email = generate_email()
        profile = {"displayName": "Marta Silva", "locale": "en", "timeZone": "UTC", "region": "US"}
        self.credentials = self.create_record(
            "/auth/register", email=self.email, password=PASSWORD, **profile
        )
        self.headers.update(build_bearer_header(self.credentials["accessToken"]))

    def request(self, method, path, **options):
        return super().request(method, self.api_url + path, timeout=TIMEOUT_SECONDS, **options)

    def create_record(self, path, **fields):
        response = self.post(path, json=fields)
        assert response.status_code == 201, response.text
        return response.json()

    def create_meeting(self, title="Pricing call", **fields):
        defaults = {"title": title, "startsAt": "2027-01-11T10:00:00Z"}
        return self.create_record("/meetings", **{**defaults, **fields})

    def upload_audio(self, meeting):
        form = {
            "uploadId": str(uuid4()),
            "offset": 0,
            "totalBytes": len(PROPOSAL_AAC),
            "chunkSha256": sha256(PROPOSAL_AAC).hexdigest(),
        }
        path = f"/meetings/{meeting['id']}/audio"
        return self.post(path, data=form, files={"chunk": PROPOSAL_AAC})
