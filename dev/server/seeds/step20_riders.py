"""Eighty riders with histories: three logins, and others who fill the leaderboards."""

from collections import defaultdict
from datetime import timedelta
from random import Random

from sqlalchemy import select

from dev.server.records import get_or_create_rider
from dev.server.sample_parks import get_home_park
from dev.server.seeds.histories import add_history, pick_park, pick_riding_days
from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.core.distance import compute_distance_meters
from rollcall.models.accounts import Discipline, User
from rollcall.models.parks import Park, ParkStatus
from rollcall.progress.service import recompute_progress

# From the most sessions to the fewest. Every third rider lives near the home park.
HANDLES = """
    maya_rolls kenji_airs nollie_nat bowl_troll sofia_sk8 tiago_bmx coping_kid lena_lines
    the_longest_handle20 dre_drops priya_pumps vert_vera ollie_oskar fakie_finn zoe_grinds
    marco_manual rail_rosa hugo_hips tess_tailwhip jonas_jams amara_airs curb_carl yuki_yo
    noor_noseslide felix_flips ines_inline bruno_banks slappy_sam kai_carves elif_ledges
    omar_on_wheels greta_gaps theo_tre luca_lipslide nia_nosegrab pablo_pools freya_fs axel_stall
    mina_minis rafa_ramps ida_indy wheelie_will chloe_crooks dario_deck suki_spins emil_endo
    tara_tuck benji_boneless lotte_laps ravi_revert cleo_cruises milo_melon anouk_axles joel_japan
    sana_smith otto_overcrook bea_blunt nico_nocomply wren_wallride ivo_invert pia_pivot gus_grabs
    lila_layback arlo_acid dina_disaster remy_rides hana_heelflip cass_caballero eli_eggplant
    juno_judo max_mctwist una_underflip sol_stalefish ty_tictac vic_varial bo_bigspin zed
""".split()
DISCIPLINE_WEIGHTS = [6, 2, 1, 1]
DAY_SPAN = 400
NEARBY_METERS = 60_000
TRIP_DAYS = 4


def seed() -> None:
    random = Random(20)
    approved_parks = select(Park).where(Park.status == ParkStatus.APPROVED).order_by(Park.name)
    parks = list(db.scalars(approved_parks))
    local_parks = list_nearby_parks(get_home_park(), parks)

    riders = [
        add_free_rider(random, local_parks),
        add_pro_rider(random, local_parks, parks),
        add_moderator(random, local_parks),
    ]
    for index, handle in enumerate(HANDLES):
        home_park = random.choice(local_parks[:6] if index % 3 == 0 else parks)
        session_count = round(150 * 0.972**index)
        riders.append(add_ranked_rider(random, handle, session_count, home_park, parks))
    for rider in riders:
        recompute_progress(rider.id)


def list_nearby_parks(center: Park, parks: list[Park]) -> list[Park]:
    def get_distance(park: Park) -> float:
        return compute_distance_meters(center.lat, center.lng, park.lat, park.lng)

    return sorted((park for park in parks if get_distance(park) < NEARBY_METERS), key=get_distance)


def add_rider(handle: str, home_park: Park, **columns: object) -> User:
    return get_or_create_rider(
        handle,
        home_country=home_park.country,
        home_city_id=home_park.city_id,
        time_zone=home_park.time_zone,
        created_at=get_now() - timedelta(days=DAY_SPAN + 1),
        **columns,  # type: ignore[arg-type]
    )


def add_free_rider(random: Random, local_parks: list[Park]) -> User:
    """A five-day streak up to yesterday, and sessions on both sides of the 30-day window."""
    user = add_rider("free", local_parks[0])
    days = [1, 2, 3, 4, 5, 8, 10, 13, 14, 19, 22, 27, 34, 35, 41, 45, 52, 58, 59, 66, 73, 80, 94]
    add_history(random, user, [(day, pick_park(random, local_parks[:7], [])) for day in days])
    return user


def add_pro_rider(random: Random, local_parks: list[Park], parks: list[Park]) -> User:
    """A twelve-day streak up to yesterday, and a few days' trip to each of several regions."""
    user = add_rider("pro", local_parks[0], is_pro=True)
    earlier_days = [day for day in pick_riding_days(random, 110, DAY_SPAN) if day > 16]
    visits = {day: pick_park(random, local_parks, []) for day in [*range(1, 13), *earlier_days]}

    parks_by_region = defaultdict(list)
    for park in parks:
        if park not in local_parks:
            parks_by_region[park.state_id if park.country == "US" else park.country].append(park)
    regions = sorted(parks_by_region.values(), key=len, reverse=True)[:9]
    for index, region_parks in enumerate(regions):
        visits.update(enumerate(region_parks[:TRIP_DAYS], start=24 + 35 * index))
    add_history(random, user, visits.items())
    return user


def add_moderator(random: Random, local_parks: list[Park]) -> User:
    """Signs in as `moderator`, which is reserved as a handle."""
    user = add_rider(
        "mod", local_parks[0], subject="moderator", is_moderator=True, discipline=Discipline.BMX
    )
    days = pick_riding_days(random, 30, 200)
    add_history(random, user, [(day, pick_park(random, local_parks, [])) for day in days])
    return user


def add_ranked_rider(
    random: Random, handle: str, session_count: int, home_park: Park, parks: list[Park]
) -> User:
    discipline = random.choices(list(Discipline), DISCIPLINE_WEIGHTS)[0]
    user = add_rider(handle, home_park, discipline=discipline, is_pro=random.random() < 0.25)
    home_parks = list_nearby_parks(home_park, parks)
    trip_parks = random.sample(parks, min(len(parks), session_count // 3))
    day_span = min(DAY_SPAN, session_count * random.randint(2, 4))
    days = pick_riding_days(random, session_count, day_span)
    add_history(random, user, [(day, pick_park(random, home_parks, trip_parks)) for day in days])
    return user
