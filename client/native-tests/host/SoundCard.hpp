#pragma once

#include <atomic>
#include <chrono>
#include <cmath>
#include <mutex>
#include <thread>
#include <vector>

#include "ride_audio.h"

/** Set while a thread is inside a call that must neither lock nor allocate. `host.cpp` counts those that do. */
inline thread_local bool inAudioCallback = false;

/** A sound card in real time: a microphone thread and a speaker thread, with a phone's uneven buffer sizes. */
class SoundCard {
public:
  /** The microphone plays `sound` round and round, at `rateHz`, times `gain`. */
  SoundCard(std::vector<float> sound, double rateHz)
      : microphone_([this, sound = std::move(sound), rateHz] { capture(sound, rateHz); }),
        speaker_([this] { render(); }) {}

  /** Stops the card, and returns all that its speaker played. */
  std::vector<float> stop() {
    stopping_ = true;
    microphone_.join();
    speaker_.join();
    return std::move(heard_);
  }

  std::atomic<float> gain{1};

private:
  using Time = std::chrono::steady_clock;

  template <typename Move>
  void everyBuffer(double rateHz, Move move) {
    const int sizes[] = {471, 512, 128, 941, 480, 1};
    Time::time_point due = Time::now();
    for (size_t turn = 0; !stopping_; ++turn) {
      std::vector<float> buffer(sizes[turn % std::size(sizes)]);
      move(buffer);
      due += std::chrono::nanoseconds(std::llround(buffer.size() * 1e9 / rateHz));
      std::this_thread::sleep_until(due);
    }
  }

  void capture(const std::vector<float>& sound, double rateHz) {
    size_t position = 0;
    everyBuffer(rateHz, [&](std::vector<float>& buffer) {
      const Time::time_point begun = Time::now();
      for (float& sample : buffer) sample = gain * sound[position++ % sound.size()];
      const double ageMs =
          std::chrono::duration<double, std::milli>(Time::now() - begun).count() + buffer.size() * 1e3 / rateHz;
      inAudioCallback = true;
      ride_audio_capture(buffer.data(), buffer.size(), rateHz, ageMs);
      inAudioCallback = false;
    });
  }

  void render() {
    everyBuffer(48000, [&](std::vector<float>& buffer) {
      inAudioCallback = true;
      ride_audio_render(buffer.data(), buffer.size(), 15);
      inAudioCallback = false;
      heard_.insert(heard_.end(), buffer.begin(), buffer.end());
    });
  }

  std::atomic<bool> stopping_{false};
  std::vector<float> heard_;
  std::thread microphone_;
  std::thread speaker_;
};
