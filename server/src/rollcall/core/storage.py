"""The object store for photos and offline packs: a local directory or an S3 bucket."""

from typing import cast

from flask import Flask, current_app
from obstore.store import LocalStore, ObjectStore, from_url


def init_storage(app: Flask, storage_url: str) -> None:
    is_local = storage_url.startswith("file://")
    app.extensions["storage"] = (
        LocalStore.from_url(storage_url, mkdir=True) if is_local else from_url(storage_url)
    )


def get_storage() -> ObjectStore:
    return cast(ObjectStore, current_app.extensions["storage"])
