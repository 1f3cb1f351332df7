"""The sign-in mail. It does not say what the app is for, since others may see the inbox."""

from datetime import timedelta

from tomoni.auth.schemas import CodeRequest
from tomoni.mail import Mail
from tomoni.schemas import Language

SUBJECTS: dict[Language, str] = {
    "en": "Your Tomoni sign-in code",
    "ja": "Tomoni サインインコードのお知らせ",
}
BODIES: dict[Language, str] = {
    "en": (
        "Your sign-in code is:\n\n{code}\n\n"
        "Enter it in Tomoni within {minutes} minutes. It works once. Please don't share it.\n\n"
        "If you didn't ask for a code, you can ignore this email.\n"
    ),
    "ja": (
        "サインインコードをお送りします。\n\n{code}\n\n"
        "{minutes}分以内に Tomoni で入力してください。コードは1回のみ有効です。"
        "ほかの人には教えないでください。\n\n"
        "お心当たりがない場合は、このメールを破棄してください。\n"
    ),
}


def build_sign_in_mail(request: CodeRequest, code: str, lifetime: timedelta) -> Mail:
    body = BODIES[request.language].format(code=code, minutes=lifetime // timedelta(minutes=1))
    return Mail(request.email, SUBJECTS[request.language], body)
