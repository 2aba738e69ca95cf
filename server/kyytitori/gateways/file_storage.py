import asyncio
from pathlib import Path


class DirectoryFileStorage:
    """Stores each file as `directory/key`. Keys come from the server, never from a client."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._directory = directory

    async def write(self, key: str, content: bytes) -> None:
        """Replace the file atomically, so that a reader never sees a part of it."""
        partial_path = self._directory / f"{key}.partial"
        await asyncio.to_thread(partial_path.write_bytes, content)
        await asyncio.to_thread(partial_path.replace, self._directory / key)

    async def read(self, key: str) -> bytes:
        return await asyncio.to_thread((self._directory / key).read_bytes)

    async def delete(self, key: str) -> None:
        await asyncio.to_thread((self._directory / key).unlink, missing_ok=True)
