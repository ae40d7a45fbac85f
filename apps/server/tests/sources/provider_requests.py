"""Reads the source out of the last request that reached OpenAI."""

from base64 import b64decode
from io import BytesIO

from PIL import Image


def get_sent_text(mock_openai):
    return "\n".join(list_part_values(mock_openai, "text"))


def list_sent_files(mock_openai):
    return [decode_data_url(url) for url in list_part_values(mock_openai, "file_data")]


def list_sent_images(mock_openai):
    return [decode_data_url(url) for url in list_part_values(mock_openai, "image_url")]


def list_sent_image_sizes(mock_openai):
    return [Image.open(BytesIO(data)).size for data in list_sent_images(mock_openai)]


def list_part_values(mock_openai, key):
    return [part[key] for part in mock_openai.last_message_parts if key in part]


def decode_data_url(url):
    return b64decode(url.partition(",")[2])
