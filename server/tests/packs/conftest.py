import json

import pytest

from rollcall.packs.parts import TILE_HEADER
from rollcall.packs.tasks import refresh_offline_packs
from rollcall.packs.tiles import tile_set
from tests.factories import UserFactory, grant_pro


class PackClient:
    """Downloads a pack the way the app does."""

    def __init__(self, client):
        self.client = client

    def get_manifest(self, country="US"):
        return self.client.get(f"/offline-packs/{country}").json

    def get_part(self, part):
        return self.client.get(f"/offline-packs/US/parts/{part['checksum']}")

    def list_contents(self, kind):
        parts = self.get_manifest()["parts"]
        return [self.get_part(part).data for part in parts if part["kind"] == kind]

    def list_parks(self):
        return [park for content in self.list_contents("parks") for park in json.loads(content)]

    def get_images_by_tile(self):
        images = {}
        content = b"".join(self.list_contents("tiles"))
        while content:
            *tile, length = TILE_HEADER.unpack_from(content)
            content = content[TILE_HEADER.size :]
            images[tuple(tile)], content = content[:length], content[length:]
        return images


@pytest.fixture
def packs(sign_in):
    return PackClient(sign_in(grant_pro(UserFactory())))


@pytest.fixture
def refresh_packs(monkeypatch):
    """Runs the scheduled task, with one zoom of base tiles because the others are slow to draw."""
    monkeypatch.setattr(tile_set, "BASE_ZOOMS", [8])
    return lambda: refresh_offline_packs.apply().get()
