const tsx = require('tsx/cjs/api');

const load = (name) => tsx.require(`../../src/surfaces/${name}.ts`, __filename);

/** The wording and rules that are written once, in TypeScript. */
module.exports = { ...load('actions'), ...load('answers'), ...load('phrases') };
