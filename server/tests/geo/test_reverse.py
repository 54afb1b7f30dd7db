import pytest

from rollcall.geo.reverse import reverse_geocode


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        pytest.param(33.9870, -118.4751, ("US", "California", "Los Angeles"), id="on the sand"),
        pytest.param(41.3831, 2.1668, ("ES", "Catalonia", "Barcelona"), id="region, not province"),
        pytest.param(31.7386, -106.4870, ("MX", "Chihuahua", "Ciudad Juárez"), id="border, south"),
        pytest.param(31.7587, -106.4870, ("US", "Texas", "El Paso"), id="border, north"),
        pytest.param(51.5465, -0.1335, ("GB", "England", "London"), id="borough"),
        pytest.param(40.6400, -74.0305, ("US", "New York", "New York City"), id="Brooklyn"),
        pytest.param(48.8675, 2.3638, ("FR", "Île-de-France", "Paris"), id="region of France"),
        pytest.param(34.0222, -118.4790, ("US", "California", "Santa Monica"), id="enclave"),
        pytest.param(34.0385, -118.4538, ("US", "California", "Los Angeles"), id="by an enclave"),
        pytest.param(33.9585, -118.4155, ("US", "California", "Los Angeles"), id="far outskirts"),
        pytest.param(34.0145, -118.3880, ("US", "California", "Culver City"), id="small enclave"),
        pytest.param(41.4500, 2.2474, ("ES", "Catalonia", "Badalona"), id="adjoining city"),
        pytest.param(44.9521, 34.1024, ("UA", "Crimea", "Simferopol"), id="ISO country"),
        pytest.param(-20.8789, 55.4481, ("RE", "Réunion", "Saint-Denis"), id="territory"),
    ],
)
def test_point_gets_the_places_that_a_rider_would_name(lat, lng, expected):
    address = reverse_geocode(lat, lng)

    assert (address.country, address.state.name, address.city.name) == expected


@pytest.mark.parametrize(
    ("lat", "lng", "expected_city"),
    [(51.3157, 12.3198, "Leipzig"), (35.0868, -90.0568, "Memphis"), (9.535, -13.688, "Conakry")],
)
def test_district_with_a_larger_recorded_population_gives_its_city(lat, lng, expected_city):
    assert reverse_geocode(lat, lng).city.name == expected_city


def test_nearest_locality_is_never_a_postal_area():
    assert reverse_geocode(34.0447, -118.4487).locality.name == "Westwood"


def test_point_far_from_any_town_has_no_city():
    address = reverse_geocode(-25.0, 125.0)

    assert (address.state.name, address.city) == ("Western Australia", None)


def test_route_describes_the_point(client):
    response = client.get("/geo/reverse?lat=33.9870&lng=-118.4751")

    assert response.json == {
        "country": "US",
        "state": {"id": "US-CA", "name": "California"},
        "city": {"id": 5368361, "name": "Los Angeles"},
        "timeZone": "America/Los_Angeles",
    }


def test_route_refuses_the_open_sea(client):
    response = client.get("/geo/reverse?lat=0&lng=-30")

    assert (response.status_code, response.json["code"]) == (404, "no_land_here")
