from creel.jobs import Job

JOBS: list[Job] = []
