"""Requests go to the test's own app and sockets to gunicorn, so every event crosses processes."""

import pytest
from sqlalchemy import delete, func, select

from dev.socket_client import SocketClient
from tests.support.database import simulate_outage
from tomoni.auth.models import Session


def drain_events(phone, socket_client):
    """Return every event so far. Events are ordered, so the sign-out's disconnection is last."""
    phone.request("POST", "/auth/sign-out")
    return list(iter(socket_client.receive, SocketClient.DISCONNECTED))


@pytest.mark.parametrize(
    "act",
    [
        pytest.param(lambda phone: phone.put_record("cycle"), id="write"),
        pytest.param(lambda phone: phone.delete_record("cycle"), id="deletion"),
        pytest.param(lambda phone: phone.save_one_of_each_type(), id="batch"),
        pytest.param(
            lambda phone: phone.request("PATCH", "/account", json={"displayName": "A"}), id="rename"
        ),
        pytest.param(lambda phone: phone.request("POST", "/couple/hand-over"), id="hand-over"),
        pytest.param(lambda phone: phone.request("POST", "/couple/unlink"), id="unlink"),
        pytest.param(lambda phone: phone.request("DELETE", "/account"), id="account deletion"),
    ],
)
def test_partner_receives_one_event(patient, partner, connect, act):
    socket_client = connect(partner)

    act(patient)

    assert drain_events(partner, socket_client) == [SocketClient.CHANGED]


def test_inviter_receives_the_join(patient, outsider, connect):
    code = patient.create_invite()
    socket_client = connect(patient)

    outsider.join(code)

    assert socket_client.receive() == SocketClient.CHANGED


def test_users_other_phone_receives_a_cancelled_invite(patient, sign_in, connect):
    socket_client = connect(sign_in("Aoi"))

    patient.request("DELETE", "/invites")

    assert socket_client.receive() == SocketClient.CHANGED


def test_socket_opened_before_joining_receives_the_new_couple(patient, outsider, connect):
    socket_client = connect(outsider)
    outsider.join(patient.create_invite())
    socket_client.receive()

    patient.put_record("cycle")

    assert socket_client.receive() == SocketClient.CHANGED


def test_refused_write_sends_no_event(patient, connect):
    socket_client = connect(patient)

    patient.put_record("visit")

    assert drain_events(patient, socket_client) == []


def test_outsider_receives_no_event(patient, outsider, connect):
    socket_client = connect(outsider)

    patient.put_record("cycle")

    assert drain_events(outsider, socket_client) == []


def test_departed_member_receives_no_event_after_the_unlink(patient, partner, connect):
    socket_client = connect(partner)
    patient.request("POST", "/couple/unlink")
    socket_client.receive()

    patient.put_record("cycle")

    assert drain_events(partner, socket_client) == []


def test_account_deletion_disconnects_its_socket(partner, connect):
    socket_client = connect(partner)

    partner.request("DELETE", "/account")

    assert socket_client.receive() == SocketClient.DISCONNECTED


def test_sign_out_others_disconnects_their_sockets(patient, sign_in, connect):
    socket_client = connect(sign_in("Aoi"))

    patient.request("POST", "/auth/sign-out-others")

    assert socket_client.receive() == SocketClient.DISCONNECTED


@pytest.mark.parametrize(
    "auth", [{}, {"token": "a.b.c"}, {"token": 1}, {"token": "\ud83d"}], ids=ascii
)
def test_socket_without_a_valid_token_is_refused(open_socket, auth):
    assert open_socket(auth).handshake_packet == SocketClient.UNAUTHORIZED


def test_socket_with_a_revoked_token_is_refused(patient, open_socket):
    patient.request("POST", "/auth/sign-out")

    assert open_socket({"token": patient.token}).handshake_packet == SocketClient.UNAUTHORIZED


def test_listener_recovers_from_an_outage(patient, config, connect):
    socket_client = connect(patient)
    with simulate_outage(config.database_url):
        pass
    assert socket_client.receive() == SocketClient.CHANGED

    patient.put_record("cycle")

    assert socket_client.receive() == SocketClient.CHANGED


def test_session_revoked_during_an_outage_is_disconnected(patient, config, services, connect):
    socket_client = connect(patient)

    with services.engine.connect() as connection:
        backend_pid = connection.scalar(select(func.pg_backend_pid()))
        with simulate_outage(config.database_url, spared_pid=backend_pid):
            connection.execute(delete(Session))
            connection.commit()

    assert socket_client.receive() == SocketClient.DISCONNECTED
