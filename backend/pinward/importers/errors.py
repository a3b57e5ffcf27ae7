class ImportFileError(Exception):
    """A file or an option cannot be imported. The message names the cause and the fix."""
