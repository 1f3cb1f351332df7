"""The real sender in this process, and the phone's socket in the server's."""

import json
import re
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.production import TIMEOUT_SECONDS, build_environment, wait_until
from dev.settings import SERVER_DIRECTORY
from tests.support.pushes import build_plan, build_schedule, register_push_token, set_pro_until
from tests.support.records import build_upsert
from tomoni.push import PushError
from tomoni.reminders.models import SessionSocket
from tomoni.reminders.socket_relay import SocketPushSender

TOKEN = "partner-installation"
PUSH_PACKET = re.compile(r'42(?P<ack_id>[0-9]+)\["push",(?P<push>.+)\]')


@pytest.fixture
def send_push(services, partner):
    register_push_token(partner, TOKEN)
    senders = []

    def send_with_timeout(timeout_seconds=TIMEOUT_SECONDS):
        senders.append(SocketPushSender(services.engine, timeout_seconds))
        senders[-1].send(TOKEN, "お薬の時間です", "Body", dose_id="dose-1")

    yield send_with_timeout
    for sender in senders:
        sender.listener.stop()


def acknowledge_push(socket_client):
    """Return the next push, skipping other events."""
    while not (match := PUSH_PACKET.fullmatch(socket_client.receive())):
        pass
    socket_client.send(f"43{match['ack_id']}[]")
    return json.loads(match["push"])


def count_sockets(services):
    with services.engine.connect() as connection:
        return len(connection.execute(select(SessionSocket)).all())


def test_send_returns_once_the_phone_acknowledges(connect, partner, send_push):
    socket_client = connect(partner)

    with ThreadPoolExecutor(1) as executor:
        sending = executor.submit(send_push)
        push = acknowledge_push(socket_client)
        sending.result()

    assert push == {"title": "お薬の時間です", "body": "Body", "doseId": "dose-1"}


def test_send_fails_without_an_acknowledgement(connect, partner, send_push):
    connect(partner)

    with pytest.raises(PushError, match=r"within 0\.2 s"):
        send_push(timeout_seconds=0.2)


def test_send_fails_when_only_another_phone_is_connected(connect, sign_in, send_push):
    connect(sign_in("Ren"))

    with pytest.raises(PushError, match="no connected socket"):
        send_push()


def test_send_fails_after_the_phone_disconnects(services, connect, partner, send_push):
    socket_count = count_sockets(services)
    connect(partner).close()
    wait_until(lambda: count_sockets(services) == socket_count)

    with pytest.raises(PushError, match="no connected socket"):
        send_push()


def test_worker_command_delivers_a_due_dose(config, services, clock, connect, patient, partner):
    set_pro_until(services, patient, clock.now + timedelta(days=1))
    register_push_token(partner, TOKEN)
    patient.save(
        build_upsert("cycle"), build_plan(timeZone="UTC"), build_schedule(time=f"{clock.now:%H:%M}")
    )
    socket_client = connect(partner)
    command = [sys.executable, "-m", "flask", "--app", "tomoni.wsgi", "reminders", "run"]

    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=build_environment(config)) as worker:
        try:
            push = acknowledge_push(socket_client)
        finally:
            worker.terminate()

    assert push["doseId"] == f"medicationPlan-1:{clock.now:%Y-%m-%d}:evening"
    assert worker.returncode == 0
