from kyytitori.main import create_api

DOCUMENT = create_api().openapi()
# "GET /trips/{trip_id}" to its operation object.
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
