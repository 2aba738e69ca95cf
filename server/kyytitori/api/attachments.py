from collections.abc import Iterable
from typing import Any

from fastapi import Response

from kyytitori.gateways.interfaces import Attachment


def describe_download(content_types: Iterable[str]) -> dict[str, Any]:
    """Return the route options that document a file in OpenAPI."""
    content = {name: {"schema": {"type": "string", "format": "binary"}} for name in content_types}
    return {"response_class": Response, "responses": {200: {"content": content}}}


def build_download_response(attachment: Attachment) -> Response:
    """`attachment.file_name` must come from the server, because it is not escaped."""
    return Response(
        attachment.content,
        media_type=attachment.content_type,
        headers={"Content-Disposition": f'attachment; filename="{attachment.file_name}"'},
    )
