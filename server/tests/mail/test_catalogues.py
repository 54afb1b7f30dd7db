import re
from typing import get_args

import pytest

from rollcall.mail.catalogues import MessageName, load_catalogue
from rollcall.models.accounts import Language


def list_placeholders(language):
    catalogue = load_catalogue(language)
    return [
        (name, re.findall(r"{.*?}", text))
        for name in get_args(MessageName)
        for text in (catalogue[name]["subject"], *catalogue[name]["paragraphs"])
    ]


@pytest.mark.parametrize("language", sorted(set(Language) - {Language.ENGLISH}))
def test_catalogue_has_the_texts_and_placeholders_of_english(language):
    assert list_placeholders(language) == list_placeholders(Language.ENGLISH)
