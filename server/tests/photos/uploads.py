from io import BytesIO

from PIL import Image


def encode_image(size=(400, 200), image_format="JPEG", color="orange", **options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client, content=None, **fields):
    file = (BytesIO(encode_image() if content is None else content), "a.jpg")
    return client.post("/photos", data={"file": file, **{k: str(v) for k, v in fields.items()}})
