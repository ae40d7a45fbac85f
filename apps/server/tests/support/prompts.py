import re


def find_delimited_texts(prompt_text, tag_name):
    pattern = rf"<({tag_name}-\w+)[^>]*>\n(.*?)\n</\1>"
    return [match[2] for match in re.finditer(pattern, prompt_text, re.DOTALL)]
