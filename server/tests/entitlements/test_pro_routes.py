"""Every route declared with Access.PRO, found from the routers themselves."""

import re
from datetime import timedelta

import pytest

from rollcall.core.routing import Access
from rollcall.features import import_feature_modules
from tests.factories import NOW, grant_pro

PATH_VALUES = {"country": "US", "year": "2026"}

PRO_ROUTES = [
    (route.method, re.sub(r"<(?:\w+:)?(\w+)>", lambda m: PATH_VALUES.get(m[1], "1"), route.rule))
    for module in import_feature_modules("routes")
    for route in module.router.routes
    if route.access is Access.PRO
]
PRO_PERIODS = {
    "free": None,
    "lapsed": {"ends_at": NOW},
    "not_started": {"starts_at": NOW + timedelta(seconds=1)},
}


@pytest.mark.parametrize(("method", "url"), PRO_ROUTES)
@pytest.mark.parametrize("period", PRO_PERIODS.values(), ids=PRO_PERIODS)
def test_pro_route_is_refused_without_a_current_period(client, rider, period, method, url):
    if period:
        grant_pro(rider, **period)

    response = client.open(url, method=method)

    assert (response.status_code, response.json["code"]) == (403, "pro_required")


@pytest.mark.parametrize(("method", "url"), PRO_ROUTES)
def test_pro_route_admits_a_pro_rider(client, rider, method, url):
    grant_pro(rider)

    assert client.open(url, method=method).status_code != 403


@pytest.mark.parametrize(
    "url",
    ["/stats/advanced", "/stats/countries/US", "/stats/countries/US/map", "/stats/year-in-review"],
)
def test_paid_feature_is_declared_as_pro(url):
    assert ("GET", url) in PRO_ROUTES


def test_rider_cannot_write_their_own_entitlement(client):
    client.patch("/me", json={"isPro": True, "proUntil": "2030-01-01T00:00:00Z"})

    assert client.get("/me").json["isPro"] is False


def test_production_app_has_no_development_route(app):
    assert [rule.rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/dev")] == []
