import pytest

from tests.support.reviews import create_ready_meeting


@pytest.mark.parametrize("path", ["/sync", "/account/export", "/meetings/{id}/audio"])
def test_response_forbids_caching(app, client, path):
    meeting = create_ready_meeting(app, client, [(1, "The pilot went well.")])

    response = client.get(path.format(id=meeting["id"]), buffered=True)

    assert (response.status_code, response.cache_control.no_store) == (200, True)
