"""The files that let iOS and Android open invitation links in the app, and its store pages."""

from pinward.errors import NotFoundError
from pinward.settings import Settings


def build_apple_association(settings: Settings) -> dict[str, object]:
    if settings.apple_team_id is None:
        raise NotFoundError("APPLE_TEAM_ID is not set")
    app_id = f"{settings.apple_team_id}.{settings.store_application_id}"
    return {"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/invite/*"}]}]}}


def build_android_association(settings: Settings) -> list[dict[str, object]]:
    if settings.android_certificate_fingerprints is None:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.store_application_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints.split(","),
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]


def list_store_links(settings: Settings) -> list[tuple[str, str]]:
    """Return the name and URL of each store for which the app is configured."""
    links = []
    if settings.app_store_app_id:
        links.append(("App Store", f"https://apps.apple.com/app/id{settings.app_store_app_id}"))
    if settings.android_certificate_fingerprints:
        url = f"https://play.google.com/store/apps/details?id={settings.store_application_id}"
        links.append(("Google Play", url))
    return links
