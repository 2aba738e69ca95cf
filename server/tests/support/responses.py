def get_json(response):
    assert response.is_success, response.text
    return response.json()


def get_error(response):
    """Return the status and the error code, which is None for a success."""
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    return {error["field"]: error["code"] for error in response.json()["fields"]}


async def list_items(client, path, **params):
    return get_json(await client.get(path, params=params or None))["items"]
