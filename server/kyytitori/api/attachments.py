from fastapi import Response

from kyytitori.gateways.interfaces import Attachment


def build_download_response(attachment: Attachment) -> Response:
    """`attachment.file_name` must come from the server, because it is not escaped."""
    return Response(
        attachment.content,
        media_type=attachment.content_type,
        headers={"Content-Disposition": f'attachment; filename="{attachment.file_name}"'},
    )
