// Runs a script against the C++ module as React Native would: through JSI and Nitro, on one JavaScript thread.
// JavaScriptCore has no setTimeout, so nothing here can lean on a JavaScript timer. `host.ts` describes `host`.
#include <unordered_map>

#include <JSCRuntime.h>
#include <NitroModules/InstallNitro.hpp>
#include <NitroModules/NitroLogger.hpp>
#include <NitroModules/ThreadUtils.hpp>
#include <condition_variable>
#include <deque>
#include <fstream>
#include <iostream>
#include <sstream>

#include "SoundCard.hpp"

using namespace facebook;
using namespace margelo::nitro;

// What Nitro asks of each platform.
void Logger::nativeLog(LogLevel, const char*, const std::string&) {}
std::string ThreadUtils::getThreadName() { return "host"; }
void ThreadUtils::setThreadName(const std::string&) {}
bool ThreadUtils::isUIThread() { return false; }
std::shared_ptr<Dispatcher> ThreadUtils::createUIThreadDispatcher() { return nullptr; }

// JavaScriptCore is not instrumented, so its own locking looks like races.
extern "C" const char* __tsan_default_suppressions() { return "called_from_lib:libjavascriptcoregtk-4.1.so"; }

// The linker sends this program's locks and allocations through these.
static std::atomic<int> audioThreadFaults{0};
extern "C" {
int __real_pthread_mutex_lock(pthread_mutex_t*);
void* __real__Znwm(size_t);
void* __real_malloc(size_t);
int __wrap_pthread_mutex_lock(pthread_mutex_t* mutex) {
  return audioThreadFaults += inAudioCallback, __real_pthread_mutex_lock(mutex);
}
void* __wrap__Znwm(size_t bytes) { return audioThreadFaults += inAudioCallback, __real__Znwm(bytes); }
void* __wrap_malloc(size_t bytes) { return audioThreadFaults += inAudioCallback, __real_malloc(bytes); }
}

class JavaScriptQueue final : public Dispatcher {
public:
  void runSync(std::function<void()>&&) override { throw std::logic_error("Nothing may wait for JavaScript"); }

  void runAsync(std::function<void()>&& task) override {
    const std::lock_guard lock(mutex_);
    tasks_.push_back(std::move(task));
    posted_.notify_one();
  }

  void runNext() {
    std::unique_lock lock(mutex_);
    posted_.wait(lock, [this] { return !tasks_.empty(); });
    const std::function<void()> task = std::move(tasks_.front());
    tasks_.pop_front();
    lock.unlock();
    task();
  }

private:
  std::mutex mutex_;
  std::condition_variable posted_;
  std::deque<std::function<void()>> tasks_;
};

static std::string readFile(const char* path) {
  std::stringstream text;
  text << std::ifstream(path).rdbuf();
  return text.str();
}

static std::vector<float> samplesOf(jsi::Runtime& js, const jsi::Value& value) {
  const jsi::ArrayBuffer buffer = value.asObject(js).getArrayBuffer(js);
  const auto* first = reinterpret_cast<const float*>(buffer.data(js));
  return {first, first + buffer.size(js) / sizeof(float)};
}

static jsi::Value arrayOf(jsi::Runtime& js, const std::vector<float>& samples) {
  jsi::Array array(js, samples.size());
  for (size_t index = 0; index < samples.size(); ++index) array.setValueAtIndex(js, index, samples[index]);
  return array;
}

int main(int, char** arguments) {
  const auto queue = std::make_shared<JavaScriptQueue>();
  const std::unique_ptr<jsi::Runtime> runtime = jsc::makeJSCRuntime();
  jsi::Runtime& js = *runtime;
  install(js, queue);
  ride_audio_register();
  ride_audio_register();

  bool finished = false;
  std::unique_ptr<SoundCard> card;
  {
    jsi::Object host(js);
    const auto define = [&](const char* name, auto body) {
      const auto call = [body](jsi::Runtime&, const jsi::Value&, const jsi::Value* args, size_t) -> jsi::Value {
        if constexpr (std::is_void_v<decltype(body(args))>) return body(args), jsi::Value();
        else return body(args);
      };
      host.setProperty(js, name,
                       jsi::Function::createFromHostFunction(js, jsi::PropNameID::forAscii(js, name), 0, call));
    };
    using Args = const jsi::Value*;
    define("input", [&](Args) { return jsi::String::createFromUtf8(js, readFile(arguments[2])); });
    define("finish", [&](Args args) { std::cout << args[0].asString(js).utf8(js), finished = true; });
    define("capture", [&](Args args) {
      const std::vector<float> samples = samplesOf(js, args[0]);
      ride_audio_capture(samples.data(), samples.size(), args[1].asNumber(), args[2].asNumber());
    });
    define("render", [&](Args args) {
      std::vector<float> samples(std::max(0.0, args[0].asNumber()), 7);
      ride_audio_render(samples.data(), args[0].asNumber(), args[1].asNumber());
      return arrayOf(js, samples);
    });
    define("muteFromSystem", [](Args) { std::thread(ride_audio_mute_from_system).join(); });
    define("startCard",
           [&](Args args) { card = std::make_unique<SoundCard>(samplesOf(js, args[0]), args[1].asNumber()); });
    define("setCardGain", [&](Args args) { card->gain = args[0].asNumber(); });
    define("stopCard", [&](Args) { return arrayOf(js, card->stop()); });
    define("audioThreadFaults", [](Args) { return audioThreadFaults.load(); });
    define("lockOnAudioThread",
           [](Args) { inAudioCallback = true, ride_audio_mute_from_system(), inAudioCallback = false; });
    js.global().setProperty(js, "host", host);
  }

  js.evaluateJavaScript(std::make_shared<jsi::StringBuffer>(readFile(arguments[1])), arguments[1]);
  while (!finished) queue->runNext();
}
