"""A browser's view of the console: cookies, forms and the text of a page."""

from html.parser import HTMLParser

from dev.logins import TEST_PASSWORD
from tests.auth.anonymous_client import AnonymousClient


class Page(HTMLParser):
    """The text of a response's `main` element, and the values that its forms would submit."""

    def __init__(self, response):
        super().__init__()
        self.response = response
        self.fields = {}
        self._words = []
        self._select_name = None
        self.feed(response.text)
        self.text = " ".join(self._words)

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        is_unchecked = attributes.get("type") == "checkbox" and "checked" not in attributes
        if tag == "main":
            self._words.clear()
        elif tag == "input" and not is_unchecked:
            self.fields[attributes["name"]] = attributes.get("value", "")
        elif tag == "select":
            self._select_name = attributes["name"]
        elif tag == "option" and "selected" in attributes:
            self.fields[self._select_name] = attributes["value"]

    def handle_data(self, data):
        self._words.extend(data.split())


class ConsoleClient(AnonymousClient):
    def open_page(self, path, **params):
        return Page(self.get(f"/console{path}", params=params))

    def submit_form(self, page, path, files=None, **fields):
        return Page(self.post(f"/console{path}", data=page.fields | fields, files=files))

    def submit_sign_in(self, email, password=TEST_PASSWORD, **fields):
        page = self.open_page("/sign-in")
        return self.submit_form(page, "/sign-in", email=email, password=password, **fields)

    def is_signed_in(self):
        return self.get("/console/people").url.path == "/console/people"
