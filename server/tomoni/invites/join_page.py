"""The page behind an invite link, which opens the app.

Link previews fetch it too. It therefore reads nothing from the database, looks the same for any
well-formed code, and does not say what the app is for.
"""

from typing import Any

from apiflask import APIBlueprint
from flask import Response, render_template, request

from tomoni.invites.codes import normalize_invite_code

blueprint = APIBlueprint("join_page", __name__, template_folder="templates")

TEXTS = {
    "en": {
        "title": "You’re invited to Tomoni",
        "introduction": "Open the app to see who invited you. Nothing is shared until you confirm.",
        "open_app": "Open Tomoni",
        "code_label": "Invite code",
        "help": "If the app doesn’t open, install Tomoni, sign in and enter this code.",
        "validity": "An invite works once, within 72 hours.",
        "invalid_title": "This link is incomplete",
        "invalid_help": "Ask for the invite to be sent again, or enter its code in Tomoni.",
    },
    "ja": {
        "title": "Tomoni への招待が届いています",
        "introduction": "招待した人はアプリで確認できます。参加するまで何も共有されません。",
        "open_app": "Tomoni を開く",
        "code_label": "招待コード",
        "help": "アプリが開かない場合は、Tomoni をインストールし、このコードを入力してください。",
        "validity": "招待は72時間以内に1回だけ使えます。",
        "invalid_title": "リンクが正しくありません",
        "invalid_help": "招待をもう一度送ってもらうか、Tomoni で招待コードを入力してください。",
    },
}
HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}
HTML_CONTENT = {"text/html": {"schema": {"type": "string"}}}
RESPONSES: dict[int, Any] = {
    200: {"description": "The page", "content": HTML_CONTENT},
    404: {"description": "The page for a malformed code", "content": HTML_CONTENT},
}


@blueprint.get("/join/<code>")
@blueprint.doc(responses=RESPONSES)
def render_join_page(code: str) -> Response:
    """Return a page, in the browser's language, that opens the invite in the app."""
    language = _choose_language()
    invite_code = normalize_invite_code(code)
    html = render_template("join.html", language=language, text=TEXTS[language], code=invite_code)
    return Response(html, status=200 if invite_code else 404, headers=HEADERS)


def _choose_language() -> str:
    """Werkzeug's `best_match` would prefer a low-ranked `en` to a first-ranked `ja-JP`."""
    preferred_languages = (tag.lower().partition("-")[0] for tag, _ in request.accept_languages)
    return next((language for language in preferred_languages if language in TEXTS), "en")
