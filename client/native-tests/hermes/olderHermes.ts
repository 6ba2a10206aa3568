// The only Hermes VM on npm is 0.12. React Native's own has this built in.

// eslint-disable-next-line no-extend-native
Array.prototype.at ??= function (this: unknown[], index: number) {
  return this[index < 0 ? this.length + index : index];
};

export {};
