import re

import click

from tomoni.mail import Mail

SIGN_IN_CODE = re.compile(r"^[0-9]{6}$", re.MULTILINE)


class ConsoleMailSender:
    """Prints each sign-in code, and keeps each address's latest one, in place of sending mail."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}
        """In order of sending."""

    def send(self, mail: Mail) -> None:
        [code] = SIGN_IN_CODE.findall(mail.body)
        self.codes_by_email.pop(mail.recipient, None)
        self.codes_by_email[mail.recipient] = code
        click.echo(f"Sign-in code for {mail.recipient}: {code}")
