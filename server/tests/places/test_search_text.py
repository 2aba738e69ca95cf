from string import ascii_lowercase

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kyytitori.core.search_text import generate_typo_prefixes, split_words


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("HÄMEENKATU 1A", ["hameenkatu", "1", "a"]),
        ("Ha\u0308meenkatu", ["hameenkatu"]),
        ("O’Learys / O'Learys", ["olearys", "olearys"]),
        ("Gáregasnjárga Ođđa", ["garegasnjarga", "odda"]),
    ],
)
def test_text_is_split_into_folded_words(text, expected):
    assert split_words(text) == expected


@settings(derandomize=True)
@given(
    st.text(ascii_lowercase, min_size=4, max_size=14), st.sampled_from(ascii_lowercase), st.data()
)
def test_typo_prefixes_recover_a_name_from_any_single_edit(name, letter, data):
    index = data.draw(st.integers(0, len(name) - 1))
    head, character, tail = name[:index], name[index], name[index + 1 :]
    edits = [tail, letter + tail, letter + character + tail, tail[:1] + character + tail[1:]]

    typo = head + data.draw(st.sampled_from(edits))

    assert name.startswith(tuple(generate_typo_prefixes(typo)))
