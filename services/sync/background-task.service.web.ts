// A browser does not wake a closed page, so it has no task.
export {}
