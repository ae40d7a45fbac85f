"""The worker's entry: `celery --app panelwise.worker worker --beat`."""

from panelwise.maintenance import create_worker
from panelwise.settings import DatabaseSettings

app = create_worker(DatabaseSettings())
