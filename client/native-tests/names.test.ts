import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { describe, expect, test } from 'vitest';
import { CLIENT_DIR, sourceFiles } from './tools/run';

const MODULES_DIR = join(CLIENT_DIR, 'modules');
const PLATFORMS = {
  apple: { extension: 'swift', notFor: 'Android.' },
  android: { extension: 'kt', notFor: 'iOS.' },
};

const read = (file: string) => readFileSync(file, 'utf8');
const matches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]!);
const sortedSet = (names: string[]) => [...new Set(names)].sort();

function membersOf(file: string, isWanted: (name: string) => boolean) {
  const source = ts.createSourceFile(file, read(file), ts.ScriptTarget.Latest, true);
  return source.statements
    .filter((statement) => statement.name && isWanted(statement.name.text))
    .flatMap((statement) => statement.members ?? statement.type.members ?? []);
}

/** A member whose comment starts with "iOS." or "Android." is for that platform alone. */
function declaredInTypeScript(file: string, notFor: string) {
  const isHere = (member) => !member.getFullText().includes(`/** ${notFor}`);
  const functions = membersOf(file, (name) => name.endsWith('Module')).filter(isHere);
  const events = membersOf(file, (name) => name.endsWith('Events')).filter(isHere);
  const eventNames = sortedSet(events.map(({ name }) => name.text));
  return {
    name: matches(read(file), /NativeModule<\w+>\('(\w+)'\)/g),
    functions: sortedSet(
      functions.map(({ name, type, parameters }) => {
        return `${type.getText().startsWith('Promise<') ? 'Async' : ''}Function ${name.text}/${parameters.length}`;
      }),
    ),
    events: eventNames,
    sentEvents: eventNames,
    eventFields: sortedSet(
      events.flatMap(({ parameters }) => parameters[0]?.type.members ?? []).map(({ name }) => name.text),
    ),
  };
}

function definedNatively(code: string) {
  // The typed parameters that open a Swift closure or a Kotlin lambda. Expo passes a `Promise` by itself.
  const definitions = code.matchAll(/\b((?:Async)?Function)(?:<\w+>)?\("(\w+)"\) \{\s*\(?((?:\w+: [\w?]+(?:, )?)*)/g);
  return {
    name: matches(code, /\bName\("(\w+)"\)/g),
    functions: sortedSet(
      [...definitions].map(([, kind, name, parameters]) => {
        return `${kind} ${name}/${matches(parameters!, /: (?!Promise)(\w)/g).length}`;
      }),
    ),
    events: sortedSet(matches(matches(code, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g)),
    sentEvents: sortedSet(matches(code, /\bsendEvent\(\s*"(\w+)"/g)),
    eventFields: sortedSet(matches(code, /"(\w+)"(?::| to) /g)),
  };
}

describe.each(readdirSync(MODULES_DIR))('the module %s', (module) => {
  const folder = join(MODULES_DIR, module);
  const config = JSON.parse(read(join(folder, 'expo-module.config.json')));

  test.each(config.platforms)('has the same functions and events in TypeScript and on %s', async (platform) => {
    const { extension, notFor } = PLATFORMS[platform];
    const className = config[platform].modules[0].split('.').at(-1);
    const files = (await sourceFiles(extension)).filter((file) => file.startsWith(folder));
    const code = files.map(read).find((text) => new RegExp(`class ${className} ?: Module`).test(text));
    const { eventFields, ...declared } = declaredInTypeScript(join(folder, 'index.ts'), notFor);
    expect(declared.functions).not.toEqual([]);
    expect(definedNatively(code!)).toEqual({ ...declared, eventFields: expect.arrayContaining(eventFields) });
  });
});

test.each(['RideAudioCore', 'RideAudioDsp'])('%s has the same methods in TypeScript and C++', (name) => {
  const declared = membersOf(join(MODULES_DIR, 'ride-audio/core.ts'), (each) => each === name);
  const cpp = read(join(MODULES_DIR, `ride-audio/cpp/${name}.hpp`));
  expect(matches(cpp, /registerHybridMethod\("(\w+)"/g)).toEqual(declared.map((member) => member.name.text));
});

test("Android's build names every C and C++ source", async () => {
  const sources = [...(await sourceFiles('c')), ...(await sourceFiles('cpp'))].filter((file) =>
    file.startsWith(MODULES_DIR),
  );
  const android = join(MODULES_DIR, 'ride-audio/android');
  const listed = matches(read(join(android, 'CMakeLists.txt')), /^ +(\S+\.c(?:pp)?)$/gm).map((file) =>
    join(android, file),
  );
  expect(listed.filter((file) => !file.includes('generated')).sort()).toEqual(sources.sort());
});
