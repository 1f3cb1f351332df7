from datetime import UTC, datetime, timedelta

from dev.mail import SIGN_IN_CODE

START_TIME = datetime(2025, 3, 15, 12, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.reset()

    def reset(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeMailSender:
    def __init__(self):
        self.reset()

    def reset(self):
        self.mails = []
        self.error = None

    def send(self, mail):
        if self.error:
            raise self.error
        self.mails.append(mail)

    def get_latest_code(self):
        return SIGN_IN_CODE.search(self.mails[-1].body)[0]
