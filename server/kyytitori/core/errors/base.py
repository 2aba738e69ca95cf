from typing import ClassVar


class ApiError(Exception):
    """A refusal. Clients translate `code`; `detail` is for developers."""

    status_code: ClassVar[int] = 409
    code: ClassVar[str]
    detail: ClassVar[str]

    def __init__(self) -> None:
        super().__init__(self.detail)
        self.headers: dict[str, str] = {}
