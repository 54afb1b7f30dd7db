"""Stand-ins for photographs: a daylight view of a bowl or a ramp, drawn with Pillow."""

import math
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 1200, 800
HORIZON = 420
SKIES = [
    ("#2F7FD6", "#CFE8FF"),
    ("#F08A4B", "#FFE3A8"),
    ("#5865B8", "#F7C1B0"),
    ("#3AA6C4", "#EAF7F0"),
]
PAINTS = ["#E4572E", "#17A398", "#F3A712", "#7B4FD0"]
SILHOUETTE = "#1F2A2E"


def draw_photo(random: Random) -> bytes:
    """Return a JPEG."""
    sky = Image.linear_gradient("L").resize((WIDTH, HORIZON))
    image = Image.new("RGB", (WIDTH, HEIGHT), "#C9C4BA")
    image.paste(ImageOps.colorize(sky, *random.choice(SKIES)))
    canvas = ImageDraw.Draw(image)
    canvas.circle((random.randint(150, 1050), random.randint(150, 280)), 56, "#FFF8DC")
    for x in random.sample(range(60, WIDTH, 110), 4):
        draw_palm(canvas, x, random.randint(120, 260))
    random.choice([draw_bowl, draw_ramp])(canvas, random.randint(450, 750), random.choice(PAINTS))

    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()


def draw_palm(canvas: ImageDraw.ImageDraw, x: int, top: int) -> None:
    canvas.line([(x + 10, HORIZON), (x, top)], SILHOUETTE, 7)
    for degrees in range(150, 400, 35):
        dx, dy = 52 * math.cos(math.radians(degrees)), 40 * math.sin(math.radians(degrees))
        leaf = [(x, top), (x + dx * 0.6, top + dy * 0.9 - 6), (x + dx, top + dy + 10)]
        canvas.line(leaf, SILHOUETTE, 8, joint="curve")


def draw_bowl(canvas: ImageDraw.ImageDraw, x: int, paint: str) -> None:
    canvas.ellipse((x - 520, 470, x + 520, 780), "#EDE9E0")
    canvas.ellipse((x - 505, 478, x + 505, 770), paint)
    for step in range(24):
        gray = 120 + step * 3
        box = (x - 495 + step * 8, 498 + step * 5, x + 495 - step * 8, 770)
        canvas.ellipse(box, (gray, gray, gray - 4))


def draw_ramp(canvas: ImageDraw.ImageDraw, x: int, paint: str) -> None:
    canvas.ellipse((x - 560, 660, x + 560, 730), "#A9A49B")
    for side in (-1, 1):
        angles = [math.radians(degrees) for degrees in range(0, 91, 5)]
        curve = [(x + side * (120 + 280 * math.sin(a)), 380 + 280 * math.cos(a)) for a in angles]
        deck_x = x + side * 500
        outline = [(x, 660), *curve, (deck_x, 380)]
        canvas.polygon([*outline, (deck_x, 695), (x, 695)], paint)
        canvas.line(outline, "#F4EBD9", 12, joint="curve")
        canvas.line([(deck_x, 380), (deck_x, 300), (x + side * 430, 300)], SILHOUETTE, 7)
