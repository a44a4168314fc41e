def test_update_changes_only_the_given_profile_fields(client):
    original_user = client.get("/account").json

    client.patch("/account", json={"timeZone": "Europe/Madrid"})

    assert client.get("/account").json == {**original_user, "timeZone": "Europe/Madrid"}
