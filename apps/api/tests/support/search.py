def list_groups(client, query):
    response = client.get("/search", query_string={"q": query})
    assert response.status_code == 200, response.json
    return response.json["groups"]


def list_hits(client, query):
    return [hit for group in list_groups(client, query) for hit in group["items"]]


def list_titles(client, query):
    return [hit["title"] for hit in list_hits(client, query)]
