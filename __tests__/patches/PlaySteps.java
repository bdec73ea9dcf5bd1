package org.wonday.pdf;

import java.io.IOException;
import java.util.ArrayList;
import java.util.List;
import java.util.concurrent.ScheduledThreadPoolExecutor;
import java.util.concurrent.Semaphore;

/**
 * Plays the steps in its arguments on SharedDocuments with a real worker, and
 * prints what the library was asked to do. shared-documents.test.ts judges it.
 */
final class PlaySteps implements SharedDocuments.Library<String> {
    private static final long AN_HOUR = 3_600_000;

    private final ScheduledThreadPoolExecutor worker = new ScheduledThreadPoolExecutor(1);
    private final SharedDocuments<String> documents = new SharedDocuments<>(this, worker, AN_HOUR);
    private final List<SharedDocuments<String>.Hold> holds = new ArrayList<>();
    private final Thread caller = Thread.currentThread();
    private final Semaphore gate = new Semaphore(0);

    public static void main(String[] steps) throws Exception {
        PlaySteps test = new PlaySteps();
        try {
            for (String step : steps) test.play(step.split(" "));
            test.settle();
        } finally {
            test.worker.shutdownNow();
        }
    }

    private void play(String[] step) throws Exception {
        switch (step[0]) {
            case "hold" -> holds.add(documents.hold(step[1], step.length > 2 ? step[2] : null));
            case "release" -> holdOf(step).release();
            case "draw" -> holdOf(step).draw(document -> log("draw " + step[1] + " " + document), this::log);
            case "throw" -> holdOf(step).draw(document -> { throw new OutOfMemoryError(); }, this::log);
            case "block" -> worker.execute(gate::acquireUninterruptibly);
            case "unblock" -> gate.release();
            case "settle" -> settle();
            case "grace" -> endGrace();
            default -> throw new IllegalArgumentException(step[0]);
        }
    }

    private SharedDocuments<String>.Hold holdOf(String[] step) {
        return holds.get(Integer.parseInt(step[1]));
    }

    private void settle() throws Exception {
        worker.submit(() -> {}).get();
    }

    /** Runs the delayed tasks now. A cancelled one does nothing, as at its own time. */
    private void endGrace() throws Exception {
        settle();
        worker.submit(() -> {
            log("grace ends");
            for (Runnable task : new ArrayList<>(worker.getQueue())) {
                worker.remove(task);
                task.run();
            }
        }).get();
    }

    private void log(String line) {
        System.out.println(Thread.currentThread() == caller ? "on the caller's thread: " + line : line);
    }

    @Override
    public String open(String path, String password) throws IOException {
        log("open " + path);
        if ("wrong".equals(password)) throw new IOException("Incorrect password");
        return path;
    }

    @Override
    public int pageCount(String document) {
        return 10;
    }

    @Override
    public void close(String document) {
        log("close " + document);
    }
}
