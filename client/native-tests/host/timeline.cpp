// Plays a minute through the playout timeline in virtual time, and prints what came of it.
// Arguments: samples in each pull, then the length and the period of JavaScript's stalls in milliseconds.
#include <cmath>
#include <cstdio>
#include <cstdlib>
#include <vector>

#include "PlayoutTimeline.hpp"

using namespace ride_audio;

int main(int, char** arguments) {
  const int pullSamples = std::atoi(arguments[1]), stallMs = std::atoi(arguments[2]),
            stallEveryMs = std::atoi(arguments[3]);
  constexpr double kLatencyMs = 25;
  static PlayoutTimeline timeline;
  std::vector<float> out(pullSamples);
  std::vector<double> promisedAtMs;
  double pullAtMs = 0, aheadMs = 0, worstErrorMs = 0;
  int gaps = 0;
  bool sounding = false;
  size_t newest = 0, trustedFrom = 0;

  for (int ms = 0; ms < 60'000; ++ms) {
    for (; pullAtMs <= ms; pullAtMs += pullSamples / kSamplesPerMs) {
      timeline.pull(out, pullAtMs, pullAtMs + kLatencyMs);
      for (int index = 0; index < pullSamples; ++index) {
        const auto number = static_cast<size_t>(out[index]);
        if (number == 0 && sounding) ++gaps;
        // A block that was promised before a gap ended is late by the rest of that gap.
        if (number == 0) trustedFrom = promisedAtMs.size() + 1;
        sounding = number != 0;
        if (number <= newest) continue;
        newest = number;
        const double errorMs = pullAtMs + kLatencyMs + index / kSamplesPerMs - promisedAtMs[number - 1];
        if (number >= trustedFrom) worstErrorMs = std::max(worstErrorMs, std::abs(errorMs));
      }
    }
    if (ms % 10 != 3 || (ms + 1) % stallEveryMs > stallEveryMs - stallMs) continue;
    while (const auto playsAtMs = timeline.nextPlaysAtMs(ms)) {
      promisedAtMs.push_back(*playsAtMs);
      aheadMs = *playsAtMs - kLatencyMs - ms;
      Block block;
      block.fill(promisedAtMs.size());
      timeline.write(block);
    }
  }

  const bool wantedWhenStopped = timeline.nextPlaysAtMs(61'000).has_value();
  timeline.pull(out, 61'000, 61'000);
  std::printf(R"({"gaps":%d,"aheadMs":%f,"worstErrorMs":%f,"wantedWhenStopped":%d,"playedStale":%d})", gaps, aheadMs,
              worstErrorMs, wantedWhenStopped, out[0] != 0);
}
