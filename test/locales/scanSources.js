import { parseSync, traverse } from '@babel/core';
import { readdirSync, readFileSync } from 'fs';
import path from 'path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const listSourceFiles = () =>
  readdirSync(path.join(ROOT_DIRECTORY, 'src'), { recursive: true })
    .filter(fileName => /\.jsx?$/.test(fileName))
    .map(fileName => path.join('src', fileName))
    .concat('App.jsx');

const parseFile = filePath =>
  parseSync(readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'), {
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });

/** Returns null for options that are not a plain object literal. */
function getOptionNames(optionsNode) {
  if (!optionsNode) {
    return [];
  }
  const isPlainObject =
    optionsNode.type === 'ObjectExpression' &&
    optionsNode.properties.every(({ type }) => type === 'ObjectProperty');
  return isPlainObject
    ? optionsNode.properties.map(({ key }) => key.name)
    : null;
}

/**
 * Collects what the app's source can use as a translation key.
 *
 * @returns {{
 *   strings: Set<string>,
 *   propertyNames: Set<string>,
 *   templates: string[][],
 *   calls: Array<{key: string, optionNames: string[]|null}>
 * }} A template is the list of its literal parts. `calls` has each `t` call with a literal key.
 */
export function scanSources() {
  const strings = new Set();
  const propertyNames = new Set();
  const templates = [];
  const calls = [];
  for (const filePath of listSourceFiles()) {
    traverse(parseFile(filePath), {
      noScope: true,
      StringLiteral({ node }) {
        strings.add(node.value);
      },
      ObjectProperty({ node }) {
        propertyNames.add(node.key.name);
      },
      TemplateLiteral({ node }) {
        templates.push(node.quasis.map(quasi => quasi.value.cooked));
      },
      CallExpression({ node }) {
        const [keyNode, optionsNode] = node.arguments;
        if (node.callee.name === 't' && keyNode.type === 'StringLiteral') {
          calls.push({
            key: keyNode.value,
            optionNames: getOptionNames(optionsNode),
          });
        }
      },
    });
  }
  return { strings, propertyNames, templates, calls };
}
