import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', '**/*-tests/**'];

/** Imports run one way: client, server -> adapters -> engine -> protocol. */
function forbidImports(workspace, workspaces, packages = []) {
  const group = [...workspaces.flatMap((name) => [`@gcv/${name}`, `**/../${name}/src/**`]), ...packages];
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: 'Imports run one way: client, server -> adapters -> engine -> protocol.' }] },
      ],
    },
  };
}

const platforms = ['node:*', 'react', 'react-native*', 'expo*', 'socket.io*'];

export default defineConfig(
  globalIgnores(['**/{dist,generated,.cache,.data,.expo,.build}/', 'client/{ios,android,public}/']),
  { files: ['client/**/*.{ts,tsx,js}'], extends: [expo] },
  { ignores: ['client/**'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Sample loops index typed arrays within their length, where a fallback value would only hide a fault.
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  forbidImports('protocol', ['engine', 'adapters', 'server', 'client'], platforms),
  forbidImports('engine', ['adapters', 'server', 'client'], platforms),
  forbidImports('adapters', ['server', 'client']),
  forbidImports('server', ['client']),
  forbidImports('client', ['server']),
  {
    files: ['engine/src/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-globals': ['error', 'Date', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
    },
  },
);
