from typing import Annotated

from pydantic import Field

from kyytitori.schemas.common import MULTILINE, SINGLE_LINE

Note = Annotated[str, Field(min_length=1, max_length=1000), MULTILINE]
SearchText = Annotated[str, Field(max_length=100), SINGLE_LINE]
