import type {ReactTestRendererJSON} from 'react-test-renderer';

type Node = ReactTestRendererJSON | string;

function getText(node: Node): string {
  return typeof node === 'string'
    ? node
    : (node.children ?? []).map(getText).join('');
}

function findOwnDefect(node: ReactTestRendererJSON): string | undefined {
  const {type, props, children} = node;
  if (type !== 'Text' && children?.some(child => typeof child === 'string')) {
    return `<${type}> has text outside <Text>: "${getText(node)}"`;
  }
  const isInput = type === 'TextInput';
  const isPressable =
    type === 'Text' ? props.onPress : props.onClick && props.accessible;
  if (!isInput && !isPressable) {
    return undefined;
  }
  const name = props.accessibilityLabel ?? props['aria-label'] ?? getText(node);
  // An icon is a character of its font, but not a letter or a digit.
  if (!/[\p{L}\d]/u.test(name)) {
    return `<${type}> control has no label`;
  }
  return isInput || props.role || props.accessibilityRole
    ? undefined
    : `<${type}> control "${name}" has no role`;
}

/**
 * Lists controls with no role or label, and text outside <Text>, which is an error on a phone.
 * Views hidden from screen readers are skipped.
 */
export function findScreenDefects(tree: Node | Node[] | null): string[] {
  return [tree ?? []]
    .flat()
    .filter(node => typeof node !== 'string')
    .filter(node => !node.props['aria-hidden'])
    .flatMap(node =>
      [findOwnDefect(node) ?? [], findScreenDefects(node.children)].flat(),
    );
}
