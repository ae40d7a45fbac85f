"""`python -m panelwise_dev.worker` runs the server's worker and its scheduler."""

from tempfile import TemporaryDirectory

from panelwise.maintenance import create_worker
from panelwise_dev.settings import DevSettings


def main() -> None:
    with TemporaryDirectory() as schedule_directory:
        create_worker(DevSettings()).worker_main(
            ["--quiet", "worker", "--beat", f"--schedule={schedule_directory}/schedule"]
        )


if __name__ == "__main__":
    main()
