import path from 'node:path';

/**
 * The ESLint rule that keeps imports running one way. A layer imports only from the layers listed before it,
 * and inside a layer only from its own folder or one below that. So folders can form no circle.
 * @type {import('eslint').Rule.RuleModule}
 */
export const layersRule = {
  meta: {
    schema: [{ type: 'object', required: ['root', 'layers'] }],
    messages: {
      unlisted: '{{file}} is in no layer. Add its folder to layers.mjs.',
      upward: '"{{from}}" may not import from "{{to}}", which comes after it in layers.mjs.',
      sideways: 'Inside a layer, import only from this folder or one below it. Or list both in layers.mjs.',
    },
  },
  create(context) {
    /** @type {{ root: string, layers: string[] }} */
    const { root, layers } = context.options[0];
    const inRoot = (file) => path.relative(root, file).replaceAll(path.sep, '/');
    const layerOf = (file) =>
      layers
        .filter((layer) => `${file.replace(/(\.\w+)+$/, '')}/`.startsWith(`${layer}/`))
        .sort((a, b) => b.length - a.length)[0];
    const file = inRoot(context.filename);
    const from = layerOf(file);
    if (!from) return { Program: (node) => context.report({ node, messageId: 'unlisted', data: { file } }) };

    const check = ({ source }) => {
      const named = String(source?.value);
      if (!/^(\.|@\/)/.test(named)) return;
      const target = named.startsWith('@/') ? named.slice(2) : path.posix.join(file, '..', named);
      const to = layerOf(target);
      if (layers.indexOf(to) > layers.indexOf(from)) {
        context.report({ node: source, messageId: 'upward', data: { from, to } });
      } else if (to === from && !target.startsWith(`${path.posix.dirname(file)}/`)) {
        context.report({ node: source, messageId: 'sideways' });
      }
    };
    return { 'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration': check };
  },
};
