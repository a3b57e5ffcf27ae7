def collect_pages(client, user, path, **parameters):
    """Return the items of every page of a list."""
    page = client.get(path, params=parameters, headers=user.headers).raise_for_status().json()
    if page["nextCursor"] is None:
        return page["items"]
    next_parameters = parameters | {"cursor": page["nextCursor"]}
    return page["items"] + collect_pages(client, user, path, **next_parameters)
