// Loaded into a server under measurement, which it makes report its live memory on a signal.
process.on('SIGUSR2', () => {
  globalThis.gc();
  const { heapUsed, external, rss } = process.memoryUsage();
  console.log(`Memory: ${JSON.stringify({ liveMb: (heapUsed + external) / 1e6, residentMb: rss / 1e6 })}`);
});
