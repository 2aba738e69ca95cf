class PlaceImportError(Exception):
    """An import was refused and changed nothing. The message is for the command's user."""
