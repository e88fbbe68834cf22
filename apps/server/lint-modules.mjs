// Lint rules that keep the server's folders modules. docs/architecture.md explains the order.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE = path.join(import.meta.dirname, 'src');
const TABLES = path.join(SOURCE, 'database/tables');
const MIGRATIONS = 'database/migrations/';

const kebabCase = (name) => name.replace(/[A-Z]/g, '-$&').toLowerCase();
const featureFolders = [
  ...readFileSync(path.join(SOURCE, 'feature-list.ts'), 'utf8').matchAll(/^ {2}(\w+)Feature,/gm),
]
  .map(([, name]) => `features/${kebabCase(name)}`)
  .filter((folder) => existsSync(path.join(SOURCE, folder)));

/** A folder may import only those before it. `.` stands for the files that put the server together. */
const ORDER = [
  ...['runtime', 'config', 'database', 'shared', 'core', 'cluster', 'http', 'live'],
  ...featureFolders,
  ...['.', 'demo', 'cli'],
];

/** A table belongs to the folder that its file in `database/tables` is named after. */
const owners = new Map(
  readdirSync(TABLES).flatMap((file) => {
    const declared = /^export interface \w+Tables \{$.*?^\}/ms.exec(
      readFileSync(path.join(TABLES, file), 'utf8'),
    );
    const tables = (declared?.[0] ?? '').matchAll(/^ {2}(\w+):/gm);
    return Array.from(tables, ([, table]) => [table, path.basename(file, '.ts')]);
  }),
);

const inSource = (file) => path.relative(SOURCE, file).replaceAll(path.sep, '/');

function folderOf(file) {
  const [first, second] = inSource(file).split('/');
  if (first === 'features') return `${first}/${second}`;
  return second !== undefined || ORDER.includes(first) ? first : '.';
}

function importProblem(file, specifier) {
  const target = path.resolve(path.dirname(file), specifier);
  if (inSource(file).startsWith(MIGRATIONS)) {
    const isFrozen = specifier.startsWith('./') || specifier === 'kysely' || specifier.startsWith('node:');
    return (
      !isFrozen &&
      'A migration must do the same in every later release, so it calls no live code. Copy what it needs.'
    );
  }
  if (!specifier.startsWith('.') || inSource(target).startsWith('..')) return false;
  const [from, to] = [folderOf(file), folderOf(target)];
  const unlisted = [from, to].find((folder) => !ORDER.includes(folder));
  if (unlisted) return `${unlisted} has no place in the order. Add a feature to feature-list.ts.`;
  return (
    ORDER.indexOf(to) > ORDER.indexOf(from) &&
    `${from} comes before ${inSource(target)}. Move the shared piece down, or name a callback in deps.ts.`
  );
}

const importOrder = {
  create(context) {
    const check = ({ source }) => {
      const message = typeof source?.value === 'string' && importProblem(context.filename, source.value);
      if (message) context.report({ node: source, message });
    };
    return { 'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check };
  },
};

const ownTables = {
  create(context) {
    const file = inSource(context.filename);
    const check = (node, table) => {
      const owner = owners.get(table);
      if (owner && !file.startsWith(MIGRATIONS) && !file.split('/').includes(owner))
        context.report({ node, message: `Only ${owner} writes ${table}. Call a function of that feature.` });
    };
    const checkCall = (node) => check(node, node.arguments[0]?.value);
    return {
      'CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/]': checkCall,
      'CallExpression[callee.name="precompiledInsert"]': checkCall,
      'TaggedTemplateExpression[tag.name="sql"] TemplateElement': (node) =>
        check(node, /\b(?:insert into|update|delete from)\s+"?(\w+)/.exec(node.value.raw)?.[1]),
    };
  },
};

export default {
  files: ['apps/server/src/**/*.ts'],
  plugins: { server: { rules: { 'import-order': importOrder, 'own-tables': ownTables } } },
  rules: { 'server/import-order': 'error', 'server/own-tables': 'error' },
};
