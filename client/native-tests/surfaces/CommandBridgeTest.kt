package expo.modules.ridesurfaces

import java.io.File
import java.util.concurrent.Executors
import java.util.concurrent.TimeUnit
import java.util.concurrent.atomic.AtomicIntegerArray
import java.util.stream.IntStream

private fun transcriptOf(script: List<String>): List<String> {
    val lines = mutableListOf<String>()
    var nowMs = 0L
    val timers = mutableListOf<Pair<Long, () -> Unit>>()

    fun note(text: Any) {
        lines.add("> $text")
    }
    val bridge = CommandBridge({ note("gate") }, { nowMs }, { delayMs, run -> timers.add(nowMs + delayMs to run) })

    for (line in script.filterNot { it.startsWith(">") }) {
        lines.add(line)
        val words = line.split(" ")
        when (words[0]) {
            "listen" -> {
                bridge.listener = { (id, action, ride) ->
                    note("event $id ${action.key} ${ride.key} ${if (ride.muted) "muted" else "live"}")
                }
            }

            "ride" -> {
                bridge.ride = CommandBridge.Ride(words[1], words[2] == "muted")
            }

            "noRide" -> {
                bridge.ride = null
            }

            "send" -> {
                bridge.send(RideAction.entries.first { it.key == words[1] }, words.getOrNull(2)) {
                    note("reply ${words[1]} $it")
                }
            }

            "waiting" -> {
                note(bridge.isWaiting(words[1].toInt()))
            }

            "complete" -> {
                bridge.complete(words[1].toInt(), words[2])
            }

            "suspend" -> {
                nowMs += words[1].toLong()
            }

            "advance" -> {
                nowMs += words[1].toLong()
                val due = timers.filter { it.first <= nowMs }
                timers.removeAll(due)
                due.forEach { it.second() }
            }

            else -> {
                error("Unknown step: $line")
            }
        }
    }
    return lines
}

private fun repliesOnceWhenAnswersRaceTimeOuts() {
    val replies = AtomicIntegerArray(2000)
    val threads = Executors.newFixedThreadPool(4)
    val bridge = CommandBridge({}, { 0 }, { _, run -> threads.execute(run) })
    bridge.ride = CommandBridge.Ride("A", false)
    bridge.listener = { command -> threads.execute { bridge.complete(command.id, "yes") } }
    IntStream.range(0, replies.length()).parallel().forEach { index ->
        bridge.send(if (index % 2 == 0) RideAction.MUTE else RideAction.UNMUTE, null) { replies.incrementAndGet(index) }
    }
    threads.shutdown()
    check(threads.awaitTermination(1, TimeUnit.MINUTES))
    check((0 until replies.length()).all { replies[it] == 1 }) { "A command had no reply, or two" }
}

/** Prints each scenario as it really ran, for bridge.test.ts to compare. */
fun main(args: Array<String>) {
    repliesOnceWhenAnswersRaceTimeOuts()
    val scenarios = File(args[0]).readText().split("\n\n").map { it.lines() }
    print(scenarios.joinToString("\n\n") { (it.take(1) + transcriptOf(it.drop(1))).joinToString("\n") })
}
