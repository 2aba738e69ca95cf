"""Print the OpenAPI document."""

import json

from kyytitori.api.openapi import build_openapi_document
from kyytitori.main import create_api

if __name__ == "__main__":
    print(json.dumps(build_openapi_document(create_api()), indent=2))
