import pytest


def test_page_links_to_the_app(client):
    assert 'href="tomoni://join/ABCDOI23"' in client.get("/join/abcd-0123").text


@pytest.mark.parametrize(
    ("accept_language", "expected_text"),
    [("ja-JP,en;q=0.5", "招待コード"), ("en-GB,ja;q=0.5", "Invite code"), ("fr", "Invite code")],
)
def test_page_is_in_the_browsers_language(client, accept_language, expected_text):
    response = client.get("/join/ABCDEFGH", headers={"Accept-Language": accept_language})

    assert expected_text in response.text


def test_page_does_not_reveal_whether_the_invite_exists(client, patient):
    code = patient.create_invite()
    open_invite_page = client.get(f"/join/{code}")

    patient.request("DELETE", "/invites")

    assert client.get(f"/join/{code}").data == open_invite_page.data


def test_malformed_code_is_explained(client):
    response = client.get("/join/<script>")

    assert response.status_code == 404
    assert "This link is incomplete" in response.text


def test_malformed_code_is_not_echoed(client):
    assert "script" not in client.get("/join/<script>").text
