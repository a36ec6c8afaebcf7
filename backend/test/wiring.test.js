import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Linter } from 'eslint';
import { PROJECT_ROOT } from '../config/config.js';

const FACTORY = '/^create[A-Z]/';
const DEFINITION = `:matches(FunctionDeclaration[id.name=${FACTORY}], VariableDeclarator[id.name=${FACTORY}] > :function) > ObjectPattern:first-child`;
const CALL = `CallExpression[callee.name=${FACTORY}] > ObjectExpression:first-child`;

const namesOf = (properties) => properties.map(({ key }) => key?.name ?? '...');

/** What each `create…({ … })` function in a folder asks for, and what each call hands it. */
function readWiring(folder) {
  const definitions = new Map();
  const calls = [];
  const listeners = {
    [DEFINITION]: ({ parent, properties }) =>
      definitions.set((parent.id ?? parent.parent.id).name, properties),
    [CALL]: ({ parent, properties }) =>
      calls.push({ factory: parent.callee.name, given: namesOf(properties) }),
  };
  const config = {
    plugins: { wiring: { rules: { read: { create: () => listeners } } } },
    rules: { 'wiring/read': 'error' },
  };

  const root = path.join(PROJECT_ROOT, folder);
  for (const file of readdirSync(root, { recursive: true })) {
    if (!file.endsWith('.js') || /^(test|node_modules)\b/.test(file)) continue;
    new Linter().verify(readFileSync(path.join(root, file), 'utf8'), config);
  }
  return calls
    .filter(({ factory }) => definitions.has(factory))
    .map((call) => ({ ...call, asked: definitions.get(call.factory) }));
}

function mistakesIn({ factory, given, asked }) {
  const required = asked.filter(({ value }) => value?.type !== 'AssignmentPattern');
  const missing = namesOf(required).filter((name) => !given.includes(name));
  const unused = given.filter((name) => !namesOf(asked).includes(name));
  return [
    ...missing.map((name) => `${factory} is not handed ${name}`),
    ...unused.map((name) => `${factory} does not take ${name}`),
  ];
}

// With no type checker, a dependency that was left out would be undefined until its first use.
test.each(['backend', 'mobile/src/services'])(
  'in %s, each part is handed exactly what it names',
  (folder) => {
    const calls = readWiring(folder);
    expect(calls.length).toBeGreaterThan(10);
    expect(calls.flatMap(mistakesIn)).toEqual([]);
  },
);
