from pinward.courses.plans import MAX_NAME_LENGTH


def merge_attributions(stored: str, added: str) -> str:
    """A course that combines several sources must credit each of them."""
    if added in stored:
        return stored
    return "; ".join(filter(None, [stored, added]))[:MAX_NAME_LENGTH]
