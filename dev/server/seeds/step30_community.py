"""Reviews by the riders who visited each park, current conditions, and photos."""

from datetime import timedelta
from random import Random

from sqlalchemy import func, select

from dev.server.records import get_or_create_rider
from dev.server.sample_parks import HOME_PARK_NAME, get_park
from dev.server.seeds.contributions import add_condition, add_photos, add_review
from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.models.accounts import User
from rollcall.models.sessions import RideSession
from rollcall.reviews.ratings import refresh_park_ratings

TEXTS_BY_STARS = {
    5: [
        "Fast, smooth and it all connects. You can go a whole run without pushing.",
        "Worth the trip. Get there before ten and you have the place to yourself.",
        "Friendly locals who cheer for everyone. Landed my first drop-in here!",
        "My favourite park. There is something for every level, and the lines never get old. "
        "Bring water, because the fountain is a long walk away.",
    ],
    4: [
        "Great flow, though it gets crowded after school.",
        "Brought my eight-year-old on a weekend morning. Plenty of room to learn.",
        "Really well built. A bit slick when it's dusty, so bring a broom.",
    ],
    3: ["Fun for an hour. The layout makes people cross each other's lines.", "Decent, no shade."],
    2: ["Rough patches in the run-ups. Ride soft wheels."],
}
STAR_WEIGHTS = [12, 7, 2, 1]
REVIEWER_SHARE = 0.6
LOGIN_HANDLES = ["free", "pro", "mod"]

# Park, author, age in minutes, crowd, vibe, surface and note.
CONDITIONS = [
    (HOME_PARK_NAME, "maya_rolls", 25, "busy chill dry", "Bowl is swept, some sand by the stairs."),
    (HOME_PARK_NAME, "bowl_troll", 130, "quiet chill dry", None),
    (HOME_PARK_NAME, "dre_drops", 310, "empty chill damp", "Still drying out after the fog."),
    ("The Cove", "coping_kid", 50, "packed mixed dry", "Lessons in the shallow end until five."),
    ("Culver City Skatepark", "sofia_sk8", 95, "empty chill wet", None),
]
PHOTO_COUNTS = {"The Cove": 11, "Culver City Skatepark": 2, "Pedlow Field Skatepark": 3}


def seed() -> None:
    random = Random(30)
    add_visitor_reviews(random)
    for park_name, handle, age_minutes, values, note in CONDITIONS:
        add_condition(get_park(park_name), handle, age_minutes, values, note)
    for park_name, count in PHOTO_COUNTS.items():
        add_photos(random, get_park(park_name), ["maya_rolls", "pro", "bowl_troll"], count)


def add_visitor_reviews(random: Random) -> None:
    visits = db.execute(
        select(RideSession.park_id, RideSession.user_id, func.max(RideSession.started_at))
        .join(User, User.id == RideSession.user_id)
        .where(User.handle.not_in(LOGIN_HANDLES))
        .group_by(RideSession.park_id, RideSession.user_id)
        .order_by(RideSession.park_id, RideSession.user_id)
    ).all()
    for park_id, user_id, visited_at in visits:
        if random.random() < REVIEWER_SHARE:
            stars = random.choices(list(TEXTS_BY_STARS), STAR_WEIGHTS)[0]
            add_review(park_id, user_id, stars, random.choice(TEXTS_BY_STARS[stars]), visited_at)

    cove_id, free_id = get_park("The Cove").id, get_or_create_rider("free").id
    text = "The deep end is the real thing. Pads are checked at the gate."
    add_review(cove_id, free_id, 4, text, get_now() - timedelta(days=12))
    refresh_park_ratings([cove_id, *(visit.park_id for visit in visits)])
