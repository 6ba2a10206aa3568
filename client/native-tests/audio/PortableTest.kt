package expo.modules.rideaudio

import java.net.InetAddress
import java.net.ServerSocket
import kotlin.math.abs

private fun test(
    name: String,
    body: () -> Unit,
) {
    body()
    println(name)
}

fun main() {
    test("sockets have TCP_NODELAY") {
        val loopback = InetAddress.getLoopbackAddress()
        ServerSocket(0, 8, loopback).use { server ->
            listOf(
                NoDelaySocketFactory.createSocket(),
                NoDelaySocketFactory.createSocket(loopback, server.localPort),
                NoDelaySocketFactory.createSocket(loopback.hostAddress, server.localPort),
                NoDelaySocketFactory.createSocket(loopback, server.localPort, loopback, 0),
                NoDelaySocketFactory.createSocket(loopback.hostAddress, server.localPort, loopback, 0),
            ).forEach { socket -> socket.use { check(it.tcpNoDelay) } }
        }
    }

    test("blocks that come in bursts are dated evenly") {
        val schedule = BlockSchedule(bufferMs = 80.0)
        val errorsMs =
            (0 until 6000).map { block ->
                val nowMs = 5000.0 + (block / 4 * 4 + 3) * 10
                abs(nowMs - schedule.lagMs(nowMs) - (5000.0 + block * 10))
            }
        check(errorsMs.drop(4).max() < 0.1)
    }

    test("a device whose clock is slow does not fall behind") {
        val schedule = BlockSchedule(bufferMs = 80.0)
        check((0 until 360_000).maxOf { block -> schedule.lagMs(block * 10.005) } == 0.0)
    }

    test("a long stall dates a block no further back than the buffer") {
        val schedule = BlockSchedule(bufferMs = 80.0)
        schedule.lagMs(0.0)
        check(schedule.lagMs(3000.0) == 80.0)
    }

    test("Kotlin reaches the C++ module through JNI") {
        NativeSound.register()
        RideAudioGate.muteFromSystem()
        val block = ShortArray(NativeSound.BLOCK_SAMPLES) { 1000 }
        NativeSound.capture(block, 20.0)
        NativeSound.render(block, 20.0)
        check(block.all { it.toInt() == 0 })
        check(runCatching { NativeSound.capture(ShortArray(10), 0.0) }.exceptionOrNull() is IndexOutOfBoundsException)
        check(runCatching { NativeSound.render(ShortArray(10), 0.0) }.exceptionOrNull() is IndexOutOfBoundsException)
    }
}
