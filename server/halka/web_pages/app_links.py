"""The files with which iOS and Android verify that the app may open /j/ links."""

from fastapi import APIRouter, HTTPException
from fastapi.responses import JSONResponse

from halka.settings import get_settings

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_app_site_association() -> JSONResponse:
    settings = get_settings()
    if settings.apple_team_id is None:
        raise HTTPException(404, "APPLE_TEAM_ID is not set.")
    details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.application_id}"],
        "components": [{"/": "/j/*"}],
    }
    return JSONResponse({"applinks": {"details": [details]}})


@router.get("/assetlinks.json")
async def get_android_asset_links() -> JSONResponse:
    settings = get_settings()
    if settings.android_certificate_fingerprints is None:
        raise HTTPException(404, "ANDROID_CERTIFICATE_FINGERPRINTS is not set.")
    fingerprints = settings.android_certificate_fingerprints.upper().replace(",", " ").split()
    target = {
        "namespace": "android_app",
        "package_name": settings.application_id,
        "sha256_cert_fingerprints": fingerprints,
    }
    return JSONResponse(
        [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
    )
