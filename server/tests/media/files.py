"""Minimal files of each type, and the calls that upload and download them."""

import struct

JPEG = b"\xff\xd8\xff\xe0\x00\x10JFIF\x00" + bytes(1000)
PNG = b"\x89PNG\r\n\x1a\n" + bytes(1000)
WAV = b"RIFF\x00\x04\x00\x00WAVEfmt " + bytes(1000)


def build_mp4(major_brand, track_type=b"soun"):
    """Return an MP4 file whose track is declared after its samples, as in a phone's recording."""

    def build_box(name, content):
        return struct.pack(">I", len(content) + 8) + name + content

    handler = build_box(b"hdlr", bytes(8) + track_type + bytes(13))
    return (
        build_box(b"ftyp", major_brand + bytes(4) + b"isommp42")
        + build_box(b"mdat", bytes(20_000))
        + build_box(b"moov", build_box(b"trak", build_box(b"mdia", handler)))
    )


def post_file(member, person_id, content=JPEG, kind="photo", **fields):
    data = {"kind": kind, "personId": person_id, **fields}
    return member.request("POST", "/media", data=data, files={"file": content})


def upload_file(member, person_id, content=JPEG, kind="photo", **fields):
    """Upload a file, assert that it is accepted, and return its key."""
    response = post_file(member, person_id, content, kind, **fields)
    assert response.status_code == 200, response.text
    return response.json()["mediaKey"]


def download_file(member, key, headers=None):
    return member.request("GET", f"/media/{key}", headers)


def create_voice_note(member, person_id, **fields):
    return member.create_row("voiceNotes", personId=person_id, durationSec=20, **fields)


def get_media_directory(member):
    return member.client.app.state.settings.media_directory


def list_stored_files(member):
    return list((get_media_directory(member) / member.church_id).glob("*"))


def list_incoming_files(member):
    return list((get_media_directory(member) / "incoming").glob("*"))
