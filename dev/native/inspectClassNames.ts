import ts from 'typescript';

interface StyleRule {
  /** The style declarations. */
  d?: unknown[];
  variables?: unknown[];
}

/** NativeWind's compiled rules by class name: `n` holds the normal ones and `i` the important. */
export type NativeRules = Record<string, { n?: StyleRule[]; i?: StyleRule[] }>;

const CLASS_CONTEXT_PATTERN = /(class(_?names?|es)?|^clsx)$/i;

function hasNativeStyle(className: string, rules: NativeRules): boolean {
  const { n: normalRules = [], i: importantRules = [] } = rules[className] ?? {};
  return [...normalRules, ...importantRules].some(rule => rule.d?.length || rule.variables?.length);
}

/** Returns the name of a called function, an attribute or a variable, and null for other nodes. */
function getContextName(node: ts.Node): string | null {
  if (ts.isCallExpression(node)) {
    return node.expression.getText();
  }
  return ts.isJsxAttribute(node) || ts.isVariableDeclaration(node) ? node.name.getText() : null;
}

function isComparisonOrLookup(node: ts.Node): boolean {
  return (
    ts.isElementAccessExpression(node) ||
    (ts.isBinaryExpression(node) && ['===', '!==', 'in'].includes(node.operatorToken.getText()))
  );
}

function isValueLiteral(node: ts.Node): node is ts.StringLiteralLike {
  return (
    ts.isStringLiteralLike(node) &&
    !isComparisonOrLookup(node.parent) &&
    !ts.isLiteralTypeNode(node.parent) &&
    !(ts.isPropertyAssignment(node.parent) && node.parent.name === node)
  );
}

/**
 * A string is a class list if its nearest attribute, variable or call is named as one
 * (`className`, `TONE_CLASSES`, `clsx`), or if it contains a hyphenated class that resolves.
 */
function isClassList(literal: ts.Node, tokens: string[], rules: NativeRules): boolean {
  const contextNode = ts.findAncestor(literal, node => getContextName(node) !== null);
  const contextName = contextNode && getContextName(contextNode);
  return (
    CLASS_CONTEXT_PATTERN.test(contextName ?? '') ||
    tokens.some(token => token.includes('-') && hasNativeStyle(token, rules))
  );
}

/** Returns an error for each class in `sourceText` that has no effect on a phone. */
export function findUnresolvedClasses(
  filePath: string,
  sourceText: string,
  rules: NativeRules,
): string[] {
  const sourceFile = ts.createSourceFile(filePath, sourceText, ts.ScriptTarget.Latest, true);
  const errors: string[] = [];

  function visitNode(node: ts.Node): void {
    if (
      isValueLiteral(node) ||
      ts.isTemplateHead(node) ||
      ts.isTemplateMiddleOrTemplateTail(node)
    ) {
      const tokens = node.text.split(/\s+/).filter(Boolean);
      if (isClassList(node, tokens, rules)) {
        const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
        for (const className of tokens.filter(token => !hasNativeStyle(token, rules))) {
          errors.push(`${filePath}:${line + 1}: class "${className}" has no native style`);
        }
      }
    }
    node.forEachChild(visitNode);
  }

  visitNode(sourceFile);
  return errors;
}
