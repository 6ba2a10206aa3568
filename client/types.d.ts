/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
