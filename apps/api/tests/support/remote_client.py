"""Makes an ApiClient send its requests to an API process, so that its helpers work there too."""

from copy import copy

import urllib3
from werkzeug import Request

# The app's request timeout.
TIMEOUT_SECONDS = 15


def create_remote_client(client, api_url, retries=False):
    """Return a copy of client for api_url. retries is that of urllib3.request."""

    def forward_request(environ, buffered=False):
        request = Request(environ)
        response = urllib3.request(
            request.method,
            api_url + request.full_path,
            body=request.get_data(),
            headers={**request.headers, "Connection": "close"},
            retries=retries,
            timeout=TIMEOUT_SECONDS,
        )
        return [response.data], response.status, list(response.headers.items())

    remote_client = copy(client)
    remote_client.run_wsgi_app = forward_request
    return remote_client
