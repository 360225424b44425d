"""The sample church. Every name and detail is invented, and the numbers are reserved for drama."""

from typing import NamedTuple

from alongside.models import Role

SAMPLE_CHURCH_NAME = "Riverside Community Church"
EMPTY_CHURCH_NAME = "Hillview Chapel"


class SeedLogin(NamedTuple):
    church_name: str
    role: Role
    display_name: str
    email: str


class SeedStep(NamedTuple):
    name: str
    action_needed: bool = False
    stale_after_days: int | None = None


class SeedStory(NamedTuple):
    pinned_note: str | None
    note: str
    call_summary: str
    prayer: str | None
    task_title: str | None


LOGINS = [
    SeedLogin(SAMPLE_CHURCH_NAME, "leader", "Ruth Okafor", "leader@example.com"),
    SeedLogin(SAMPLE_CHURCH_NAME, "staff", "Daniel Whitfield", "staff@example.com"),
    SeedLogin(SAMPLE_CHURCH_NAME, "volunteer", "Margaret Ellis", "volunteer@example.com"),
    SeedLogin(EMPTY_CHURCH_NAME, "leader", "Peter Lindqvist", "hillview@example.com"),
]

PIPELINES = {
    "Newcomers": [
        SeedStep("Just met", action_needed=True),
        SeedStep("First call", stale_after_days=7),
        SeedStep("Coffee", stale_after_days=21),
        SeedStep("In a home group"),
    ],
    "Baptism": [
        SeedStep("Interested", stale_after_days=14),
        SeedStep("Taking the course"),
        SeedStep("Date set"),
    ],
}

CATEGORIES = ["Visitor", "Young adult", "Family", "Senior"]
HOME_GROUPS = ["Mill Lane", "Northside", "Thursday lunch"]
DEPARTMENTS = ["Welcome team", "Children", "Music"]

NAMES = """Amara Nwosu, Ben Hartley, Éloïse Nguyễn, Tom Baxter, Niamh O’Dowd, Samuel Adeyemi,
Grace Kim, Hugo Ferreira, Priya Raman, Jonas Keller, Lydia Marsh, Marek Novák, Esther Boateng,
Callum Reid, Sofía Herrera, Arthur Pemberton, Mei Chen, Isaac Mensah, Hannah Lowe, Reza Farahani,
Olivia Grant, Kwame Asante, Beth Rowlands, Andrei Popescu, Joy Mwangi, Felix Brandt, Naomi Clarke,
Owen Pritchard, Miriam Haddad, Luke Sheridan, Zoé Lambert, George Ashworth, Chiara Russo,
Tariq Masih, Wendy Holt, Paulo Santos, Iris Thornton, Victor Eze, Dorothy Finch, Émile Girard"""

STORIES = [
    SeedStory(
        "Works nights, so call after 2 pm",
        "Moved here in the autumn for a job at the hospital. Knows nobody in town yet.",
        "Settling in well. Would like to meet people of the same age.",
        "Energy for the night shifts, and a few good friends.",
        "Invite to the newcomers’ lunch",
    ),
    SeedStory(
        None,
        "Came with a neighbour and stayed for coffee. Has not been to church since school.",
        "Enjoyed Sunday more than expected. Lots of questions about the talk.",
        None,
        None,
    ),
    SeedStory(
        "Mother is having hip surgery this month",
        "Looks after an elderly mother and finds evenings hard to get away.",
        "Tired but grateful. A daytime group would suit best.",
        "A smooth operation and recovery for Mum.",
        "Ask how the operation went",
    ),
    SeedStory(
        None,
        "Two children, aged 4 and 7. Asked about Sunday school and the holiday club.",
        "The children loved it and want to come back.",
        None,
        None,
    ),
    SeedStory(
        "Prefers a text before a call",
        "In the last year of an engineering degree. Plays bass and would like to help.",
        "Busy with exams for two more weeks, free after that.",
        "Peace about what comes after graduation.",
        "Introduce to the music team",
    ),
    SeedStory(
        None,
        "Recently bereaved. Sat at the back and was glad that someone said hello.",
        "A long, good conversation. Would welcome a visit.",
        "Comfort in the evenings, which are the hardest.",
        "Take a meal round",
    ),
    SeedStory(
        None,
        "Found us online. Reading Mark’s gospel and wants someone to talk it over with.",
        "Has reached chapter 8. We agreed to meet on a Saturday morning.",
        None,
        None,
    ),
]
