"""Development entry points of the server, and the fake provider that they pass to it."""
