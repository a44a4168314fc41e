import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

/** Returns the numbers of the lines with a syntax error. The parser does not check types. */
export function findSyntaxErrorLines(source: string): number[] {
  // The parser represents a missing token as a node without text.
  return listNodes(parse('swift', source).root())
    .filter((node) => node.kind() === 'ERROR' || node.text() === '')
    .map((node) => node.range().start.line + 1);
}

/** Returns the type of each stored property of structName, by property name. */
export function readPropertyTypes(source: string, structName: string): Record<string, string> {
  const declaration = listNodes(parse('swift', source).root()).find(
    (node) => node.kind() === 'class_declaration' && node.field('name')?.text() === structName,
  );
  if (!declaration) throw new Error(`The source declares no type structName=${structName}`);

  const properties = declaration
    .field('body')!
    .children()
    .filter((node) => node.kind() === 'property_declaration' && !node.field('computed_value'));
  return Object.fromEntries(
    properties.map((property) => {
      const annotation = property.children().find((node) => node.kind() === 'type_annotation');
      return [property.field('name')!.text(), annotation!.text().replace(': ', '')];
    }),
  );
}

function listNodes(node: SgNode): SgNode[] {
  return [node, ...node.children().flatMap(listNodes)];
}
