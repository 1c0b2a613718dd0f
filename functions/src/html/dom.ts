import { hasChildren, isTag, type AnyNode, type Element } from 'domhandler';

export type ElementPredicate = (element: Element) => boolean;

/** These describe a state or a taxonomy term, and not the element: `has-sidebar`, `category-menu`. */
const MODIFIER_CLASS_PATTERN = /(?<=^|\s)(?:has|with|without|no|is|category|tag|format)-\S*/g;

export function isHeading(element: Element): boolean {
  return /^h[1-6]$/.test(element.name);
}

export function getParentElement({ parent }: AnyNode): Element | undefined {
  return parent && isTag(parent) ? parent : undefined;
}

/** Returns the nearest match among `node` and its ancestors. */
export function findClosest(node: AnyNode, predicate: ElementPredicate): Element | undefined {
  let element = isTag(node) ? node : getParentElement(node);
  while (element && !predicate(element)) element = getParentElement(element);
  return element;
}

/** Returns the siblings of `node` on one side, nearest first. */
export function listSiblings(node: AnyNode, direction: 'prev' | 'next'): AnyNode[] {
  const siblings: AnyNode[] = [];
  for (let sibling = node[direction]; sibling; sibling = sibling[direction]) siblings.push(sibling);
  return siblings;
}

function collectElements(nodes: AnyNode[], elements: Element[], isExcluded?: ElementPredicate): Element[] {
  for (const node of nodes) {
    if (!hasChildren(node) || (isTag(node) && isExcluded?.(node))) continue;
    if (isTag(node)) elements.push(node);
    collectElements(node.children, elements, isExcluded);
  }
  return elements;
}

/** Returns the elements among `nodes` and their descendants in document order, without excluded subtrees. */
export function listElements(nodes: AnyNode[], isExcluded?: ElementPredicate): Element[] {
  return collectElements(nodes, [], isExcluded);
}

/** Caches `compute` per element. The tree must not change afterwards. */
export function memoizeByElement<Value>(compute: (element: Element) => Value): (element: Element) => Value {
  const values = new WeakMap<Element, Value>();
  return (element) => {
    // Most elements are leaves, which cost less to compute again than to cache.
    if (element.children.length <= 1 && !element.children.some(isTag)) return compute(element);
    const cachedValue = values.get(element);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(element);
    values.set(element, value);
    return value;
  };
}

/** Returns the class names and the id of `element` in kebab case, separated by spaces. */
export function getElementNames({ attribs }: Element): string {
  if (!attribs.class && !attribs.id) return '';
  return `${attribs.class ?? ''} ${attribs.id ?? ''}`
    .replace(/(?<=[a-z])(?=[A-Z])|_+/g, '-')
    .toLowerCase()
    .replace(MODIFIER_CLASS_PATTERN, '');
}
